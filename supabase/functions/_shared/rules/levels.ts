import { AREA_KEYS, type AreaKey, type Level, type SchoolYear } from '../vocabulary.ts';

export const ITEMS_PER_AREA = 8;

export interface AreaScore {
  areaKey: AreaKey;
  percentCorrect: number;
  level: Level;
}

/** The areas assessed in a school year, in prerequisite order. */
export function areasFor(year: SchoolYear): AreaKey[] {
  return AREA_KEYS.filter((areaKey) => year !== 'pre' || areaKey !== 'writing');
}

/** Takes the unrounded percentage. */
export function levelFor(percent: number): Level {
  if (percent >= 85) return 4;
  if (percent >= 60) return 3;
  return percent >= 35 ? 2 : 1;
}

export function isWeak(level: Level): boolean {
  return level <= 2;
}

/** One score for each area that has answers, in prerequisite order. */
export function scoreAreas(answers: readonly { areaKey: AreaKey; correct: boolean }[]): AreaScore[] {
  return AREA_KEYS.flatMap((areaKey) => {
    const given = answers.filter((answer) => answer.areaKey === areaKey);
    if (given.length === 0) return [];
    const percentCorrect = (100 * given.filter((answer) => answer.correct).length) / given.length;
    return { areaKey, percentCorrect, level: levelFor(percentCorrect) };
  });
}

/** The area that most needs work comes first: by level, then percentage, then prerequisite order. */
export function orderByNeed<Area extends AreaScore>(areas: readonly Area[]): Area[] {
  return [...areas].sort(
    (a, b) =>
      a.level - b.level ||
      a.percentCorrect - b.percentCorrect ||
      AREA_KEYS.indexOf(a.areaKey) - AREA_KEYS.indexOf(b.areaKey),
  );
}
