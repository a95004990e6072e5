import { createChanges } from '@/services/records/changes';
import { RecordsError } from '@/services/records/errors';
import { createReads } from '@/services/records/reads';
import { type Contents, type Device, RecordStore } from '@/services/records/store';
import type { Supabase } from '@/services/supabase/clients';
import type { Account } from '@/types/records.types';
import type { QueuedChange, SyncProblem, SyncState } from '@/types/sync.types';

import { childrenAwaitingPlan } from './plans';
import { AccountBlocked } from './pull';
import { isUnreachable, RequestFailure } from './request';
import { createRounds, type RoundEvents } from './round';

/** Answers are safe on the device, so they travel several at a time. */
const ANSWER_WAIT_MS = 60_000;

interface Surroundings extends RoundEvents {
  account: Omit<Account, 'pinHash'>;
  device: Device;
  /** Always this account's own client. */
  getClient: () => Promise<Supabase>;
  syncWithin: (ms: number) => void;
  onRecordsChanged: () => void;
  onState: (state: Partial<SyncState>) => void;
  onAccountBlocked: () => void;
}

function problemOf(error: unknown): SyncProblem {
  const reason = error instanceof RecordsError && error.reason;
  if (reason === 'diskFull' || reason === 'newerData') return reason;
  return isUnreachable(error) ? 'offline' : 'failed';
}

function countWaiting(queue: QueuedChange[]): Pick<SyncState, 'waiting' | 'waitingByKind'> {
  const answers = new Set<string>();
  const activities = new Set<string>();
  let others = 0;
  for (const change of queue) {
    if (change.kind === 'answer') answers.add(change.assessmentId + change.response.itemId);
    else if (change.kind === 'planItem') activities.add(change.item.id);
    else if (change.kind !== 'planRequest') others += 1;
  }
  return {
    waiting: answers.size + activities.size + others,
    waitingByKind: { answers: answers.size, activities: activities.size, others },
  };
}

/** One account's records and their sync. It has no timer, clock, storage or client of its own. */
export function createEngine(surroundings: Surroundings) {
  const { account, device, getClient, syncWithin } = surroundings;
  let isClosed = false;
  const store = new RecordStore(account.id, device, publish, () => syncWithin(0));
  const rounds = createRounds(store, surroundings);

  function report(state: Partial<SyncState>): void {
    if (!isClosed) surroundings.onState(state);
  }

  function publish({ index, queue }: Contents): void {
    if (isClosed) return;
    surroundings.onRecordsChanged();
    report({
      firstPullDone: index.cursor !== null,
      ...countWaiting(queue),
      setAside: queue.filter(rounds.isSetAside).length,
      childrenAwaitingPlan: childrenAwaitingPlan(queue),
    });
  }

  async function runRound(): Promise<void> {
    const client = await getClient();
    try {
      await rounds.run(client);
    } catch (error) {
      // On a slow clock the SDK takes an expired token for a good one.
      if (error instanceof RequestFailure && error.status === 401) await client.auth.refreshSession();
      throw error;
    }
    const { queue } = await store.contents();
    if (queue.some(({ kind }) => kind === 'planRequest')) syncWithin(0);
    else if (store.isDamaged) syncWithin(ANSWER_WAIT_MS);
  }

  return {
    reads: createReads(store, account),
    changes: createChanges(store, (urgency) => syncWithin(urgency === 'now' ? 0 : ANSWER_WAIT_MS)),

    /** Reads the device. Never rejects: each later read tries again, and fails on its own screen. */
    load: () => store.reload().catch((error: unknown) => report({ problem: problemOf(error) })),

    /** Never rejects. False when it should be tried again. */
    async sync(): Promise<boolean> {
      if (isClosed) return true;
      report({ isSyncing: true });
      try {
        await runRound();
        report({ isSyncing: false, problem: null });
        return true;
      } catch (error) {
        report({ isSyncing: false, problem: problemOf(error) });
        if (error instanceof AccountBlocked && !isClosed) surroundings.onAccountBlocked();
        return false;
      }
    },

    close(): Promise<void> {
      isClosed = true;
      return store.close();
    },
  };
}

export type Engine = ReturnType<typeof createEngine>;
