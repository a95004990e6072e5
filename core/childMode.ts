import { create } from 'zustand';

import { deviceValue } from '@/services/deviceValue.service';

export type ChildTask =
  | { kind: 'diagnostic'; childId: string; assessmentId: string }
  | { kind: 'activity'; childId: string; planItemId: string };

export type ExitTarget = 'overview' | 'report' | 'plan';

interface ChildModeState {
  accountId: string | null;
  /** While this is set, the adult's screens are not drawn at all. */
  task: ChildTask | null;
  /** Where the adult's screens open after child mode. */
  exit: { childId: string; to: ExitTarget } | null;
  enter: (task: ChildTask) => void;
  leave: (to: ExitTarget) => void;
}

const storedTask = deviceValue<ChildTask | null>('childMode', null);

export const useChildMode = create<ChildModeState>((set, get) => {
  function change(next: Pick<ChildModeState, 'task' | 'exit'>) {
    const { accountId } = get();
    // On a full disk the lock still holds until the app closes, and the first answer reports the disk.
    if (accountId) storedTask.write(accountId, next.task).catch(() => undefined);
    set(next);
  }
  return {
    accountId: null,
    task: null,
    exit: null,
    enter: (task) => change({ task, exit: null }),
    leave(to) {
      const { task } = get();
      if (task) change({ task: null, exit: { childId: task.childId, to } });
    },
  };
});

/** Awaited before anything is drawn, so that a restart never shows an adult's screen to the child. */
export async function restoreChildMode(accountId: string): Promise<void> {
  useChildMode.setState({ accountId, task: await storedTask.read(accountId), exit: null });
}
