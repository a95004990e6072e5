import { letterPair } from '@/domain/planReason';
import type { AuthoredActivity, Round } from '@/types/activity.types';

const LEAST_ROUNDS = 2;
const isGrapheme = (text: string) => /^(\p{L}|[cln]h|rr|ss|[gq]u)$/iu.test(text);

function pairsIn(round: Round): string[] {
  if (round.kind === 'trace') return [];
  const { key, options } = round;
  const pairs = options
    .filter(({ value }) => !key.includes(value))
    .map(({ value, suggests }) => suggests?.letters ?? [key.join(), value])
    .filter((letters) => letters.every(isGrapheme));
  return [...new Set(pairs.map(letterPair))];
}

/** The letters that an activity sets against each other in more than one round. */
export function letterPairsOf({ content }: AuthoredActivity): string[] {
  const pairs = content.rounds.flatMap(pairsIn);
  return [...new Set(pairs)].filter((pair) => pairs.filter((each) => each === pair).length >= LEAST_ROUNDS);
}
