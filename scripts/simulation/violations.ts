import { type PlanInput, plannedAreas, type PlannedItem } from '@shared/rules/plan';
import type { AreaStanding } from '@shared/rules/workingLevel';
import { AREA_KEYS } from '@shared/vocabulary';

// Judges a finished plan. It states the limits again on purpose: a check that shared
// the planner's code would agree with the planner's faults.

const THIRTY_DAYS_MS = 30 * 24 * 60 * 60 * 1000;

function isAscending(values: number[]): boolean {
  return values.every((value, index) => value >= (values[index - 1] ?? value));
}

function allowedIn(area: AreaStanding, { catalog, schoolYear, planItems, now }: PlanInput) {
  const level = area.needsEasier && area.level > 1 ? area.level - 1 : area.level;
  const resting = planItems
    .filter(({ completedAt }) => completedAt && now.getTime() - Date.parse(completedAt) < THIRTY_DAYS_MS)
    .map(({ activityId }) => activityId);
  const fitting = catalog
    .filter((each) => each.areaKey === area.areaKey && each.schoolYears.includes(schoolYear) && !each.retired)
    .filter((each) => each.minLevel <= level && level <= each.maxLevel && !resting.includes(each.id));
  if (!area.needsEasier || area.level > 1) return fitting;
  return fitting.filter((each) => fitting.every((other) => other.difficulty >= each.difficulty));
}

function describeArea(area: AreaStanding, input: PlanInput, plan: PlannedItem[]) {
  const items = plan.filter(({ areaKey }) => areaKey === area.areaKey);
  const unstarted = items.filter(
    (item) => input.planItems.find(({ id }) => id === item.id)?.status !== 'inProgress',
  );
  const allowed = allowedIn(area, input);
  const limit = area.level <= 2 ? 4 : 1;
  const hasSpare = allowed.some(({ id }) => !items.some(({ activityId }) => activityId === id));
  const activities = unstarted.flatMap((item) => allowed.filter(({ id }) => id === item.activityId));
  const ranks = activities.map(({ subskills, difficulty }) => {
    const missRank = subskills.some((subskill) => input.missed.includes(subskill)) ? 0 : 1;
    return area.level === 1 ? difficulty * 10 + missRank : missRank * 10 + difficulty;
  });
  return {
    isWeak: area.level <= 2,
    need: area.level * 1e6 + area.percentCorrect * 1e3 + AREA_KEYS.indexOf(area.areaKey),
    areaKey: area.areaKey,
    count: items.length,
    wasDealt: unstarted.length > 0,
    isOverLimit: unstarted.length > 0 && items.length > limit,
    wantsMore: hasSpare && items.length < limit,
    isAllAllowed: activities.length === unstarted.length,
    isInOrder: isAscending(ranks),
  };
}

/** The rules that `plan` breaks, by name. */
export function violations(input: PlanInput, plan: PlannedItem[]): string[] {
  const areas = plannedAreas(input, input.schoolYear).map((area) => describeArea(area, input, plan));
  const started = input.planItems.filter(({ status }) => status === 'inProgress').map(({ id }) => id);
  const unstarted = plan.filter(({ id }) => id === null || !started.includes(id));
  const needOf = (item: PlannedItem) =>
    areas.find(({ areaKey }) => areaKey === item.areaKey)?.need ?? Infinity;
  const turnOf = (area: (typeof areas)[number], place: number) => (area.isWeak ? place : 9) * 1e7 + area.need;
  const lastTurn = Math.max(...areas.filter((area) => area.wasDealt).map((area) => turnOf(area, area.count)));
  const wanting = areas.filter((area) => area.wantsMore);

  const holds = {
    'at most 12 items': plan.length <= 12 || unstarted.length === 0,
    'at most 4 per weak area and 1 per strong area': areas.every((area) => !area.isOverLimit),
    'year, level and the 30 days': areas.every((area) => area.isAllAllowed),
    'only assessed areas': unstarted.every((item) => needOf(item) < Infinity),
    'no writing in pre-school':
      input.schoolYear !== 'pre' || unstarted.every((item) => item.areaKey !== 'writing'),
    'no activity twice': unstarted.every(
      (item) => plan.filter(({ activityId }) => activityId === item.activityId).length === 1,
    ),
    'weakest area first': isAscending(plan.map(needOf)),
    'missed and easier first': areas.every((area) => area.isInOrder),
    'no place left unused': plan.length >= 12 || wanting.length === 0,
    'places dealt in turn': wanting.every((area) => turnOf(area, area.count + 1) > lastTurn),
    'items in progress stay': started.every((id) => plan.some((item) => item.id === id)),
    'priorities count from 1': plan.every(({ priority }, index) => priority === index + 1),
  };
  return Object.entries(holds).flatMap(([rule, isKept]) => (isKept ? [] : rule));
}
