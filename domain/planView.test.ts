import { AREA_KEYS } from '@shared/vocabulary';

import { viewPlan } from './planView';

const day = (n) => new Date(Date.UTC(2027, 1, n)).toISOString();

const activity = (id, areaKey = 'spelling') => ({
  id,
  title: id,
  areaKey,
  type: 'game',
  schoolYears: ['y2'],
  minLevel: 1,
  maxLevel: 4,
  difficulty: 2,
  subskills: [],
  letterPairs: ['B/P', 'F/V'],
});

const item = (activityId, fields = {}) => ({
  id: activityId,
  activityId,
  areaKey: 'spelling',
  priority: 1,
  status: 'recommended',
  reason: { kind: 'missed', subskill: 'voicedPairs' },
  score: null,
  completedAt: null,
  ...fields,
});

const done = (activityId, on, fields = {}) =>
  item(activityId, { status: 'done', score: 90, completedAt: day(on), ...fields });

function view({ planItems = [], catalog = [], quizItems = [], today = 10, schoolYear = 'y2', ...fields }) {
  const results = [{ areaKey: 'spelling', level: 2, percentCorrect: 50 }];
  const assessment = {
    id: 'a',
    status: 'completed',
    schoolYear: 'y2',
    completedAt: day(1),
    responses: [],
    results,
    ...fields,
  };
  return viewPlan(
    { child: { schoolYear }, assessments: [assessment], planItems },
    catalog,
    quizItems,
    new Date(day(today)),
  );
}

describe('the reason on a card', () => {
  function reasonAfter(written, title = 'Ditado') {
    const words = Object.keys(written);
    const quizItems = words.map((id) => ({
      id,
      areaKey: 'spelling',
      question: { kind: 'tiles', key: [...id], options: [...id].map((text) => ({ text, value: text })) },
    }));
    const responses = words.map((itemId) => ({
      itemId,
      correct: false,
      answer: written[itemId] ? { values: [...written[itemId]] } : { unsure: true },
    }));
    return view({ planItems: [item(title)], catalog: [activity(title)], quizItems, responses }).steps[0]
      .reason;
  }

  test('names the letters swapped most, in either direction', () => {
    expect(reasonAfter({ BOLA: 'POLA', VACA: 'FACA', FOCA: 'VOCA' })).toBe('Porque trocou F e V no ditado.');
  });

  test('names the sub-skill when the activity practises other letters than those swapped', () => {
    expect(reasonAfter({ VACA: null, TATU: 'DADU' })).toMatch(/^Porque ainda é difícil diferenciar P/);
  });
});

test('an empty area says why it is empty', () => {
  const gapWith = (fields) => view(fields).areas.at(-1).gap;
  expect(gapWith({})).toEqual({ kind: 'uncovered' });
  expect(gapWith({ catalog: [activity('a')] })).toEqual({ kind: 'refilling' });
  expect(gapWith({ catalog: [activity('a')], planItems: [done('a', 2)] })).toEqual({
    kind: 'resting',
    until: new Date(day(32)),
  });

  const weak = AREA_KEYS.slice(0, 3);
  const results = [
    ...weak.map((areaKey) => ({ areaKey, level: 1, percentCorrect: 0 })),
    { areaKey: 'spelling', level: 4, percentCorrect: 100 },
  ];
  const planItems = weak.flatMap((areaKey) => [1, 2, 3, 4].map((n) => item(areaKey + n, { areaKey })));
  expect(gapWith({ catalog: [activity('a')], planItems, results })).toEqual({ kind: 'queued' });
});

test('areas follow the stored plan, and an empty one keeps its place by need', () => {
  const results = ['letters', 'decoding', 'spelling'].map((areaKey) => ({
    areaKey,
    level: 2,
    percentCorrect: 50,
  }));
  const planItems = [item('s'), item('l', { areaKey: 'letters', priority: 2 })];
  const { areas } = view({ results, planItems, catalog: [activity('s'), activity('l', 'letters')] });
  expect(areas.map(({ standing }) => standing.areaKey)).toEqual(['spelling', 'decoding', 'letters']);
});

test('a plan is outdated once a rested activity has come back', () => {
  const on = (today) => view({ catalog: [activity('a')], planItems: [done('a', 2)], today }).isOutdated;
  expect([on(31), on(32)]).toEqual([false, true]);
});

test('an item that the cached catalog lacks is noticed', () => {
  expect(view({ planItems: [item('new')] })).toMatchObject({ steps: [], lacksActivities: true });
});

test('a rise is celebrated until the next activity is done', () => {
  const three = [done('a', 2), done('b', 3), done('c', 4)];
  expect(view({ planItems: three.slice(0, 2) }).justRisen).toBeUndefined();
  expect(view({ planItems: three }).justRisen).toMatchObject({ areaKey: 'spelling', level: 3 });
  expect(view({ planItems: [...three, done('d', 5, { areaKey: 'letters' })] }).justRisen).toBeUndefined();
});

test('a reassessment is suggested at 60 days, or when the school year changes', () => {
  expect([{ today: 60 }, { today: 61 }, { schoolYear: 'y3' }].map((fields) => view(fields).reassess)).toEqual(
    [null, 'due', 'newYear'],
  );
});
