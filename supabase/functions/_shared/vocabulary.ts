// The words that the app, the catalog and the Edge Functions share.
// They live here because a function cannot import from outside supabase/.

/** In prerequisite order. */
export const AREA_KEYS = [
  'phonological',
  'letters',
  'decoding',
  'spelling',
  'comprehension',
  'writing',
] as const;
export type AreaKey = (typeof AREA_KEYS)[number];

export const SCHOOL_YEARS = ['pre', 'y1', 'y2', 'y3'] as const;
export type SchoolYear = (typeof SCHOOL_YEARS)[number];

export const LEVELS = [1, 2, 3, 4] as const;
export type Level = (typeof LEVELS)[number];

export const ACTIVITY_TYPES = ['game', 'book', 'song', 'text'] as const;
export type ActivityType = (typeof ACTIVITY_TYPES)[number];

export const SUBSKILLS = {
  phonological: [
    'blendSyllables',
    'countSyllables',
    'matchSyllable',
    'rhyme',
    'matchSound',
    'changeSyllable',
    'changeSound',
    'stress',
  ],
  letters: [
    'letterOrSymbol',
    'letterNames',
    'letterSounds',
    'letterCase',
    'cursive',
    'mirrorLetters',
    'digraphs',
    'letterValues',
  ],
  decoding: [
    'wordOrDrawing',
    'wordByInitial',
    'vowelPairs',
    'simpleSyllables',
    'simpleWords',
    'complexSyllables',
    'contextReading',
    'pseudowords',
    'sentenceAloud',
  ],
  spelling: [
    'firstVowel',
    'lastVowel',
    'firstConsonant',
    'missingLetter',
    'regularWords',
    'voicedPairs',
    'contextSpelling',
    'complexSpelling',
    'digraphSpelling',
    'nasals',
    'accents',
  ],
  comprehension: ['listening', 'sentence', 'fact', 'mainIdea', 'inference', 'wordInContext'],
  writing: ['ownName', 'writeWords', 'writeSentence', 'writeNote', 'plot', 'linking', 'conventions'],
} as const satisfies Record<AreaKey, readonly string[]>;
export type Subskill = (typeof SUBSKILLS)[AreaKey][number];

/** Why an activity is in a plan. */
export type PlanReason =
  | { kind: 'missed'; subskill: Subskill }
  | { kind: 'foundation' | 'practice' | 'easier' | 'levelUp' | 'keepStrong' };
