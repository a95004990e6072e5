import { AREA_KEYS } from '../vocabulary';
import { nextEligibleDate } from './eligibility';
import { levelFor } from './levels';
import { buildPlan, plannedAreas } from './plan';

const DAY = 24 * 60 * 60 * 1000;
const now = new Date('2027-06-01T12:00:00Z');
const ago = (days, ms = 0) => new Date(now.getTime() - days * DAY - ms).toISOString();

const activity = (id, fields = {}) => ({
  id,
  areaKey: 'spelling',
  type: 'game',
  schoolYears: ['y2'],
  minLevel: 1,
  maxLevel: 4,
  difficulty: 2,
  subskills: [],
  ...fields,
});

const item = (activityId, status = 'recommended', fields = {}) => ({
  id: `item-${activityId}`,
  activityId,
  areaKey: 'spelling',
  status,
  score: null,
  completedAt: null,
  reason: { kind: 'practice' },
  ...fields,
});

const threeScoring = (score) =>
  [3, 2, 1].map((days) => item(`old-${days}`, 'done', { score, completedAt: ago(days) }));

function child(percents, catalog, rest = {}) {
  const results = Object.entries(percents).map(([areaKey, percentCorrect]) => ({
    areaKey,
    percentCorrect,
    level: levelFor(percentCorrect),
  }));
  const assessments = [{ id: 'a', status: 'completed', completedAt: ago(40), results }];
  return { assessments, catalog, schoolYear: 'y2', planItems: [], missed: [], now, ...rest };
}

const planOf = (input) => buildPlan(input).map((planned) => planned.activityId);

test.each([
  [
    [0, 0, 0, 0, 0, 0],
    [2, 2, 2, 2, 2, 2],
  ],
  [
    [50, 50, 50, 25, 0, 100],
    [2, 2, 2, 3, 3, 0],
  ],
  [
    [100, 50, 100, 50, 100, 100],
    [1, 4, 1, 4, 1, 1],
  ],
  [
    [100, 100, 100, 100, 100, 100],
    [1, 1, 1, 1, 1, 1],
  ],
])('percentages %j get %j places', (percents, places) => {
  const catalog = AREA_KEYS.flatMap((areaKey) =>
    [1, 2, 3, 4, 5].map((n) => activity(areaKey + n, { areaKey })),
  );
  const plan = buildPlan(child(Object.fromEntries(AREA_KEYS.map((key, i) => [key, percents[i]])), catalog));
  expect(AREA_KEYS.map((key) => plan.filter(({ areaKey }) => areaKey === key).length)).toEqual(places);
});

describe('within an area', () => {
  const catalog = [
    activity('easy', { difficulty: 1 }),
    activity('f-or-v', { difficulty: 3, subskills: ['voicedPairs'] }),
    activity('m-or-n', { difficulty: 3, subskills: ['nasals'] }),
  ];

  test('what the child missed comes first, and is the reason given', () => {
    expect(buildPlan(child({ spelling: 50 }, catalog, { missed: ['nasals'] }))).toMatchObject([
      { activityId: 'm-or-n', reason: { kind: 'missed', subskill: 'nasals' } },
      { activityId: 'easy', reason: { kind: 'practice' } },
      { activityId: 'f-or-v', reason: { kind: 'practice' } },
    ]);
  });

  test('more mistakes break a tie', () => {
    const missed = ['voicedPairs', 'nasals', 'nasals'];
    expect(planOf(child({ spelling: 50 }, catalog, { missed }))).toEqual(['m-or-n', 'f-or-v', 'easy']);
  });

  test('level 1 starts from the foundations', () => {
    expect(planOf(child({ spelling: 0 }, catalog, { missed: ['nasals'] }))).toEqual([
      'easy',
      'm-or-n',
      'f-or-v',
    ]);
  });

  test('types are mixed where all else ties', () => {
    const alike = [
      activity('a'),
      activity('b'),
      activity('c', { type: 'song' }),
      activity('d', { type: 'song' }),
    ];
    expect(planOf(child({ spelling: 50 }, alike))).toEqual(['a', 'c', 'b', 'd']);
  });

  test('a reassessment brings in the newly missed sub-skill though old items fill the area', () => {
    const input = child({ spelling: 75 }, catalog, { planItems: [item('f-or-v')], missed: ['nasals'] });
    expect(planOf(input)).toEqual(['m-or-n']);
  });
});

test('a rise brings an activity that the old level did not have', () => {
  const catalog = [activity('left-over'), activity('unlocked', { minLevel: 3, difficulty: 4 })];
  const planItems = [...threeScoring(90), item('left-over')];
  expect(buildPlan(child({ spelling: 50 }, catalog, { planItems }))).toMatchObject([
    { id: null, activityId: 'unlocked', reason: { kind: 'levelUp' } },
  ]);
});

test('starting the activity that a rise brought replaces no other', () => {
  const old = ['a', 'b', 'c'];
  const catalog = [
    ...old.map((id) => activity(id)),
    ...['new', 'newer'].map((id) => activity(id, { minLevel: 2 })),
  ];
  const planItems = [...threeScoring(90), item('new', 'inProgress'), ...old.map((id) => item(id))];
  expect(planOf(child({ spelling: 0 }, catalog, { planItems }))).toEqual(['new', ...old]);
});

describe('after three low scores', () => {
  const catalog = [
    activity('lowest', { maxLevel: 1, difficulty: 1 }),
    activity('below', { maxLevel: 1 }),
    activity('same', { minLevel: 2 }),
    activity('begun', { minLevel: 2 }),
  ];

  test('activities from one level below replace the unstarted ones', () => {
    const planItems = [...threeScoring(30), item('same'), item('begun', 'inProgress')];
    expect(planOf(child({ spelling: 50 }, catalog, { planItems }))).toEqual(['begun', 'lowest', 'below']);
  });

  test('level 1 keeps only the lowest difficulty', () => {
    const planItems = [...threeScoring(30), item('below')];
    expect(planOf(child({ spelling: 0 }, catalog, { planItems }))).toEqual(['lowest']);
  });
});

test.each(['done', 'skipped'])('an activity %s stays away for 30 days to the millisecond', (status) => {
  const endedAt = (completedAt) =>
    child({ spelling: 50 }, [activity('only')], { planItems: [item('only', status, { completedAt })] });
  const resting = endedAt(ago(30, -1));

  expect(planOf(resting)).toEqual([]);
  expect(nextEligibleDate(plannedAreas(resting, 'y2')[0], resting)).toEqual(new Date(now.getTime() + 1));
  expect(planOf(endedAt(ago(30)))).toEqual(['only']);
});

test('an area that the catalog does not cover has no return date', () => {
  const input = child({ spelling: 50 }, [activity('other-year', { schoolYears: ['y3'] })]);
  expect(nextEligibleDate(plannedAreas(input, 'y2')[0], input)).toBeNull();
});
