import type { AreaKey, Level } from '@shared/vocabulary';

// A report in its final words. The screen and the PDF only lay it out.

export interface Passage {
  title: string;
  text: string;
}

export interface ItemEvidence {
  id: string;
  outcome: 'right' | 'wrong' | 'unsure';
  asked: string;
  answered: string;
  /** Null when the child got it right or an adult judged. */
  expected: string | null;
  /** What the mistake suggests. */
  reading: string | null;
}

export interface Comparison {
  day: string;
  before: string;
  now: string;
  verdict: string;
}

export interface AreaReport {
  areaKey: AreaKey;
  name: string;
  level: Level;
  levelName: string;
  percent: string;
  score: string;
  /** What the school year aims at, and then where this level stands against that. */
  goal: string;
  meaning: string;
  comparison: Comparison | null;
  rushed: string | null;
  notes: string[];
  advice: string;
  /** One for each of the sub-skills most missed. */
  games: Passage[];
  codes: Passage[];
  subskills: Passage[];
  items: ItemEvidence[];
}

export interface Pattern {
  name: string;
  examples: string[];
  tip: string;
}

export interface Report {
  childId: string;
  nickname: string;
  subtitle: string;
  fileTitle: string;
  summary: [strength: Passage, focus: Passage, today: Passage];
  /** The summary for the phone's voice, which never gets the nickname. */
  spoken: string;
  rushed: string | null;
  stillStarting: string | null;
  /** Set when the report before was of another school year. */
  otherYear: string | null;
  /** The area that most needs work first, as in the plan. */
  areas: AreaReport[];
  adviceTitle: string;
  patterns: Pattern[];
  /** False while the items are not on this device: there are levels and advice, but no answers or codes. */
  hasEvidence: boolean;
}
