import { isReassessmentDue } from '@shared/rules/dayLimits';
import { nextEligibleDate, type Supply } from '@shared/rules/eligibility';
import { completedAssessments, isOpen, oldestFirst } from '@shared/rules/history';
import { isWeak } from '@shared/rules/levels';
import { isPlanOutdated, PLAN_PLACES, plannedAreas } from '@shared/rules/plan';
import type { AreaStanding } from '@shared/rules/workingLevel';

import type { Activity } from '@/types/activity.types';
import type { QuizItem } from '@/types/question.types';
import type { ChildRecord, PlanItem } from '@/types/records.types';

import { explainReason } from './planReason';

export interface PlanEntry<Item = PlanItem> {
  item: Item;
  activity: Activity;
}

export interface PlanStep extends PlanEntry {
  /** Counted from 1 over the whole plan, whatever the filter. */
  position: number;
  reason: string;
}

/** Why an area has no open item. */
export type AreaGap = { kind: 'resting'; until: Date } | { kind: 'uncovered' | 'queued' | 'refilling' };

export interface PlanArea {
  standing: AreaStanding;
  steps: PlanStep[];
  gap: AreaGap | null;
}

export type PlanView = ReturnType<typeof viewPlan>;

function withActivities<Item extends PlanItem>(
  items: Item[],
  catalog: readonly Activity[],
): PlanEntry<Item>[] {
  const activities = new Map(catalog.map((activity) => [activity.id, activity]));
  return items.flatMap((item) => {
    const activity = activities.get(item.activityId);
    return activity ? { item, activity } : [];
  });
}

/** In priority order. */
export function openEntries({ planItems }: ChildRecord, catalog: readonly Activity[]): PlanEntry[] {
  return withActivities(planItems.filter(isOpen), catalog).sort((a, b) => a.item.priority - b.item.priority);
}

function gapIn(standing: AreaStanding, supply: Supply): AreaGap {
  const until = nextEligibleDate(standing, supply);
  if (!until) return { kind: 'uncovered' };
  if (until > supply.now) return { kind: 'resting', until };
  const isFull = supply.planItems.filter(isOpen).length >= PLAN_PLACES;
  return { kind: isFull && !isWeak(standing.level) ? 'queued' : 'refilling' };
}

/** Offline, levels move while the plan stays, and its steps must still count upwards. An empty area keeps its place. */
function inStepOrder(byNeed: PlanArea[]): PlanArea[] {
  const start = (area: PlanArea) => area.steps[0]?.position ?? 0;
  const filled = byNeed.filter(({ gap }) => !gap).sort((a, b) => start(a) - start(b));
  return byNeed.map((area) => (area.gap ? area : (filled.shift() ?? area)));
}

function reasonToReassess({ child, assessments }: ChildRecord, now: Date): 'newYear' | 'due' | null {
  const latest = completedAssessments(assessments).at(-1);
  if (!latest || assessments.some(({ status }) => status === 'inProgress')) return null;
  if (latest.schoolYear !== child.schoolYear) return 'newYear';
  return isReassessmentDue(latest.completedAt, now) ? 'due' : null;
}

/** The stored plan as the Plan screen shows it. Levels come from the device, so they move offline too. */
export function viewPlan(
  record: ChildRecord,
  catalog: readonly Activity[],
  quizItems: readonly QuizItem[],
  now: Date,
) {
  const supply = { ...record, catalog, schoolYear: record.child.schoolYear, now };
  const evidence = {
    responses: completedAssessments(record.assessments).at(-1)?.responses ?? [],
    quizItems: new Map(quizItems.map((quizItem) => [quizItem.id, quizItem])),
  };
  const steps = openEntries(record, catalog).map((entry, index): PlanStep => ({
    ...entry,
    position: index + 1,
    reason: explainReason(entry.item, entry.activity.letterPairs, evidence),
  }));
  const areas = inStepOrder(
    plannedAreas(record, supply.schoolYear).map((standing): PlanArea => {
      const own = steps.filter(({ item }) => item.areaKey === standing.areaKey);
      return { standing, steps: own, gap: own.length > 0 ? null : gapIn(standing, supply) };
    }),
  );
  const done = oldestFirst(record.planItems.filter(({ status }) => status === 'done')).reverse();

  return {
    steps,
    areas,
    /** Items begun in an area that the child's new school year does not have. */
    strays: steps.filter((step) => !areas.some((area) => area.steps.includes(step))),
    done: withActivities(done, catalog),
    /** The area whose level the last activity raised. */
    justRisen: areas.find(({ standing }) => standing.rises.some(({ at }) => at === done[0]?.completedAt))
      ?.standing,
    reassess: reasonToReassess(record, now),
    isOutdated: isPlanOutdated(supply),
    lacksActivities: steps.length < record.planItems.filter(isOpen).length,
  };
}
