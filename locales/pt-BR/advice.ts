import type { AreaKey, Level, SchoolYear, Subskill } from '@shared/vocabulary';

import type { Role } from '@/types/records.types';

import { comprehension, comprehensionGames } from './advice/comprehension';
import { decoding, decodingGames } from './advice/decoding';
import { letterGames, letters } from './advice/letters';
import { patterns } from './advice/patterns';
import { phonological, phonologicalGames } from './advice/phonological';
import { spelling, spellingGames } from './advice/spelling';
import { writing, writingGames } from './advice/writing';

/** At home and in class. Any may be the report's thing to do today: ten minutes, no phone, no printer. */
type Tip = Record<Role, string>;

/** `goal` follows "a meta é". */
type YearAdvice = { goal: string } & Record<Level, Tip>;

export const advice = {
  areas: { phonological, letters, decoding, spelling, comprehension, writing } satisfies {
    [Area in AreaKey]: Record<Area extends 'writing' ? Exclude<SchoolYear, 'pre'> : SchoolYear, YearAdvice>;
  },
  games: {
    ...phonologicalGames,
    ...letterGames,
    ...decodingGames,
    ...spellingGames,
    ...comprehensionGames,
    ...writingGames,
  } satisfies Record<Subskill, Tip>,
  patterns,
} as const;
