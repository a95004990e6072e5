import type { ActivityType, AreaKey, Level, SchoolYear, Subskill } from '../vocabulary.ts';
import { activityReturnDate } from './dayLimits.ts';
import { isOpen, oldestFirst, type PastItem } from './history.ts';
import type { AreaStanding } from './workingLevel.ts';

/** The part of a catalog activity that the rules read. */
export interface Candidate {
  id: string;
  areaKey: AreaKey;
  type: ActivityType;
  schoolYears: readonly SchoolYear[];
  minLevel: Level;
  maxLevel: Level;
  difficulty: Level;
  subskills: readonly Subskill[];
  retired?: boolean;
}

export interface Supply {
  catalog: readonly Candidate[];
  schoolYear: SchoolYear;
  planItems: readonly PastItem[];
  now: Date;
}

/** The activities of the right area, year and level, each with the time from which it may be recommended. */
function suitedTo({ areaKey, level, needsEasier }: AreaStanding, { catalog, schoolYear, planItems }: Supply) {
  const wanted = needsEasier ? Math.max(1, level - 1) : level;
  return catalog
    .filter((each) => each.areaKey === areaKey && !each.retired && each.schoolYears.includes(schoolYear))
    .filter((each) => each.minLevel <= wanted && wanted <= each.maxLevel)
    .map((activity) => {
      const ended = planItems.filter((item) => item.activityId === activity.id && !isOpen(item));
      const endedAt = oldestFirst(ended).at(-1)?.completedAt;
      return { activity, freeFrom: endedAt ? activityReturnDate(endedAt).getTime() : 0 };
    });
}

export function eligibleActivities(standing: AreaStanding, supply: Supply): Candidate[] {
  const rested = suitedTo(standing, supply)
    .filter(({ freeFrom }) => freeFrom <= supply.now.getTime())
    .map(({ activity }) => activity);
  if (!standing.needsEasier || standing.level > 1) return rested;

  const lowest = Math.min(...rested.map(({ difficulty }) => difficulty));
  return rested.filter(({ difficulty }) => difficulty === lowest);
}

/** When the area next has something to do: `now` if it already has, null if the catalog holds nothing for it. */
export function nextEligibleDate(standing: AreaStanding, supply: Supply): Date | null {
  const times = suitedTo(standing, supply).map(({ freeFrom }) => freeFrom);
  return times.length > 0 ? new Date(Math.max(supply.now.getTime(), Math.min(...times))) : null;
}
