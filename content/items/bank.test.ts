import { statSync } from 'node:fs';

import { SCHOOL_YEARS, SUBSKILLS } from '@shared/vocabulary';

import { judge } from '@/domain/judge';
import { mediaRefsIn } from '@/domain/mediaRefs';
import { drawForm, interactionOf, isAdultScored, sittingOf } from '@/domain/sitting';
import { codes } from '@/locales/pt-BR/skills/codes';
import { cells } from '@/scripts/validity/odds';

import { flawsIn, wordsHeard } from '../checks/flaws';
import { gistOf } from '../checks/repeats';
import { misspelledIn } from '../checks/spelling';
import { wordsIn } from '../checks/texts';
import { FORMS, quizItems } from '.';

const scored = quizItems.filter(({ form }) => form);
const choices = scored.filter(({ question }) => question.kind === 'choice');
const failing = (items, holds) => items.filter((item) => !holds(item)).map(({ id }) => id);

describe('the bank', () => {
  test('has 368 scored items, each with an id of its own', () => {
    expect(new Set(scored.map(({ id }) => id)).size).toBe(368);
  });

  test('is free of the flaws that void a question, and spelled right', async () => {
    expect(
      quizItems.flatMap(({ id, question }) => flawsIn(question).map((flaw) => `${id}: ${flaw}`)),
    ).toEqual([]);
    expect(await misspelledIn(quizItems)).toEqual([]);
  });

  test('files each item under a sub-skill of its area and codes that the app can explain', () => {
    const isFiled = ({ areaKey, subskill, curriculumCodes }) =>
      SUBSKILLS[areaKey].includes(subskill) &&
      curriculumCodes.length > 0 &&
      curriculumCodes.every((code) => code in codes);
    expect(failing(quizItems, isFiled)).toEqual([]);
  });

  test('accepts exactly one set of cards for each choice', () => {
    const subsets = (values) =>
      values.reduce((sets, value) => [...sets, ...sets.map((set) => [...set, value])], [[]]);
    const accepted = ({ question }) =>
      subsets(question.options.map(({ value }) => value)).filter((values) => judge(question, { values }));
    expect(failing(choices, (item) => accepted(item).length === 1)).toEqual([]);
  });

  test('records what each wrong card suggests, and nothing for a right one', () => {
    const isRead = ({ question: { options, key } }) =>
      options.every(({ value, suggests }) => key.includes(value) === !suggests);
    expect(failing(choices, isRead)).toEqual([]);
  });

  test('never says a word or passage whose reading is tested', () => {
    const readAlone = scored.filter(
      ({ areaKey, subskill, question }) =>
        ['decoding', 'comprehension'].includes(areaKey) &&
        subskill !== 'listening' &&
        question.stimulus?.text,
    );
    function staysSilent({ question }) {
      const heard = [...wordsHeard(question), ...wordsIn(question.criterion?.text ?? '')];
      return !` ${heard.join(' ')} `.includes(` ${wordsIn(question.stimulus.text).join(' ')} `);
    }
    expect(readAlone.length).toBeGreaterThan(60);
    expect(failing(readAlone, staysSilent)).toEqual([]);
  });

  test('shows no print in a task about sounds', () => {
    const sounds = scored.filter(({ areaKey }) => areaKey === 'phonological');
    const hasPrint = ({ stimulus, options }) => [stimulus, ...options].some((face) => face?.text);
    expect(failing(sounds, ({ question }) => !hasPrint(question))).toEqual([]);
  });
});

test.each(cells)('$name covers two to four sub-skills, with two items or more each', ({ items }) => {
  const subskills = items.map(({ subskill }) => subskill);
  expect([2, 3, 4]).toContain(new Set(subskills).size);
  expect(subskills.filter((each) => subskills.indexOf(each) === subskills.lastIndexOf(each))).toEqual([]);
});

describe.each(SCHOOL_YEARS)('in %s', (year) => {
  const forms = FORMS.map((form) => drawForm(quizItems, year, form));

  test('the forms match slot by slot, and share no question', () => {
    const shapeOf = ({ subskill, curriculumCodes, question }) => [
      subskill,
      curriculumCodes,
      interactionOf(question),
      question.kind === 'choice' && question.options.length,
    ];
    expect(forms[1].map(shapeOf)).toEqual(forms[0].map(shapeOf));
    const inFormA = forms[0].map(({ question }) => gistOf(question));
    // A child has one name to write.
    const isNew = ({ question, summary }) => !inFormA.includes(gistOf(question)) || /nome/.test(summary);
    expect(failing(forms[1], isNew)).toEqual([]);
  });

  test.each(forms.map((items) => ({ items })))(
    "the adult's part comes last, with at most 14 verdicts",
    ({ items }) => {
      const verdicts = items.filter(isAdultScored);
      expect(verdicts.length).toBeLessThanOrEqual(14);
      expect(items.slice(items.length - verdicts.length)).toEqual(verdicts);
    },
  );

  test('each interaction has one practice item', () => {
    const { items, practice } = sittingOf(
      quizItems,
      year,
      forms[0].map(({ id }) => id),
    );
    const used = new Set(items.map(({ question }) => interactionOf(question)));
    used.delete('adult');
    expect(practice.filter(Boolean).map(({ question }) => interactionOf(question))).toEqual([...used]);
  });

  test('both forms download in 3 MB or less', () => {
    const items = quizItems.filter(({ schoolYears }) => schoolYears.includes(year));
    const files = mediaRefsIn(items).reduce((sum, ref) => sum + statSync(`content/media/${ref}`).size, 0);
    expect(files + Buffer.byteLength(JSON.stringify(items))).toBeLessThanOrEqual(3_000_000);
  });
});
