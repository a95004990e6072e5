import { areasFor } from '@shared/rules/levels';
import type { AreaKey, Level, SchoolYear } from '@shared/vocabulary';

import { listOf } from '@/content/questions/options';
import type { AuthoredActivity, Round } from '@/types/activity.types';

import { TEACHING_NOTES } from './teachingNotes';

/**
 * Whom a game is for. Levels are relative to the year, so the foundations reach
 * the 2nd and 3rd years only at level 1; their titles must suit a nine-year-old too.
 */
const AUDIENCES = {
  foundation: [['pre', 'y1', 'y2', 'y3'], 1, 1, 1],
  early: [['pre', 'y1'], 1, 2, 1],
  earlyFromLevel2: [['pre', 'y1'], 2, 4, 2],
  earlyFromLevel3: [['pre', 'y1'], 3, 4, 2],
  earlyAtLevel4: [['pre', 'y1'], 4, 4, 2],
  catchUp: [['y1', 'y2', 'y3'], 1, 1, 2],
  middle: [['y1', 'y2'], 1, 3, 2],
  later: [['y2', 'y3'], 1, 3, 3],
  laterFromLevel2: [['y2', 'y3'], 2, 4, 3],
  laterFromLevel3: [['y2', 'y3'], 3, 4, 4],
  laterAtLevel4: [['y2', 'y3'], 4, 4, 4],
  thirdYear: [['y3'], 2, 4, 4],
} satisfies Record<string, [years: SchoolYear[], minLevel: Level, maxLevel: Level, difficulty: Level]>;

type Skill = keyof typeof TEACHING_NOTES;

const MINUTES_PER_ROUND = { choice: 0.6, tiles: 1, trace: 0.8 };

export function game(name: string, title: string, skills: Skill | [Skill, ...Skill[]], ...rounds: Round[][]) {
  const subskills = [skills].flat();
  const notes = subskills.map((skill) => TEACHING_NOTES[skill]);
  return {
    name,
    title,
    subskills,
    minutes: Math.round(rounds.flat().reduce((sum, { kind }) => sum + MINUTES_PER_ROUND[kind], 0)),
    curriculumCodes: [...new Set(notes.flatMap(([codes]) => listOf(codes)))],
    guidance: notes.map(([, guidance]) => guidance).join(' '),
    content: { type: 'game' as const, rounds: rounds.flat() },
  };
}

/** Gives the function that files an area's games under an audience. */
export const gamesOf =
  (areaKey: AreaKey) =>
  (audience: keyof typeof AUDIENCES, ...games: ReturnType<typeof game>[]): AuthoredActivity[] => {
    const [years, minLevel, maxLevel, difficulty] = AUDIENCES[audience];
    const schoolYears = years.filter((year) => areasFor(year).includes(areaKey));
    return games.map(({ name, ...rest }) => ({
      id: `${areaKey}-${name}`,
      type: 'game',
      areaKey,
      schoolYears,
      minLevel,
      maxLevel,
      difficulty,
      ...rest,
    }));
  };
