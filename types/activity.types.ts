import type { ActivityType, AreaKey, Level, SchoolYear, Subskill } from '@shared/vocabulary';

import type { Asking, ChoiceQuestion, MediaRef, Speech, TilesQuestion } from './question.types';

/** Trace each letter of `letters` in turn: print letters A to Z and a to z, with no accents. */
interface TraceQuestion extends Asking {
  kind: 'trace';
  letters: string;
}

/** A step of an activity: tap (choice), drag (tiles) or trace. */
export type Round = (ChoiceQuestion | TilesQuestion | TraceQuestion) & {
  /** Said after a wrong try. */
  hint: Speech[];
  /** The round's instruction on the worksheet, where there is no sound. */
  onPaper: string;
  /** What the adult says for this round on paper, such as a dictated word. It goes on the adult's page. */
  adultSays?: string;
};

export interface BookPage {
  pictures: MediaRef[];
  text: string;
  narration: Speech;
}

export interface LyricLine {
  /** One per note. A syllable that ends a word carries its trailing space. */
  syllables: { text: string; startMs: number; endMs: number }[];
  /** The line spoken, since the tune has no singer. */
  speech: Speech;
}

/** A game is its rounds; the other types end in theirs. */
export type ActivityContent = { rounds: Round[] } & (
  | { type: 'game' }
  | { type: 'book'; pages: BookPage[] }
  | { type: 'song'; music: MediaRef; lines: LyricLine[] }
  | { type: 'text'; genre: string; pictures: MediaRef[]; paragraphs: { text: string; narration?: Speech }[] }
);

/** What the catalog lists; the content is a separate download. */
interface ActivityFacts {
  id: string;
  title: string;
  areaKey: AreaKey;
  type: ActivityType;
  schoolYears: SchoolYear[];
  minLevel: Level;
  maxLevel: Level;
  /** On one scale for all years: 1 for pre-school foundations up to 4 for 3rd-year work. */
  difficulty: Level;
  minutes: number;
  subskills: Subskill[];
  curriculumCodes: string[];
}

/** An activity as written in content/. */
export interface AuthoredActivity extends ActivityFacts {
  /** How to use the worksheet, for the adult. */
  guidance: string;
  content: ActivityContent;
}

export interface Activity extends ActivityFacts {
  /** A JSON file that holds the `ActivityContent`. */
  contentUrl: MediaRef;
  printablePdfUrl: MediaRef | null;
  /** The PDF's pages as images, since Android's WebView shows no PDFs. */
  previewUrls: MediaRef[];
  /** The letters that it has the child tell apart, as "F/V". */
  letterPairs: string[];
  retired: boolean;
}
