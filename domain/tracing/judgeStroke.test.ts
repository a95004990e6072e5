import fc from 'fast-check';

import { judgeStroke, pointsAlong } from './judgeStroke';
import { LETTER_STROKES } from './letterStrokes';

const strokes = [...new Set(Object.values(LETTER_STROKES).flat())];
const lines = strokes.filter((stroke) => pointsAlong(stroke).length > 2);
const seeded = { seed: 7, numRuns: 400 };

test('every print letter has strokes', () => {
  expect(Object.keys(LETTER_STROKES).join('')).toBe('ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuvwxyz');
});

test('a shaky hand a little off the line passes', () => {
  const offset = fc.integer({ min: -6, max: 6 });
  fc.assert(
    fc.property(fc.constantFrom(...strokes), offset, offset, (stroke, dx, dy) => {
      const trail = pointsAlong(stroke).map(({ x, y }, i) => ({
        x: x + dx + 3 * Math.sin(i),
        y: y + dy + 3 * Math.cos(i),
      }));
      expect(judgeStroke(trail, stroke)).toBe('done');
    }),
    seeded,
  );
});

test('a stroke drawn backwards, or rubbed to and fro, fails', () => {
  for (const stroke of lines) {
    const forth = pointsAlong(stroke);
    const back = [...forth].reverse();
    expect([stroke, judgeStroke(back, stroke), judgeStroke([...forth, ...back, ...forth], stroke)]).toEqual([
      stroke,
      'astray',
      'astray',
    ]);
  }
});

test('a scribble fails, even from the right start to the right end', () => {
  const point = fc.noBias(fc.record({ x: fc.nat(100), y: fc.nat(140) }));
  fc.assert(
    fc.property(
      fc.constantFrom(...strokes),
      fc.array(point, { minLength: 8, maxLength: 30 }),
      (stroke, scribble) => {
        const guide = pointsAlong(stroke);
        expect(judgeStroke([guide[0], ...scribble, guide.at(-1)], stroke)).toBe('astray');
      },
    ),
    seeded,
  );
});

test('half a stroke may be continued', () => {
  for (const stroke of lines) {
    const guide = pointsAlong(stroke);
    expect([stroke, judgeStroke(guide.slice(0, guide.length / 2), stroke)]).toEqual([stroke, 'unfinished']);
  }
});

test('a fast line seen as two points, and a tapped dot, pass', () => {
  expect(
    judgeStroke(
      [
        { x: 48, y: 52 },
        { x: 53, y: 104 },
      ],
      LETTER_STROKES.i[0],
    ),
  ).toBe('done');
  expect(judgeStroke([{ x: 54, y: 24 }], LETTER_STROKES.i[1])).toBe('done');
});
