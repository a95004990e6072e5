import { shuffled } from '@/domain/shuffle';

import { main } from '../lib/run';
import { HABITS } from './guessers';
import { cells, chanceAbove, GUESSING_LIMIT, luckOn } from './odds';

const RUNS_PER_ITEM = 5000;
/** The share of a year's items that a simulated child knows. The rest are guessed. */
const SKILLS = [0.2, 0.5, 0.9];
/** How often a child misses an item that they know. */
const SLIP = 0.05;

const percent = (share: number) => Number((100 * share).toFixed(1));

main(async () => {
  const guessing: Record<string, Record<string, number>> = {};
  const calledStrong: typeof guessing = {};
  for (const { name, items } of cells) {
    const luckOf = (guesser: Parameters<typeof luckOn>[1]) =>
      items.map((item) => luckOn(item, guesser, RUNS_PER_ITEM));
    guessing[name] = Object.fromEntries(
      Object.entries(HABITS).map(([habit, guessers]) => [
        habit,
        percent(Math.max(...guessers.map((guesser) => chanceAbove(1, luckOf(guesser))))),
      ]),
    );
    const luck = luckOf(shuffled);
    calledStrong[name] = Object.fromEntries(
      SKILLS.map((skill) => {
        const chances = luck.map((guess) => skill * (1 - SLIP) + (1 - skill) * guess);
        return [`knows ${percent(skill)}%`, percent(chanceAbove(2, chances))];
      }),
    );
  }
  console.log('Runs in which a child who only guesses leaves level 1 (%)');
  console.table(guessing);
  console.log(
    'Runs in which a child of known skill is called strong, level 3 or 4 (%). The rest are called weak.',
  );
  console.table(calledStrong);

  const over = Object.entries(guessing).filter(
    ([, shares]) => Math.max(...Object.values(shares)) > percent(GUESSING_LIMIT),
  );
  if (over.length > 0) throw new Error(`Guessing pays in: ${over.map(([name]) => name).join(', ')}.`);
});
