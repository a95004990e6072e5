import { notifyManager, QueryClient } from '@tanstack/react-query';

import { useChildMode } from '@/core/childMode';
import { useSession } from '@/core/session';
import { catalogRevision, holdCatalog } from '@/services/catalog.service';
import { recordsRevision, syncSoon, syncState } from '@/services/records.service';

// The default, a timer, costs a frame between each read of the device and the screen that waits for it.
notifyManager.setScheduler(queueMicrotask);

// Queries read the device, so they need no network, and go stale only when a service says so.
export const queryClient = new QueryClient({
  defaultOptions: {
    queries: { networkMode: 'always', staleTime: Infinity, retry: false },
    mutations: { networkMode: 'always', gcTime: 0 },
  },
});

export const RECORDS = 'records';
export const CATALOG = 'catalog';

let rereading = Promise.resolve();

/** Resolves once the queries on screen hold every change saved so far. */
export async function recordsReread(): Promise<void> {
  for (let awaited; awaited !== rereading;) {
    awaited = rereading;
    await awaited;
  }
}

recordsRevision.subscribe(() => {
  const queryKey = [RECORDS];
  // A screen that opens later must not begin with what was true before.
  void queryClient.resetQueries({ queryKey, type: 'inactive' });
  // Invalidating alone would let a first read that is under way end with the old data.
  void queryClient.cancelQueries({ queryKey });
  rereading = queryClient.invalidateQueries({ queryKey });
});

catalogRevision.subscribe(() => void queryClient.invalidateQueries({ queryKey: [CATALOG] }));

syncState.subscribe((state, before) => {
  const hasJustSynced = before.isSyncing && !state.isSyncing && !state.problem;
  if (!hasJustSynced) return;
  void queryClient.invalidateQueries({
    queryKey: [CATALOG],
    predicate: (query) => query.state.status === 'error',
  });
});

useSession.subscribe((session, before) => {
  if (before.accountId && session.accountId !== before.accountId) queryClient.clear();
});

useChildMode.subscribe(({ task }, before) => {
  holdCatalog(task !== null);
  // A paused quiz may go on at another device.
  if (before.task && !task && syncState.getState().waiting > 0) syncSoon();
});
