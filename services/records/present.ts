import { isAssessmentExpired } from '@shared/rules/dayLimits';
import { completedAssessments, isOpen, oldestFirst } from '@shared/rules/history';
import { scoreAreas } from '@shared/rules/levels';
import { nextItem } from '@shared/rules/nextItem';
import { AREA_KEYS } from '@shared/vocabulary';

import type { AreaResult, AssessmentRecord, ChildRecord, ChildSummary } from '@/types/records.types';

import { firstUnanswered } from './overlay';

/** Until the server has counted, the device counts by the same rule. An item's id names its area. */
function resultsOf({ results, responses }: AssessmentRecord): AreaResult[] {
  if (results.length > 0) return AREA_KEYS.flatMap((key) => results.filter(({ areaKey }) => areaKey === key));
  return scoreAreas(
    AREA_KEYS.flatMap((areaKey) =>
      responses
        .filter(({ itemId }) => itemId.includes(`-${areaKey}-`))
        .map(({ correct }) => ({ areaKey, correct })),
    ),
  );
}

/** Another device completed it and has sent only some answers, which would give a wrong level. */
function isStillArriving({ status, results, responses, itemIds }: AssessmentRecord): boolean {
  return status === 'completed' && results.length === 0 && responses.length < itemIds.length;
}

const timeOf = ({ completedAt, startedAt }: AssessmentRecord) => Date.parse(completedAt ?? startedAt);

/** The record as screens may rely on it: ordered, scored, and with at most one assessment open. */
export function presentRecord(record: ChildRecord, now: Date): ChildRecord {
  const assessments = record.assessments.filter((one) => !isStillArriving(one));
  // One that was started here comes after those of the server's copy.
  const open = assessments
    .filter(({ status, startedAt }) => status === 'inProgress' && !isAssessmentExpired(startedAt, now))
    .at(-1);
  return {
    child: record.child,
    assessments: assessments
      .map((one): AssessmentRecord => {
        if (one.status === 'completed') return { ...one, results: resultsOf(one) };
        return {
          ...one,
          status: one === open ? 'inProgress' : 'abandoned',
          currentIndex: firstUnanswered(one),
        };
      })
      .sort((a, b) => timeOf(a) - timeOf(b)),
    planItems: [...record.planItems].sort((a, b) => a.priority - b.priority),
  };
}

export function summarize(record: ChildRecord, now: Date): ChildSummary {
  const { child, assessments, planItems } = presentRecord(record, now);
  const open = assessments.find(({ status }) => status === 'inProgress');
  const last = completedAssessments(assessments).at(-1);
  return {
    ...child,
    openAssessment: open
      ? { startedAt: open.startedAt, answered: open.responses.length, total: open.itemIds.length }
      : null,
    lastAssessment: last
      ? {
          completedAt: last.completedAt,
          levels: Object.fromEntries(last.results.map(({ areaKey, level }) => [areaKey, level])),
        }
      : null,
    lastActivityAt:
      oldestFirst(planItems.filter(({ status }) => status === 'done')).at(-1)?.completedAt ?? null,
    nextActivityId: nextItem(planItems.filter(isOpen), { assessments, planItems })?.activityId ?? null,
  };
}

/** A stored summary can be older than its assessment's deadline. */
export function withoutExpired(summary: ChildSummary, now: Date): ChildSummary {
  const { openAssessment } = summary;
  return openAssessment && isAssessmentExpired(openAssessment.startedAt, now)
    ? { ...summary, openAssessment: null }
    : summary;
}
