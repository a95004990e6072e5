import { shuffled } from '@/domain/shuffle';

import { cells, chanceAbove, GUESSING_LIMIT, luckOn } from './odds';

test('eight plain four-option items let a guesser leave level 1 in 32% of runs', () => {
  expect(chanceAbove(1, Array(8).fill(1 / 4))).toBeCloseTo(0.3215, 4);
});

test.each(cells)('answering $name at random stays within the limit', ({ items }) => {
  expect(items).toHaveLength(8);
  const luck = items.map((item) => luckOn(item, shuffled, 1500));
  expect(chanceAbove(1, luck)).toBeLessThanOrEqual(GUESSING_LIMIT);
});
