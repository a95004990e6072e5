import { nextItem } from './nextItem';

const day = (n) => new Date(Date.UTC(2027, 1, n)).toISOString();
const LEVELS = { spelling: 1, decoding: 2, letters: 3, writing: 4 };
const results = Object.entries(LEVELS).map(([areaKey, level]) => ({ areaKey, level }));
const assessed = (on) => ({ id: day(on), status: 'completed', completedAt: day(on), results });
const open = Object.keys(LEVELS).map((areaKey) => ({ id: areaKey, areaKey, status: 'recommended' }));
const done = (areaKey, on, score = 60) => ({
  id: day(on),
  areaKey,
  status: 'done',
  score,
  completedAt: day(on),
});

test('areas take turns in the order of the plan: three activities if weak, one if strong', () => {
  const planItems = [];
  for (let on = 2; on <= 10; on += 1) {
    planItems.push(done(nextItem(open, { assessments: [assessed(1)], planItems }).areaKey, on));
  }
  expect(planItems.map(({ areaKey }) => areaKey).join(' ')).toBe(
    'spelling spelling spelling decoding decoding decoding letters writing spelling',
  );
});

test('a reassessment starts again from the top', () => {
  const planItems = [2, 3, 4].map((on) => done('spelling', on));
  expect(nextItem(open, { assessments: [assessed(1), assessed(61)], planItems })).toBe(open[0]);
});

test('an area with nothing open gives up its turn', () => {
  expect(nextItem(open.slice(1), { assessments: [assessed(1)], planItems: [done('spelling', 2)] })).toBe(
    open[1],
  );
});

test('an item in progress comes before any turn', () => {
  const started = { id: 'started', areaKey: 'writing', status: 'inProgress' };
  expect(nextItem([...open, started], { assessments: [assessed(1)], planItems: [] })).toBe(started);
});
