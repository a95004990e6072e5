import type { AsyncStorageStatic } from '@react-native-async-storage/async-storage';

import type { ChildRecord } from '@/types/records.types';
import type { Change, QueuedChange, ServerIndex } from '@/types/sync.types';

import { RecordsError } from './errors';
import { decode, decodeHistory, encode, encodeHistory, keysOf } from './format';
import { changesOf, overlayChild } from './overlay';

export interface Device {
  storage: Pick<AsyncStorageStatic, 'getAllKeys' | 'getItem' | 'multiGet' | 'setItem' | 'multiRemove'>;
  now: () => number;
  newId: () => string;
  forgetExports: (childId: string) => Promise<void>;
}

export interface Contents {
  index: ServerIndex;
  /** Oldest first. */
  queue: QueuedChange[];
}

const EMPTY_INDEX: ServerIndex = {
  account: null,
  classes: [],
  children: [],
  cursor: null,
  unfinishedPull: null,
  serverTime: 0,
  clockOffset: 0,
};

/**
 * One account's records on this device: the server's copy, and a queue of changes to it.
 * A change is its own queue entry, under a key of its own that is written once. So saving is
 * atomic, and neither a pull nor another browser tab can overwrite it.
 */
export class RecordStore {
  /** A history could not be read, so the next pull has to bring everything again. */
  isDamaged = false;

  private readonly keys;
  private loading: Promise<Contents> | null = null;
  private lastHistory: { childId: string; reading: Promise<ChildRecord | null> } | null = null;
  private lastWrite: Promise<unknown> = Promise.resolve();
  private isClosed = false;
  private wasEverDamaged = false;

  constructor(
    readonly accountId: string,
    readonly device: Device,
    private readonly onChange: (contents: Contents) => void,
    private readonly onFirstDamage: () => void,
  ) {
    this.keys = keysOf(accountId);
  }

  async contents(): Promise<Contents> {
    return { ...(await this.load()) };
  }

  /** The server's copy of a child with the waiting changes applied, or null if there is no such child. */
  async child(childId: string): Promise<ChildRecord | null> {
    const { index, queue } = await this.contents();
    const isOnServer = index.children.some(({ id }) => id === childId);
    return overlayChild(isOnServer ? await this.history(childId) : null, changesOf(childId, queue));
  }

  /** The server's time as well as the device can tell, and always after all that it has seen. */
  async nextStamp(): Promise<number> {
    const { index, queue } = await this.load();
    return Math.max(
      this.device.now() + index.clockOffset,
      index.serverTime + 1,
      (queue.at(-1)?.stamp ?? 0) + 1,
    );
  }

  /** The later of the two clocks, for the 14 days: neither ends them early, nor shows open what cannot be finished. */
  async today(): Promise<Date> {
    const { index } = await this.load();
    return new Date(Math.max(this.device.now() + Math.max(index.clockOffset, 0), index.serverTime));
  }

  /** Runs `task` with no other write in between. The methods that write are called inside one. */
  write<Result>(task: () => Promise<Result>): Promise<Result> {
    const result = this.lastWrite.then(async () => {
      if (this.isClosed) throw new RecordsError('closed');
      try {
        return await task();
      } finally {
        this.onChange(await this.contents());
      }
    });
    this.lastWrite = result.catch(() => undefined);
    return result;
  }

  async enqueue(change: Change): Promise<void> {
    const contents = await this.load();
    const key = this.keys.queue + this.device.newId();
    const stamped = { ...change, stamp: await this.nextStamp() };
    await this.put(key, encode(stamped));
    contents.queue = [...contents.queue, { ...stamped, key }];
  }

  async dequeue(isFinished: (change: QueuedChange) => boolean): Promise<void> {
    const contents = await this.load();
    const finished = new Set(contents.queue.filter(isFinished).map(({ key }) => key));
    if (finished.size === 0) return;
    await this.device.storage.multiRemove([...finished]);
    contents.queue = contents.queue.filter(({ key }) => !finished.has(key));
  }

  async saveIndex(fields: Partial<ServerIndex>): Promise<void> {
    const contents = await this.load();
    const index = { ...contents.index, ...fields };
    await this.put(this.keys.index, encode(index));
    contents.index = index;
  }

  async saveHistory(history: ChildRecord): Promise<void> {
    await this.put(this.keys.history(history.child.id), encodeHistory(history));
    this.lastHistory = null;
  }

  /** Removes all trace of these children, except a deletion that is still to be sent. Safe to repeat. */
  async forgetChildren(childIds: string[]): Promise<void> {
    if (childIds.length === 0) return;
    // The queue first: an edit that outlived the history would show the child again.
    await this.dequeue(
      (change) => 'childId' in change && change.kind !== 'childDeleted' && childIds.includes(change.childId),
    );
    const { index } = await this.load();
    await this.saveIndex({ children: index.children.filter(({ id }) => !childIds.includes(id)) });
    await this.device.storage.multiRemove(childIds.map(this.keys.history));
    this.lastHistory = null;
    for (const childId of childIds) await this.device.forgetExports(childId);
  }

  /** Reads the device afresh: at the start, and after another browser tab has written. */
  reload(): Promise<void> {
    return this.write(async () => {
      this.loading = null;
      this.lastHistory = null;
    });
  }

  /** Nothing is written once this has resolved. */
  async close(): Promise<void> {
    this.isClosed = true;
    await this.lastWrite;
  }

  private load(): Promise<Contents> {
    this.loading ??= this.readContents().catch((error: unknown) => {
      this.loading = null;
      throw error;
    });
    return this.loading;
  }

  private async readContents(): Promise<Contents> {
    const { storage } = this.device;
    const queueKeys = (await storage.getAllKeys()).filter((key) => key.startsWith(this.keys.queue));
    const stored = new Map(await storage.multiGet([...queueKeys, this.keys.index]));
    const queue = queueKeys.flatMap((key) => {
      const change = decode<Change & { stamp: number }>(stored.get(key) ?? null);
      return change ? [{ ...change, key }] : [];
    });
    return {
      index: decode<ServerIndex>(stored.get(this.keys.index) ?? null) ?? EMPTY_INDEX,
      queue: queue.sort((a, b) => a.stamp - b.stamp),
    };
  }

  private async history(childId: string): Promise<ChildRecord> {
    if (this.lastHistory?.childId !== childId) {
      const reading = this.device.storage.getItem(this.keys.history(childId)).then(decodeHistory);
      this.lastHistory = { childId, reading };
    }
    try {
      const history = await this.lastHistory.reading;
      if (history) return history;
      if (!this.wasEverDamaged) this.onFirstDamage();
      this.isDamaged = this.wasEverDamaged = true;
      throw new RecordsError('unreadable');
    } catch (error) {
      this.lastHistory = null;
      throw error;
    }
  }

  private async put(key: string, text: string): Promise<void> {
    try {
      await this.device.storage.setItem(key, text);
    } catch (error) {
      throw new RecordsError('diskFull', error);
    }
  }
}
