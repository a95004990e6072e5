import type { SpellingMistakeKind } from '../types/question.types';
import { align, type Step, type StepKind } from './spelling/align';
import { tidy, toGraphemes } from './spelling/graphemes';

export interface SpellingMistake {
  kind: SpellingMistakeKind;
  /** The target's letters, in capitals; empty where the child added some. */
  expected: string;
  /** What stands in their place, in capitals; empty where the child left them out. */
  written: string;
}

const LONGEST_TARGET = 200;

/** How much of a stretch of the target still shows through each kind of change. */
const LIKENESS: Record<StepKind, number> = {
  same: 1,
  accent: 1,
  segmentation: 1,
  amAo: 1,
  multipleSpellings: 1,
  speechBased: 1,
  overcorrection: 0.75,
  voicing: 0.75,
  similarLetters: 0.5,
  inversion: 0.5,
  omission: 0,
  addition: 0,
  other: 0,
};

const isUnexplained = (kind: StepKind) => kind === 'other' || kind === 'addition';

/**
 * Any two words share a few letters by chance. One habit may wear a word down a long way (BNC for
 * BONECA), but the more kinds of change it takes, the more of the word must be left standing.
 */
function likenessNeeded(steps: Step[]): number {
  const changes = steps.map(({ kind }) => kind).filter((kind) => kind !== 'same' && kind !== 'accent');
  const habits = new Set(changes);
  const unexplained = changes.filter(isUnexplained);
  if (habits.size === 1 && unexplained.length <= 1) return 0.4;
  const soundChanges = [...habits].filter((kind) => LIKENESS[kind] < 1);
  return soundChanges.length <= 1 && habits.size <= 2 ? 0.6 : 0.66;
}

function isUnrelated(steps: Step[]): boolean {
  let letters = 0;
  let alike = 0;
  let untouched = 0;
  for (const { kind, expected, written } of steps) {
    const size = Math.max(expected.length, written.length);
    letters += size;
    // A sound dropped in speech excuses a gap, but is no sign that the words are the same.
    const isGap = kind !== 'segmentation' && (expected === '' || written === '');
    alike += size * LIKENESS[kind] * (isGap ? 0.25 : 1);
    if (kind === 'same' || kind === 'accent') untouched += size;
  }
  // With enough rules any word turns into any other; letters that no rule explains give that away.
  const isFarFetched = 2 * untouched < letters && steps.some(({ kind }) => isUnexplained(kind));
  return isFarFetched || alike / letters < likenessNeeded(steps);
}

/** A word that is left out or added takes a space along, which is no second mistake. */
function isSpaceOfWholeWord(steps: Step[], index: number): boolean {
  const space = steps[index];
  if (space?.kind !== 'segmentation') return false;
  const [kind, side] = space.written
    ? (['addition', 'written'] as const)
    : (['omission', 'expected'] as const);
  return [-1, 1].some(
    (way) => steps[index + way]?.kind === kind && (steps[index + 2 * way]?.[side] ?? ' ') === ' ',
  );
}

/** Makes one mistake of a syllable left out or added, and of an ending respelled with its accent (comê, chapel). */
function joinNeighbours(steps: Step[]): Step[] {
  const joined: Step[] = [];
  for (const step of steps) {
    const last = joined.at(-1);
    const continuesRun = last?.kind === step.kind && LIKENESS[step.kind] === 0;
    const takesAccentAlong =
      last?.kind === 'accent' &&
      (step.kind === 'speechBased' || step.kind === 'overcorrection') &&
      /^[lru]?$/.test(step.expected);
    if (last && (continuesRun || takesAccentAlong)) {
      joined.splice(-1, 1, {
        ...step,
        expected: last.expected + step.expected,
        written: last.written + step.written,
      });
    } else {
      joined.push(step);
    }
  }
  return joined.filter((_, index) => !isSpaceOfWholeWord(joined, index));
}

/**
 * Reads a child's spelling of a Portuguese word or short phrase, in the classes that Brazilian
 * teachers use. Letter case, Unicode form and punctuation are ignored.
 * @returns The mistakes from left to right: none when right, and one `other` when unrelated to the target.
 */
export function classifySpelling(written: string, target: string): SpellingMistake[] {
  const whole: Step = { kind: 'other', expected: tidy(target), written: tidy(written) };
  if (whole.written === whole.expected) return [];
  if (whole.expected.length > LONGEST_TARGET) {
    throw new RangeError(`The target must be a word or a phrase of at most ${LONGEST_TARGET} characters.`);
  }
  const isWorthAligning = whole.written !== '' && whole.written.length <= 3 * whole.expected.length;
  const steps = isWorthAligning ? align(toGraphemes(whole.expected), toGraphemes(whole.written)) : [whole];
  return (isUnrelated(steps) ? [whole] : joinNeighbours(steps)).flatMap(({ kind, ...letters }) =>
    kind === 'same'
      ? []
      : { kind, expected: letters.expected.toUpperCase(), written: letters.written.toUpperCase() },
  );
}
