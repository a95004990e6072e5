import type { PlanReason, Subskill } from '../vocabulary.ts';
import type { Candidate } from './eligibility.ts';
import { isWeak } from './levels.ts';
import type { AreaStanding } from './workingLevel.ts';

export interface AreaNeed {
  standing: AreaStanding;
  /** One entry for each wrong answer in the latest assessment. */
  missed: readonly Subskill[];
  /** Nothing in the area is in progress, or was done since the assessment or the last rise. */
  isUntouched: boolean;
}

/** Compared entry by entry; the lower one wins. */
type Rank = number[];
type Ranker = (activity: Candidate, taken: readonly Candidate[]) => Rank;

const prefer = (condition: boolean) => (condition ? 0 : 1);

/** Takes one at a time, because a rank depends on what is already taken. */
function takeBest(pool: readonly Candidate[], count: number, rankOf: Ranker): Candidate[] {
  const taken: Candidate[] = [];
  while (taken.length < count) {
    const [best] = pool
      .filter((activity) => !taken.includes(activity))
      .map((activity) => ({ activity, rank: rankOf(activity, taken) }))
      .sort(
        (a, b) =>
          a.rank.map((value, index) => value - (b.rank[index] ?? 0)).find((gap) => gap !== 0) ??
          (a.activity.id < b.activity.id ? -1 : 1),
      );
    if (!best) break;
    taken.push(best.activity);
  }
  return taken;
}

function mostMissed({ subskills }: Candidate, { missed }: AreaNeed) {
  return subskills
    .map((subskill) => ({ subskill, times: missed.filter((each) => each === subskill).length }))
    .sort((a, b) => b.times - a.times)
    .find(({ times }) => times > 0);
}

function teachingRank(activity: Candidate, taken: readonly Candidate[], need: AreaNeed): Rank {
  const miss = mostMissed(activity, need);
  const sameType = taken.filter(({ type }) => type === activity.type).length;
  const sameMiss = taken.filter(({ subskills }) => miss && subskills.includes(miss.subskill)).length;
  return [
    need.standing.level === 1 ? activity.difficulty : 0,
    prefer(miss !== undefined),
    activity.difficulty,
    sameType,
    // Shares the places among the missed sub-skills, in proportion to the mistakes.
    -(miss?.times ?? 0) / (1 + sameMiss),
  ];
}

export function inTeachingOrder(activities: readonly Candidate[], need: AreaNeed): Candidate[] {
  return takeBest(activities, activities.length, (activity, taken) => teachingRank(activity, taken, need));
}

function isJustUnlocked({ minLevel }: Candidate, { level, rises, recentScores }: AreaStanding): boolean {
  return rises.length > 0 && recentScores.length === 0 && minLevel === level;
}

/**
 * Right after a rise or an assessment, one place goes to what the change calls for: a newly unlocked
 * activity, the foundations or a missed sub-skill. Otherwise old items could hold every place.
 */
function answerToChange(pool: readonly Candidate[], need: AreaNeed, planned: ReadonlySet<string>) {
  const { standing } = need;
  if (!need.isUntouched) return undefined;
  const urgency = (activity: Candidate) => {
    if (standing.rises.length > 0) return prefer(isJustUnlocked(activity, standing));
    return standing.level === 1 ? activity.difficulty : prefer(mostMissed(activity, need) !== undefined);
  };
  return takeBest(pool, 1, (activity) => [
    urgency(activity),
    prefer(planned.has(activity.id)),
    ...teachingRank(activity, [], need),
  ])[0];
}

/** Fills an area's places. What is already `planned` stays, unless the child needs something easier. */
export function chooseActivities(
  pool: readonly Candidate[],
  places: number,
  need: AreaNeed,
  planned: ReadonlySet<string>,
): Candidate[] {
  const { level, needsEasier } = need.standing;
  const urgent = answerToChange(pool, need, planned);
  return takeBest(pool, places, (activity, taken) => [
    ...(needsEasier
      ? [prefer(activity.maxLevel < level), activity.difficulty]
      : [prefer(activity === urgent)]),
    prefer(planned.has(activity.id)),
    ...teachingRank(activity, taken, need),
  ]);
}

export function reasonFor(activity: Candidate, need: AreaNeed): PlanReason {
  const { standing } = need;
  if (standing.needsEasier) return { kind: 'easier' };
  if (isJustUnlocked(activity, standing)) return { kind: 'levelUp' };
  const miss = mostMissed(activity, need);
  if (miss) return { kind: 'missed', subskill: miss.subskill };
  if (standing.level === 1) return { kind: 'foundation' };
  return { kind: isWeak(standing.level) ? 'practice' : 'keepStrong' };
}
