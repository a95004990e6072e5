import type { AreaKey, PlanReason, SchoolYear, Subskill } from '../vocabulary.ts';
import { eligibleActivities, type Supply } from './eligibility.ts';
import { type History, isOpen, type PastItem } from './history.ts';
import { areasFor, isWeak, orderByNeed } from './levels.ts';
import { chooseActivities, inTeachingOrder, reasonFor } from './ranking.ts';
import { type AreaStanding, areaStandings } from './workingLevel.ts';

export const PLAN_PLACES = 12;
const WEAK_AREA_PLACES = 4;
const STRONG_AREA_PLACES = 1;

export interface PlanInput extends Supply, History {
  planItems: readonly (PastItem & { reason: PlanReason })[];
  /** One entry for each wrong answer in the latest assessment. */
  missed: readonly Subskill[];
}

export type PlannedItem = {
  /** Null for an item that is not in the plan yet. */
  id: string | null;
  activityId: string;
  areaKey: AreaKey;
  priority: number;
  reason: PlanReason;
};

/** The areas that a plan covers, in the plan's order. */
export function plannedAreas(history: History, schoolYear: SchoolYear): AreaStanding[] {
  return orderByNeed(areaStandings(history).filter(({ areaKey }) => areasFor(schoolYear).includes(areaKey)));
}

interface Claim {
  standing: AreaStanding;
  /** Places that items in progress already hold. */
  held: number;
  pool: readonly unknown[];
}

/** Whose turn it is, as places are dealt one at a time. An area with nothing more to offer passes. */
function turns(claims: readonly Claim[], limit: number): Claim[] {
  return Array.from({ length: limit }, (_, round) =>
    claims.filter(({ held, pool }) => held <= round && round < held + pool.length),
  ).flat();
}

/** The items that should be open now, in priority order. Recommended items left out of it are replaced. */
export function buildPlan(input: PlanInput): PlannedItem[] {
  const byId = [...input.planItems].sort((a, b) => (a.id < b.id ? -1 : 1));
  const started = byId.filter(({ status }) => status === 'inProgress');
  const recommended = byId.filter(({ status }) => status === 'recommended');
  const planned = new Set(recommended.map(({ activityId }) => activityId));
  const startedIn = (areaKey: AreaKey) => started.filter((item) => item.areaKey === areaKey);

  const areas = plannedAreas(input, input.schoolYear);
  const claims = areas.map((standing) => ({
    standing,
    held: startedIn(standing.areaKey).length,
    pool: eligibleActivities(standing, input).filter(
      ({ id }) => !started.some((item) => item.activityId === id),
    ),
  }));
  const weak = claims.filter(({ standing }) => isWeak(standing.level));
  const strong = claims.filter(({ standing }) => !isWeak(standing.level));
  const freePlaces = Math.max(0, PLAN_PLACES - started.length);
  const dealt = [...turns(weak, WEAK_AREA_PLACES), ...turns(strong, STRONG_AREA_PLACES)].slice(0, freePlaces);

  const grouped = claims.flatMap((claim) => {
    const { standing } = claim;
    const need = {
      standing,
      missed: input.missed,
      isUntouched: standing.recentScores.length === 0 && claim.held === 0,
    };
    const places = dealt.filter((each) => each === claim).length;
    const chosen = inTeachingOrder(chooseActivities(claim.pool, places, need, planned), need).map(
      (activity) => ({
        id: recommended.find(({ activityId }) => activityId === activity.id)?.id ?? null,
        activityId: activity.id,
        areaKey: activity.areaKey,
        reason: reasonFor(activity, need),
      }),
    );
    return [...startedIn(standing.areaKey), ...chosen];
  });
  const startedElsewhere = started.filter((item) => !areas.some(({ areaKey }) => areaKey === item.areaKey));

  return [...grouped, ...startedElsewhere].map(({ id, activityId, areaKey, reason }, index) => ({
    id,
    activityId,
    areaKey,
    reason,
    priority: index + 1,
  }));
}

/** Whether planning again would add or drop an item, as when a rested activity has come back. */
export function isPlanOutdated(input: Omit<PlanInput, 'missed'>): boolean {
  const plan = buildPlan({ ...input, missed: [] });
  return plan.length !== input.planItems.filter(isOpen).length || plan.some(({ id }) => id === null);
}
