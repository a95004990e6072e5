import { isAssessmentExpired, isReassessmentDue } from '@shared/rules/dayLimits';

import type { ChildSummary } from '@/types/records.types';

/** Most pressing first. */
const STEPS = ['resume', 'firstDiagnostic', 'reassess', 'practice'] as const;
export type NextStep = (typeof STEPS)[number];

export function nextStepFor({ openAssessment, lastAssessment }: ChildSummary, now: Date): NextStep {
  if (openAssessment && !isAssessmentExpired(openAssessment.startedAt, now)) return 'resume';
  if (!lastAssessment) return 'firstDiagnostic';
  return isReassessmentDue(lastAssessment.completedAt, now) ? 'reassess' : 'practice';
}

/** The child with the most pressing step; among equals, the one longest without an activity. */
export function childToAttend(children: readonly ChildSummary[], now: Date): ChildSummary | undefined {
  return children
    .map((child) => ({
      child,
      rank: STEPS.indexOf(nextStepFor(child, now)),
      practised: child.lastActivityAt ? Date.parse(child.lastActivityAt) : 0,
    }))
    .sort((a, b) => a.rank - b.rank || a.practised - b.practised)[0]?.child;
}
