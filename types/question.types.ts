import type { AreaKey, Level, SchoolYear, Subskill } from '@shared/vocabulary';

/**
 * A catalog file. In content/ it is a path under content/media. Publishing rewrites it to
 * `<first 16 hex digits of its SHA-256>.<extension>`, a URL relative to the catalog bucket.
 */
export type MediaRef = string;

export interface Speech {
  /** What the adult reads aloud, and what a voice says unless `respelled` is set. */
  text: string;
  /** A spelling that leads the phone's voice to the right sounds, such as "bê". */
  respelled?: string;
  clip: MediaRef;
  /** Set on publishing when the clip is a human recording. */
  recorded?: true;
}

/** What a card or tile shows. Text is drawn exactly as written, letter case included. */
export interface Face {
  text?: string;
  cursive?: true;
  picture?: MediaRef;
  /** That many dots, for a child who cannot read numerals. */
  dots?: number;
  /** Said as the card lights up and when it is tapped. Absent where it would give the answer away. */
  speech?: Speech;
}

export type SpellingMistakeKind =
  | 'multipleSpellings'
  | 'speechBased'
  | 'omission'
  | 'addition'
  | 'inversion'
  | 'voicing'
  | 'similarLetters'
  | 'segmentation'
  | 'amAo'
  | 'overcorrection'
  | 'accent'
  | 'other';

export type MistakeKind =
  | SpellingMistakeKind
  | 'meaningNotSound'
  | 'wrongPosition'
  | 'partialSound'
  | 'unchangedWord'
  | 'countedMore'
  | 'countedFewer'
  | 'notWriting'
  | 'otherLetterValue'
  | 'vowelSwap'
  | 'readStartOnly'
  | 'readEndOnly'
  | 'matchedOneWord'
  | 'wrongDetail'
  | 'detailForWhole'
  | 'notInText';

export interface Mistake {
  kind: MistakeKind;
  /** The graphemes involved, in capitals: what was right, then what the child took. */
  letters?: [expected: string, taken: string];
}

export interface Option extends Face {
  /**
   * What is stored and judged, and what an adult reads in the report ("bola", "B", "3").
   * Unique among a choice's options; tiles of equal value are interchangeable.
   */
  value: string;
  /** What taking this wrong option suggests. */
  suggests?: Mistake;
}

/** What the child looks at to answer. */
export interface Stimulus {
  pictures?: MediaRef[];
  /** A letter, word, sentence or passage. */
  text?: string;
  cursive?: true;
}

export interface Asking {
  /** Spoken in order, so that instruction and word clips are shared. Never shown to the child. */
  prompt: Speech[];
  stimulus?: Stimulus;
}

/** Pick `key.length` options, in any order. */
export interface ChoiceQuestion extends Asking {
  kind: 'choice';
  options: Option[];
  /** The options have an order of their own (counts, a word's syllables) and are not shuffled. */
  keepOrder?: true;
  key: string[];
}

/** Put tiles in order. */
export interface TilesQuestion extends Asking {
  kind: 'tiles';
  options: Option[];
  /** Fixed text and gaps (null), one gap per key entry. Without it the row is open and hides the answer's length. */
  frame?: (string | null)[];
  key: string[];
}

/** The child reads aloud or writes on paper, and the adult gives a yes-or-no verdict. */
export interface AdultQuestion extends Asking {
  kind: 'adultScored';
  /** Consecutive items with one task judge the same piece of writing, so its prompt plays once. */
  task?: string;
  /** The question put to the adult, shown and spoken. It never says a word whose reading is tested. */
  criterion: Speech;
  /** The right reading, offered after the child has tried. */
  model?: Speech;
  examples?: { passes: string; fails: string };
}

export type Question = ChoiceQuestion | TilesQuestion | AdultQuestion;

/** Option values as picked or placed, an adult's verdict, or "não sei". */
export type Answer = { values: string[] } | { verdict: boolean } | { unsure: true };

export type Form = 'A' | 'B';

export interface QuizItem {
  id: string;
  areaKey: AreaKey;
  schoolYears: SchoolYear[];
  /** Null for an unscored practice item. */
  form: Form | null;
  /** 1 to 8 within the area and form, easy first; 0 for a practice item. */
  slot: number;
  difficulty: Level;
  subskill: Subskill;
  curriculumCodes: string[];
  /** What was asked, in a line for the adult's report: "Escrever VACA (ditado)". */
  summary: string;
  /** A retired item is left out of new assessments and kept for old ones. */
  retired: boolean;
  question: Question;
}
