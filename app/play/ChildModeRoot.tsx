import { useKeepAwake } from 'expo-keep-awake';

import { CrashBoundary } from '@/components/common/CrashBoundary';
import { ChildLock } from '@/components/pin/ChildLock';
import { LetterCaseFor } from '@/components/quiz/StageWords';
import { type ChildTask, useChildMode } from '@/core/childMode';
import { useAskPin, useIsAway } from '@/hooks/useLock';

import { ActivityPlay } from './ActivityPlay';
import { DiagnosticPlay } from './DiagnosticPlay';

function StayAwake() {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return null;
}

function Task({ task }: { task: ChildTask }) {
  const askPin = useAskPin();
  return task.kind === 'diagnostic' ? (
    <DiagnosticPlay childId={task.childId} assessmentId={task.assessmentId} />
  ) : (
    <ActivityPlay
      childId={task.childId}
      planItemId={task.planItemId}
      onAskToLeave={() => askPin({ leaveTo: 'plan' })}
    />
  );
}

/** Drawn in place of the adult's navigator, so there is no screen to swipe back to or to reach by address. */
export function ChildModeRoot() {
  const task = useChildMode((mode) => mode.task);
  const isAway = useIsAway();
  if (!task) return null;
  return (
    <ChildLock leaveTo={task.kind === 'diagnostic' ? 'overview' : 'plan'}>
      {/* A browser drops the wake lock of a hidden page, so it is taken afresh on each return. */}
      {!isAway && <StayAwake />}
      <CrashBoundary>
        <LetterCaseFor childId={task.childId}>
          <Task task={task} />
        </LetterCaseFor>
      </CrashBoundary>
    </ChildLock>
  );
}
