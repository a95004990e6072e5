import { type AreaKey, type Level, LEVELS } from '../vocabulary.ts';
import { completedAssessments, type History, oldestFirst } from './history.ts';
import type { AreaScore } from './levels.ts';

export const SCORES_TO_JUDGE = 3;
export const RISING_AVERAGE = 80;
const EASING_AVERAGE = 40;

/** Where a child stands in an area. `level` is the working level; `percentCorrect` is the assessment's. */
export interface AreaStanding extends AreaScore {
  /** The last scores since the level last changed, oldest first: three at most. */
  recentScores: number[];
  needsEasier: boolean;
  /** Levels reached by practice since the assessment, oldest first. */
  rises: { level: Level; at: string }[];
}

export interface LevelPoint {
  areaKey: AreaKey;
  level: Level;
  at: string;
  cause: 'assessment' | 'practice';
}

function averageOf(scores: readonly number[]): number {
  return scores.reduce((sum, each) => sum + each, 0) / scores.length;
}

function afterScore(standing: AreaStanding, { score, at }: { score: number; at: string }): AreaStanding {
  const recentScores = [...standing.recentScores, score].slice(-SCORES_TO_JUDGE);
  if (recentScores.length < SCORES_TO_JUDGE) return { ...standing, recentScores };

  const average = averageOf(recentScores);
  const level = LEVELS.find((each) => each > standing.level);
  if (level && average >= RISING_AVERAGE) {
    return {
      ...standing,
      level,
      recentScores: [],
      needsEasier: false,
      rises: [...standing.rises, { level, at }],
    };
  }
  return { ...standing, recentScores, needsEasier: average < EASING_AVERAGE };
}

/** Each completed assessment, with where practice had taken its areas by the time of the next one. */
function replay({ assessments, planItems }: History) {
  const completed = completedAssessments(assessments);
  const scores = oldestFirst(planItems).flatMap(({ status, areaKey, score, completedAt }) =>
    status === 'done' && score !== null
      ? { areaKey, score, at: completedAt, time: Date.parse(completedAt) }
      : [],
  );

  return completed.map((assessment, index) => {
    const next = completed[index + 1];
    const from = Date.parse(assessment.completedAt);
    const until = next ? Date.parse(next.completedAt) : Infinity;
    const standings = assessment.results.map(({ areaKey, level, percentCorrect }) =>
      scores
        .filter((each) => each.areaKey === areaKey && each.time >= from && each.time < until)
        .reduce(afterScore, {
          areaKey,
          level,
          percentCorrect,
          recentScores: [],
          needsEasier: false,
          rises: [],
        }),
    );
    return { assessment, standings };
  });
}

/** Today's working level of each assessed area. Empty before the first assessment. */
export function areaStandings({ assessments, planItems }: History): AreaStanding[] {
  const latest = completedAssessments(assessments).slice(-1);
  return replay({ assessments: latest, planItems }).flatMap(({ standings }) => standings);
}

/** Every level that an assessment set or practice reached. Each area's points come oldest first. */
export function levelHistory(history: History): LevelPoint[] {
  return replay(history).flatMap(({ assessment: { results, completedAt }, standings }) => [
    ...results.map(({ areaKey, level }): LevelPoint => ({
      areaKey,
      level,
      at: completedAt,
      cause: 'assessment',
    })),
    ...standings.flatMap(({ areaKey, rises }) =>
      rises.map((rise): LevelPoint => ({ areaKey, ...rise, cause: 'practice' })),
    ),
  ]);
}

/** How many more scores of 80 or above are sure to raise the level. */
export function scoresToRise({ recentScores }: AreaStanding): number {
  const banked = [2, 1].find(
    (count) => recentScores.length >= count && averageOf(recentScores.slice(-count)) >= RISING_AVERAGE,
  );
  return SCORES_TO_JUDGE - (banked ?? 0);
}
