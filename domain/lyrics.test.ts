import { placeInLyrics } from './lyrics';

const line = (...starts): any => ({
  syllables: starts.map((startMs) => ({ startMs, endMs: startMs + 500 })),
});
const lines = [line(1000, 1500), line(3000, 3500, 4000)];

test.each([
  [0, 0, 0],
  [1000, 0, 1],
  [1999, 0, 2],
  [2000, 1, 0],
  [3600, 1, 2],
  [9000, 1, 3],
])('at %i ms, line %i has %i syllables lit', (ms, index, sung) => {
  expect(placeInLyrics(lines, ms)).toEqual({ line: index, sung });
});
