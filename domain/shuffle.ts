import type { ChoiceQuestion, Option, TilesQuestion } from '@/types/question.types';

/** Numbers in [0, 1) that are the same for the same seed on every device: FNV-1a into mulberry32. */
export function seededRandom(seed: string): () => number {
  let state = 0x811c9dc5;
  for (let i = 0; i < seed.length; i++) state = Math.imul(state ^ seed.charCodeAt(i), 0x01000193);
  return () => {
    state = (state + 0x6d2b79f5) | 0;
    let mixed = Math.imul(state ^ (state >>> 15), state | 1);
    mixed ^= mixed + Math.imul(mixed ^ (mixed >>> 7), mixed | 61);
    return ((mixed ^ (mixed >>> 14)) >>> 0) / 2 ** 32;
  };
}

export function shuffled<T>(list: readonly T[], random: () => number): T[] {
  return list
    .map((entry) => ({ entry, rank: random() }))
    .sort((a, b) => a.rank - b.rank)
    .map(({ entry }) => entry);
}

const MAX_REDEALS = 20;

/** Tiles that lie in the answer's order would show the dictated word. */
function showsAnswer(tiles: Option[], key: string[]): boolean {
  return (
    key.length > 1 && tiles.some((_, start) => key.every((value, i) => tiles[start + i]?.value === value))
  );
}

/** The options in the order in which they are shown. The same seed gives the same order. */
export function arrangeOptions(question: ChoiceQuestion | TilesQuestion, seed: string): Option[] {
  if (question.kind === 'choice' && question.keepOrder) return question.options;
  const random = seededRandom(seed);
  let options = shuffled(question.options, random);
  if (question.kind === 'choice') return options;
  for (let deal = 0; deal < MAX_REDEALS && showsAnswer(options, question.key); deal++) {
    options = shuffled(question.options, random);
  }
  return options;
}

/** Each item of each assessment gets an order of its own, which survives resuming. */
export const itemSeed = (assessmentId: string, itemId: string) => `${assessmentId}:${itemId}`;
