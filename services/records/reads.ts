import type { Account, ChildRecord, Roster } from '@/types/records.types';

import { overlayAccount, overlayClasses, withoutDeletedClass } from './overlay';
import { presentRecord, summarize, withoutExpired } from './present';
import type { RecordStore } from './store';

/** `signedIn` stands in for the account until the first pull. */
export function createReads(store: RecordStore, signedIn: Omit<Account, 'pinHash'>) {
  const now = () => new Date(store.device.now());

  return {
    async account(): Promise<Account> {
      const { index, queue } = await store.contents();
      return overlayAccount(index.account ?? { ...signedIn, pinHash: null }, queue);
    },

    /** Reads the history of a child only if a change to it is waiting. */
    async roster(): Promise<Roster> {
      const { index, queue } = await store.contents();
      const today = now();
      const summaries = new Map(index.children.map((child) => [child.id, child]));
      const changedIds = new Set(queue.flatMap((change) => ('childId' in change ? [change.childId] : [])));
      // One unreadable history leaves that child's stored summary, and the others as they are.
      await Promise.allSettled(
        [...changedIds].map(async (childId) => {
          const record = await store.child(childId);
          if (record) summaries.set(childId, summarize(record, today));
          else summaries.delete(childId);
        }),
      );
      const classes = overlayClasses(index.classes, queue);
      const children = [...summaries.values()].map((child) =>
        withoutDeletedClass(withoutExpired(child, today), classes),
      );
      return { children, classes };
    },

    async child(childId: string): Promise<ChildRecord | null> {
      const record = await store.child(childId);
      if (!record) return null;
      const { index, queue } = await store.contents();
      const child = withoutDeletedClass(record.child, overlayClasses(index.classes, queue));
      return presentRecord({ ...record, child }, now());
    },
  };
}
