import { SCHOOL_YEARS } from '@shared/vocabulary';

import { quizItems } from '../items';
import { books } from './books';
import { text } from './reading';
import { fact, inference, quoting } from './readingQuestions';
import { songs } from './songs';
import { texts } from './texts';

const pieces = [...books, ...songs, ...texts];
const idsOf = (activities) => activities.map(({ id }) => id);
const passagesOf = (content) =>
  content.pages ?? content.paragraphs ?? content.lines.flatMap(({ syllables }) => syllables);

describe('books, songs and texts', () => {
  test('a child who cannot read can do each one of level 1 or pre-school by listening', () => {
    const needsReading = ({ content }) =>
      content.paragraphs?.some(({ narration }) => !narration) ||
      content.rounds.some(
        ({ options, stimulus, prompt }) =>
          options.some(({ speech }) => !speech) ||
          (stimulus && stimulus.text.toLowerCase() !== prompt[0].text.toLowerCase()),
      );
    const first = pieces.filter(({ minLevel, schoolYears }) => minLevel === 1 || schoolYears.includes('pre'));
    expect(idsOf(first.filter(needsReading))).toEqual([]);
  });

  test('print is in capitals up to the 1st year, and only there', () => {
    const inCapitals = ({ content }) =>
      [
        ...passagesOf(content),
        ...content.rounds.flatMap(({ options, stimulus = {} }) => [...options, stimulus]),
      ].every((shown) => !/\p{Ll}/u.test(shown.text ?? ''));
    expect(idsOf(pieces.filter(inCapitals))).toEqual(
      idsOf(pieces.filter(({ schoolYears }) => schoolYears.includes('y1') || schoolYears.includes('pre'))),
    );
  });

  test.each(SCHOOL_YEARS)("level 1 of %s trains each sub-skill of that year's diagnostic", (year) => {
    const tested = quizItems.filter(
      ({ areaKey, schoolYears, form }) => form && areaKey === 'comprehension' && schoolYears.includes(year),
    );
    const trained = pieces.filter(
      ({ minLevel, schoolYears }) => minLevel === 1 && schoolYears.includes(year),
    );
    expect(trained.flatMap(({ subskills }) => subskills)).toEqual(
      expect.arrayContaining(tested.map(({ subskill }) => subskill)),
    );
  });

  test('taking the longest or the shortest phrase is right in under a third of the questions', () => {
    const rounds = pieces
      .flatMap(({ content }) => content.rounds)
      .filter(({ kind, options }) => kind === 'choice' && options[0].text);
    for (const extreme of [Math.max, Math.min]) {
      const chances = rounds.map(({ options, key }) => {
        const lengths = options.map(({ value }) => value.length);
        const taken = lengths.filter((length) => length === extreme(...lengths));
        return taken.includes(key[0].length) ? 1 / taken.length : 0;
      });
      expect(chances.reduce((sum, chance) => sum + chance) / rounds.length).toBeLessThan(1 / 3);
    }
  });
});

describe('writing one', () => {
  const note = (audience, ...questions) =>
    text({
      id: 'note',
      title: 'Bilhete',
      years: ['y2'],
      levels: [1, 2],
      audience,
      codes: 'EF15LP03',
      afterwards: '',
      genre: 'Bilhete',
      pictures: 'memo',
      paragraphs: ['Fui à feira.', 'Volto cedo.'],
      questions,
    });
  const when = fact('Quando?', 'Cedo | Tarde', 'Veja o fim.', 2);
  const said = (speeches) => speeches.map((speech) => speech.text);

  test('a listener hears the quote, and the evidence after the hint; a reader hears neither', () => {
    const [heard, read] = ['listeners', 'readers'].map(
      (audience) => note(audience, quoting('Volto cedo', when)).content.rounds[0],
    );
    expect(said([...heard.prompt, ...heard.hint])).toEqual([
      'Volto cedo',
      'Quando?',
      'Veja o fim.',
      'Volto cedo.',
    ]);
    expect(said([...read.prompt, ...read.hint])).toEqual(['Leia e responda.', 'Quando?', 'Veja o fim.']);
  });

  test('it trains the sub-skills that it asks about twice', () => {
    expect(note('readers', when, when, inference('Por quê?', 'Comprar | Nadar', 'Pense.')).subskills).toEqual(
      ['fact'],
    );
  });

  test('a quote or a passage that the text lacks is refused', () => {
    expect(() => note('readers', quoting('Volto tarde', when))).toThrow('"Volto tarde" is not in note');
    expect(() => note('readers', { ...when, evidence: [3] })).toThrow('past the end of note');
  });
});
