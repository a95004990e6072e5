import fc from 'fast-check';

import { areaStandings, levelHistory, scoresToRise } from './workingLevel';

const day = (n) => new Date(Date.UTC(2027, 1, n)).toISOString();

const assessed = (level, on = 1, fields = {}) => ({
  id: `assessment-${on}`,
  status: 'completed',
  completedAt: day(on),
  results: [{ areaKey: 'spelling', level, percentCorrect: 50 }],
  ...fields,
});

const scored = (scores, from = 2, fields = {}) =>
  scores.map((score, i) => ({
    id: `item-${from + i}`,
    activityId: `activity-${from + i}`,
    areaKey: 'spelling',
    status: 'done',
    score,
    completedAt: day(from + i),
    ...fields,
  }));

const standingOf = (assessments, planItems) => areaStandings({ assessments, planItems })[0];

test.each([
  [2, [85, 90, 80], { level: 3, recentScores: [] }],
  [2, [80, 80, 80], { level: 3 }],
  [2, [80, 80, 79], { level: 2, needsEasier: false }],
  [2, [100, 100], { level: 2, recentScores: [100, 100] }],
  [2, [0, 90, 90, 90], { level: 3 }],
  [2, [100, 100, 100, 100, 100], { level: 3, recentScores: [100, 100] }],
  [1, Array(12).fill(100), { level: 4 }],
  [2, [40, 40, 40], { level: 2, needsEasier: false }],
  [2, [40, 40, 39], { level: 2, needsEasier: true }],
  [2, [0, 0], { needsEasier: false }],
  [2, [30, 30, 30, 60], { level: 2, needsEasier: false }],
  [4, [100, 100, 100, 0, 0], { level: 4, needsEasier: true }],
])('from level %d, scores %j give %j', (level, scores, expected) => {
  expect(standingOf([assessed(level)], scored(scores))).toMatchObject(expected);
});

test('skipped items and other areas do not count', () => {
  const others = [...scored([100], 8, { areaKey: 'letters' }), ...scored([100], 9, { status: 'skipped' })];
  expect(standingOf([assessed(2)], [...scored([100, 100]), ...others]).level).toBe(2);
});

test('a reassessment replaces the level and the count, and the history keeps what came before', () => {
  const history = {
    assessments: [assessed(2), assessed(1, 61)],
    planItems: [...scored([90, 90, 90, 90, 90]), ...scored([95], 62)],
  };
  expect(areaStandings(history)).toMatchObject([{ level: 1, recentScores: [95], rises: [] }]);
  expect(levelHistory(history)).toEqual([
    { areaKey: 'spelling', level: 2, at: day(1), cause: 'assessment' },
    { areaKey: 'spelling', level: 3, at: day(4), cause: 'practice' },
    { areaKey: 'spelling', level: 1, at: day(61), cause: 'assessment' },
  ]);
});

test.each([{ status: 'abandoned' }, { status: 'inProgress', completedAt: null }, { results: [] }])(
  'a later assessment with %j changes nothing',
  (fields) => {
    expect(standingOf([assessed(2), assessed(4, 61, fields)], []).level).toBe(2);
  },
);

test('each score raises the level exactly when it ends a good three, whatever the order of the rows', () => {
  const score = fc.oneof(fc.integer({ min: 0, max: 100 }), fc.integer({ min: 75, max: 100 }));
  fc.assert(
    fc.property(
      fc.integer({ min: 1, max: 4 }),
      fc.array(score, { maxLength: 14 }),
      score,
      (start, earlier, last) => {
        const before = standingOf([assessed(start)], scored(earlier));
        const after = standingOf([assessed(start)], scored([...earlier, last]).reverse());
        const changedAt = before.rises.at(-1)?.at ?? day(1);
        const three = scored([...earlier, last])
          .filter((item) => item.completedAt > changedAt)
          .slice(-3);
        const total = three.length === 3 ? three[0].score + three[1].score + three[2].score : NaN;

        expect(after.level).toBe(total >= 240 ? Math.min(4, before.level + 1) : before.level);
        expect(after.needsEasier).toBe(total < 120);
      },
    ),
    { seed: 16, numRuns: 3000 },
  );
});

test.each([
  [[], 3],
  [[85], 2],
  [[60], 3],
  [[85, 90], 1],
  [[100, 60], 1],
  [[90, 20, 80], 2],
])('after %j, %d more scores of 80 raise the level', (scores, count) => {
  const levelAfter = (more) => standingOf([assessed(2)], scored([...scores, ...Array(more).fill(80)])).level;
  expect(scoresToRise(standingOf([assessed(2)], scored(scores)))).toBe(count);
  expect([levelAfter(count - 1), levelAfter(count)]).toEqual([2, 3]);
});
