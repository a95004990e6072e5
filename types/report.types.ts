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
  /** What a wrong choice suggests, or that the answer was too quick to suggest anything. */
  reading: string | null;
}

export interface Comparison {
  beforeTitle: string;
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
  /** What the school year aims at. */
  goal: string;
  /** That goal, and where this level stands against it. */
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
  /** How to read the levels. */
  scale: string;
  /** What "before" is, and how far it can be compared with now. */
  comparedWith: string | null;
  /** The area that most needs work first, as in the plan. */
  areas: AreaReport[];
  adviceTitle: string;
  patterns: Pattern[];
  /** False while the items are not on this device: there are levels and advice, but no answers or codes. */
  hasEvidence: boolean;
}
