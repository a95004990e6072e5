import { create } from 'zustand';

import { syncSoon, syncState } from '@/services/records.service';
import type { SyncState } from '@/types/sync.types';

import { recordsReread } from './queryClient';
import { useRequestPlan } from './useRecordChanges';

// It follows the queries, so that no screen is told "all here" while it still shows an empty list.
const useShownState = create<SyncState>(() => syncState.getState());
syncState.subscribe(() => void recordsReread().then(() => useShownState.setState(syncState.getState())));

/** Unlike a retry in the background, one that the adult asks for shows that it is trying. */
function syncNow(): void {
  syncState.setState({ problem: null, isSyncing: true });
  syncSoon();
}

export function useSyncStatus() {
  const state = useShownState();
  return { ...state, hasFailed: state.problem !== null, syncNow };
}

type PlanRequestState = 'idle' | 'working' | 'offline' | 'failed';

export function usePlanRequest(childId: string) {
  const { mutate } = useRequestPlan();
  const state = useShownState(({ childrenAwaitingPlan, problem, setAside, isSyncing }): PlanRequestState => {
    if (!childrenAwaitingPlan.includes(childId)) return 'idle';
    if (problem === 'offline') return 'offline';
    return problem || (setAside > 0 && !isSyncing) ? 'failed' : 'working';
  });
  return {
    state,
    retry(): void {
      syncState.setState({ problem: null });
      mutate(childId);
    },
  };
}
