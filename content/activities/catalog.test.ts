import { areasFor } from '@shared/rules/levels';
import { buildPlan, plannedAreas } from '@shared/rules/plan';
import { LEVELS, SCHOOL_YEARS, SUBSKILLS } from '@shared/vocabulary';

import { layoutQuestion } from '@/domain/layout/question';
import { stageFor } from '@/domain/layout/stage';
import { codes } from '@/locales/pt-BR/skills/codes';
import { withPlan } from '@/scripts/simulation/schoolYear';

import { flawsIn, regionalWordsIn } from '../checks/flaws';
import { gistOf, itemRepeatedBy } from '../checks/repeats';
import { misspelledIn } from '../checks/spelling';
import { wordsIn } from '../checks/texts';
import { quizItems } from '../items';
import { activities } from '.';
import { letterPairsOf } from './letterPairs';

const games = activities.filter(({ type }) => type === 'game');
const rounds = activities.flatMap((activity) =>
  activity.content.rounds.map((round, index) => ({ id: `${activity.id} #${index + 1}`, activity, round })),
);
const questions = rounds.filter(({ round }) => round.kind !== 'trace');
const cells = SCHOOL_YEARS.flatMap((year) =>
  areasFor(year).map((areaKey) => ({
    id: `${year} ${areaKey}`,
    year,
    areaKey,
    offered: activities.filter((each) => each.areaKey === areaKey && each.schoolYears.includes(year)),
  })),
);

const atLevel = (offered, level) =>
  offered.filter((each) => each.minLevel <= level && level <= each.maxLevel);
const failing = (entries, holds) => entries.filter((entry) => !holds(entry)).map(({ id }) => id);

describe('every activity', () => {
  test('has an id and a title of its own', () => {
    const isAlone = (activity) =>
      activities.filter(({ id, title }) => id === activity.id || title === activity.title).length === 1;
    expect(failing(activities, (each) => isAlone(each) && /^[a-z]+(-[a-z]+)+$/.test(each.id))).toEqual([]);
  });

  test('trains sub-skills of its area, under curriculum codes that the app can explain', () => {
    const isAmong = (list, known) => list.length > 0 && list.every((entry) => known.includes(entry));
    expect(failing(activities, (each) => isAmong(each.subskills, SUBSKILLS[each.areaKey]))).toEqual([]);
    expect(failing(activities, (each) => isAmong(each.curriculumCodes, Object.keys(codes)))).toEqual([]);
  });

  test('shares at most one question with any other, and repeats none of its own', () => {
    const owners = new Map();
    const shared = [];
    for (const { activity, round } of questions) {
      const gist = gistOf(round) + round.onPaper + round.adultSays;
      for (const owner of owners.get(gist) ?? []) shared.push([owner, activity.id]);
      owners.set(gist, [...(owners.get(gist) ?? []), activity.id]);
    }
    const pairs = shared.map(String);
    expect(shared.filter(([a, b], index) => a === b || pairs.indexOf(`${a},${b}`) < index)).toEqual([]);
  });

  test('is spelled right, in words that all of Brazil uses', async () => {
    // Wrong on purpose: the cards beside a made-up word, and sentences with a space missing.
    const isWrongOnPurpose = ({ activity, round }, { value, suggests }) =>
      suggests?.kind === 'segmentation' ||
      (activity.subskills.includes('pseudowords') && !round.key.includes(value));
    const content = [
      activities.map(({ title, guidance, content }) => [
        { text: title },
        { text: guidance },
        { ...content, rounds: [], lines: content.lines?.map(({ speech }) => speech) },
      ]),
      rounds.map((entry) => ({
        ...entry.round,
        text: entry.round.onPaper,
        options: entry.round.options?.filter((option) => !isWrongOnPurpose(entry, option)),
      })),
    ];
    // Noises, stretched sounds, digraphs and a game's made-up name.
    const noises = 'au bé có fiu piu toc fffaca aaaiii mmmaaa qu ch lh nh pega-sombra'.split(' ');
    expect((await misspelledIn(content)).filter((text) => !noises.includes(text.toLowerCase()))).toEqual([]);
    expect(regionalWordsIn(content)).toEqual([]);
  });
});

describe('every round', () => {
  test('is free of the flaws that void a question', () => {
    // Copying from a model is how writing starts.
    const isCopying = (activity, flaw) =>
      activity.areaKey === 'writing' && flaw === 'the dictated word is visible';
    const flaws = questions.flatMap(({ id, activity, round }) =>
      flawsIn(round).flatMap((flaw) => (isCopying(activity, flaw) ? [] : `${id}: ${flaw}`)),
    );
    expect(flaws).toEqual([]);
  });

  test('gives away no item of the diagnostic', () => {
    const repeats = questions.map(({ id, round }) => [id, itemRepeatedBy(round)]).filter(([, item]) => item);
    expect(repeats.map((pair) => pair.join(' repeats '))).toEqual([]);
  });

  test('has a hint that does not tell the answer', () => {
    const phrase = (text) => ` ${wordsIn(text).join(' ')} `;
    function tells({ hint: [{ text }], key, options }) {
      const named = options.filter(({ value }) => value.length > 2 && phrase(text).includes(phrase(value)));
      return named.length === 1 && named[0].value === key.join();
    }
    expect(failing(questions, ({ round }) => !tells(round))).toEqual([]);
  });

  test('fits a 360 by 640 screen, with cards of 72 and tiles of 48 or more', () => {
    const stage = stageFor({ width: 360, height: 640 });
    const fits = ({ round }) => {
      const answers = layoutQuestion(round, round.options, stage)?.answers;
      const [targets, least] = round.kind === 'choice' ? [answers?.cards, 72] : [answers?.tray, 48];
      return targets?.every(({ width, height }) => Math.min(width, height) >= least);
    };
    expect(failing(questions, fits)).toEqual([]);
  });
});

describe('the games', () => {
  test('list only the letters that they set against each other', () => {
    const pairsOf = (name) => letterPairsOf(games.find(({ id }) => id === name));
    expect(pairsOf('spelling-f-or-v')).toContain('F/V');
    expect(pairsOf('spelling-i-or-u')).toEqual(['I/U']);
  });

  test('have eight rounds or more', () => {
    expect(failing(games, ({ content }) => content.rounds.length >= 8)).toEqual([]);
  });

  test.each(SCHOOL_YEARS)('use tap, drag and trace in %s', (year) => {
    const played = games.filter(({ schoolYears }) => schoolYears.includes(year));
    const kinds = played.flatMap(({ content }) => content.rounds.map(({ kind }) => kind));
    expect(new Set(kinds)).toEqual(new Set(['choice', 'tiles', 'trace']));
  });

  test('show capitals up to the 1st year, except to teach small letters', () => {
    const shown = ({ letters, stimulus, frame, options = [] }) =>
      String([letters, stimulus?.text, frame, options.map(({ text }) => text)]);
    const forBeginners = games.filter(
      ({ schoolYears, subskills }) => schoolYears.includes('y1') && !subskills.includes('letterCase'),
    );
    expect(failing(forBeginners, ({ content }) => !/\p{Ll}/u.test(content.rounds.map(shown).join()))).toEqual(
      [],
    );
  });
});

describe('in every area and year', () => {
  test.each(LEVELS)('level %i has at least four activities', (level) => {
    expect(failing(cells, ({ offered }) => atLevel(offered, level).length >= 4)).toEqual([]);
  });

  test.each([1, 2])('level %i lasts 30 days at three activities a week', (level) => {
    expect(failing(cells, ({ offered }) => atLevel(offered, level).length >= 13)).toEqual([]);
  });

  test('level 1 fills a plan from the foundations', () => {
    const foundations = (offered) => atLevel(offered, 1).filter(({ difficulty }) => difficulty <= 2);
    expect(failing(cells, ({ offered }) => foundations(offered).length >= 4)).toEqual([]);
  });

  test('each sub-skill of the diagnostic has an activity', () => {
    const isTrained = ({ subskill, schoolYears: [year] }) =>
      activities.some((each) => each.subskills.includes(subskill) && each.schoolYears.includes(year));
    expect(failing(quizItems, isTrained)).toEqual([]);
  });

  test('a child who scores 100 climbs from level 1 to 4 in one day, and meets something new at each', () => {
    function climb({ year, areaKey }) {
      const at = (hour) => new Date(Date.UTC(2027, 2, 1, hour));
      const results = [{ areaKey, level: 1, percentCorrect: 0 }];
      const assessments = [{ id: 'first', status: 'completed', completedAt: at(0).toISOString(), results }];
      let input = { catalog: activities, schoolYear: year, assessments, planItems: [], missed: [] };
      const newAt = new Set();
      for (let hour = 1; hour <= 10; hour++) {
        input = { ...input, now: at(hour) };
        const plan = buildPlan(input);
        if (plan.length === 0) return 'had to wait';
        const [{ level }] = plannedAreas(input, year);
        const planned = activities.filter(({ id }) => plan.some(({ activityId }) => activityId === id));
        if (planned.some(({ minLevel }) => minLevel === level)) newAt.add(level);
        input = withPlan(input, plan);
        const next = input.planItems.find(({ status }) => status === 'recommended');
        Object.assign(next, { status: 'done', score: 100, completedAt: at(hour).toISOString() });
      }
      return [...newAt].join();
    }
    expect(failing(cells, (cell) => climb(cell) === '1,2,3,4')).toEqual([]);
  });
});
