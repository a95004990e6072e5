import { areasFor, levelFor, orderByNeed, scoreAreas } from './levels';

test.each([
  [0, 1],
  [34.99, 1],
  [35, 2],
  [59.99, 2],
  [60, 3],
  [84.99, 3],
  [85, 4],
  [100, 4],
])('%d%% is level %d', (percent, level) => {
  expect(levelFor(percent)).toBe(level);
});

test('areas are scored unrounded, in prerequisite order, and only where there are answers', () => {
  const answers = (areaKey, right) => Array.from({ length: 8 }, (_, i) => ({ areaKey, correct: i < right }));
  expect(scoreAreas([...answers('decoding', 5), ...answers('letters', 0)])).toEqual([
    { areaKey: 'letters', percentCorrect: 0, level: 1 },
    { areaKey: 'decoding', percentCorrect: 62.5, level: 3 },
  ]);
});

test('only pre-school leaves writing out', () => {
  expect(areasFor('pre')).toEqual(['phonological', 'letters', 'decoding', 'spelling', 'comprehension']);
  expect(areasFor('y1')).toHaveLength(6);
});

test('need goes by level, then percentage, then prerequisite order', () => {
  const ordered = orderByNeed([
    { areaKey: 'phonological', level: 2, percentCorrect: 0 },
    { areaKey: 'spelling', level: 1, percentCorrect: 25 },
    { areaKey: 'letters', level: 1, percentCorrect: 25 },
    { areaKey: 'writing', level: 1, percentCorrect: 12.5 },
  ]);
  expect(ordered.map((area) => area.areaKey)).toEqual(['writing', 'letters', 'spelling', 'phonological']);
});
