import { create } from 'zustand';

import { type ActivityRun, NEW_RUN } from '@/domain/activityRun';
import { deviceValue } from '@/services/deviceValue.service';

import { restorePinTries } from './pin';

export type ChildTask =
  | { kind: 'diagnostic'; childId: string; assessmentId: string }
  | { kind: 'activity'; childId: string; planItemId: string };

export type ExitTarget = 'overview' | 'report' | 'plan';

interface Stay {
  /** While this is set, the adult's screens are not drawn at all. */
  task: ChildTask | null;
  /** The unscored steps (greeting, rest, practice) already behind the child, so a restart repeats none. */
  passed: string[];
  run: ActivityRun;
}

interface ChildModeState extends Stay {
  accountId: string | null;
  /** Where the adult's screens open after child mode. */
  exit: { childId: string; to: ExitTarget } | null;
  enter: (task: ChildTask) => void;
  pass: (steps: string[]) => void;
  keepRun: (change: (run: ActivityRun) => ActivityRun) => void;
  leave: (to: ExitTarget) => void;
}

const NO_STAY: Stay = { task: null, passed: [], run: NEW_RUN };
const storedStay = deviceValue('childMode', NO_STAY);

export const useChildMode = create<ChildModeState>((set, get) => {
  function keep(stay: Stay, exit: ChildModeState['exit'] = null) {
    void storedStay.write(get().accountId, stay);
    set({ ...stay, exit });
  }
  return {
    ...NO_STAY,
    accountId: null,
    exit: null,
    enter: (task) => keep({ ...NO_STAY, task }),
    pass(steps) {
      const { task, passed, run } = get();
      if (task) keep({ task, passed: [...passed, ...steps], run });
    },
    keepRun(change) {
      const { task, passed, run } = get();
      if (task) keep({ task, passed, run: change(run) });
    },
    leave(to) {
      const { task } = get();
      if (task) keep(NO_STAY, { childId: task.childId, to });
    },
  };
});

/** Awaited before anything is drawn, so that a restart never shows an adult's screen to the child. */
export async function restoreChildMode(accountId: string): Promise<void> {
  const [stay] = await Promise.all([storedStay.read(accountId), restorePinTries(accountId)]);
  useChildMode.setState({ ...stay, accountId, exit: null });
}
