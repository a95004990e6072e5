import { pointsAlong } from './judgeStroke';
import { LETTER_STROKES } from './letterStrokes';
import { afterLift, isRightAtFirstTry, NEW_TRACING, strokesOf } from './tracing';

const [stem] = LETTER_STROKES.I;
const along = pointsAlong(stem);
const scribble = pointsAlong('M10 10L90 40L10 70L90 100');

function trace(letters, lifts) {
  const strokes = strokesOf(letters);
  return lifts.reduce(
    (tracing, drawn) => afterLift(tracing, drawn, strokes[tracing.stroke].path),
    NEW_TRACING,
  );
}
const neatly = (letters) => strokesOf(letters).map(({ path }) => pointsAlong(path));

test('every letter traced in school order is right at the first try', () => {
  for (const letter of Object.keys(LETTER_STROKES)) {
    const { length } = LETTER_STROKES[letter];
    expect(trace(letter, neatly(letter))).toMatchObject({ stroke: length, cleanStrokes: length });
  }
});

test('a stroke out of order is a slip', () => {
  expect(trace('T', [neatly('T')[1]])).toMatchObject({ stroke: 0, slips: 1 });
});

test('after lifting halfway, a child may go on or start the stroke again', () => {
  expect(trace('I', [along.slice(0, 8), along.slice(8)])).toMatchObject({ stroke: 1, cleanStrokes: 1 });
  expect(trace('I', [along.slice(0, 12), along])).toMatchObject({ stroke: 1, cleanStrokes: 1 });
});

test('a tap dots an i, and draws nothing else', () => {
  expect(trace('i', [neatly('i')[0], [{ x: 52, y: 30 }]])).toMatchObject({ stroke: 2, cleanStrokes: 2 });
  expect(trace('I', [[along[0]], [along.at(-1)], [{ x: 5, y: 130 }]])).toEqual(NEW_TRACING);
});

test('after three scribbles the stroke is drawn for the child, and does not count', () => {
  const tracing = trace('I', [scribble, scribble, scribble]);
  expect(tracing.stroke).toBe(1);
  expect(isRightAtFirstTry(tracing)).toBe(false);
});

test('one slip spoils a letter but not a word', () => {
  expect(isRightAtFirstTry(trace('A', [scribble, ...neatly('A')]))).toBe(false);
  expect(isRightAtFirstTry(trace('AVE', [scribble, ...neatly('AVE')]))).toBe(true);
});
