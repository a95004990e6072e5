import { isWeak, orderByNeed } from '@shared/rules/levels';
import type { SchoolYear, Subskill } from '@shared/vocabulary';

import type { AreaResult, AssessmentRecord } from '@/types/records.types';

import { type Attempt, inArea, rushIn, type Tally, tallySubskills } from './attempts';

/** What one area's answers show, before any of it is put in words. */
export interface Finding extends AreaResult {
  schoolYear: SchoolYear;
  attempts: Attempt[];
  tallies: Tally[];
  /** In the order in which to work on them. */
  missed: Subskill[];
  rush: ReturnType<typeof rushIn>;
  /** An older child at level 1 needs what comes before this year's sub-skills. */
  needsFoundations: boolean;
  /** Weak comprehension that weak decoding would explain. */
  followsDecoding: boolean;
}

/** The area that most needs work first, by the plan's own rule. */
export function findingsOf({ results, schoolYear }: AssessmentRecord, allAttempts: Attempt[]): Finding[] {
  // Pre-school comprehension is all by listening, so decoding cannot be what holds it back.
  const readsWithEffort =
    schoolYear !== 'pre' && results.some(({ areaKey, level }) => areaKey === 'decoding' && isWeak(level));

  return orderByNeed(results).map((result) => {
    const { areaKey, level } = result;
    const attempts = inArea(allAttempts, areaKey);
    const tallies = tallySubskills(attempts);
    const missed = tallies.filter(({ right, total }) => right < total);
    // At level 1 nearly all was missed, so teaching order says more than the counts.
    if (level > 1) missed.sort((a, b) => a.right / a.total - b.right / b.total);
    return {
      ...result,
      schoolYear,
      attempts,
      tallies,
      missed: missed.map(({ subskill }) => subskill),
      rush: rushIn(attempts),
      needsFoundations: level === 1 && (schoolYear === 'y2' || schoolYear === 'y3'),
      followsDecoding: areaKey === 'comprehension' && isWeak(level) && readsWithEffort,
    };
  });
}
