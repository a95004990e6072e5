// Turning one spoken word into another. Each group ends in the word that comes out.
import {
  loosely,
  rimeOf,
  firstSound,
  soundsOf,
  syllablesOf,
  syllableSounds,
} from '@/content/lexicon/compare';
import { saySyllablesOf } from '@/content/lexicon/speech';
import type { Built } from '@/content/questions/built';
import { ensure } from '@/content/questions/options';
import { removePart, swapFirstSound, swapFirstSyllable, swapFirstVowel } from '@/content/questions/soundPlay';
import type { ChoiceQuestion } from '@/types/question.types';

import { heard, showing } from './cards';
import { decoys } from './decoys';
import { perGroup, tap, type Telling, told } from './telling';

const ON_PAPER = 'Ouça o desafio. Circule a figura da palavra que se forma.';

/** None of them is heard inside the words given, so none can be defended. */
const wrongFor = (answer: string, given: string) =>
  decoys(`${given} ${answer}`, {
    isWrong: (text) =>
      [answer, given].every((each) => !loosely(soundsOf(each)).includes(loosely(soundsOf(text)))),
    isTempting: (text) => firstSound(text) === firstSound(answer) || rimeOf(text) === rimeOf(answer),
  });

const cardsFor = (answer: string, given: string) => `${answer} | ${wrongFor(answer, given).join(' ')}`;

const changed = ({ question, summary }: Built<ChoiceQuestion>, telling: Omit<Telling, 'onPaper'>) =>
  told(question, { ...telling, onPaper: ON_PAPER, adultSays: `${summary}.` });

const formed = (answer: string, given: string, telling: Omit<Telling, 'onPaper'>) =>
  tap(heard([answer]), heard(wrongFor(answer, given)), { ...telling, onPaper: ON_PAPER });

const REMOVALS = {
  firstSyllable: ['o primeiro pedaço', 'Fale o primeiro pedaço só no pensamento, e o resto em voz alta.'],
  lastSyllable: ['o último pedaço', 'Fale a palavra devagar e pare antes do último pedaço.'],
  firstSound: ['só o primeiro som', 'Prepare a boca para o primeiro som, mas fale só o que vem depois.'],
  secondSound: ['só o segundo som', 'O começo tem dois sons grudados. Vá do primeiro direto para a vogal.'],
} as const;

export const takeAway = (part: keyof typeof REMOVALS, list: string) =>
  perGroup((given, [answer = '']) =>
    changed(removePart(part, given, cardsFor(answer, given)), {
      ask: [`Tire ${REMOVALS[part][0]} de:`, given, 'Que palavra fica?'],
      hint: REMOVALS[part][1],
      echo: saySyllablesOf(given),
    }),
  )(list);

export const newFirstSyllable = perGroup((given, [answer = '']) =>
  changed(swapFirstSyllable(given, cardsFor(answer, given)), {
    hint: 'Guarde o final da palavra. Fale o pedaço novo e grude o final nele.',
  }),
);

export const newVowel = perGroup((given, [answer = '']) =>
  changed(swapFirstVowel(given, cardsFor(answer, given)), {
    hint: 'Só a primeira vogal muda. O resto da palavra fica igual.',
  }),
);

/** "gato rua rato": the word, the one that lends its first sound, and the result. */
export const newFirstSound = perGroup((given, [donor = '', answer = '']) =>
  changed(swapFirstSound(given, donor, cardsFor(answer, given)), {
    hint: 'A palavra nova rima com a primeira e começa como a segunda.',
  }),
);

export const addSyllable = perGroup((given, [answer = '']) => {
  ensure(
    syllableSounds(answer).slice(1).join('') === soundsOf(given),
    `"${answer}" does not end in "${given}"`,
  );
  const pieces = [...saySyllablesOf(answer).slice(0, 1), given];
  return formed(answer, given, {
    ask: ['Junte um pedaço e uma palavra:', ...pieces, 'Que palavra fica?'],
    hint: 'Fale o pedaço e a palavra sem parar no meio.',
    echo: pieces,
    adultSays: `Juntar “${syllablesOf(answer)[0]}” com “${given}”.`,
  });
});

export const hiddenWord = perGroup((given, [answer = '']) => {
  ensure(soundsOf(given).includes(soundsOf(answer)), `"${answer}" is not heard in "${given}"`);
  return formed(answer, given, {
    ask: ['Que palavra está escondida dentro de:', given],
    hint: 'Fale bem devagar. A palavra pode estar no começo, no meio ou no fim.',
    echo: saySyllablesOf(given),
    adultSays: `Achar a palavra escondida em “${given}”.`,
  });
});

export const backToFront = perGroup((given, [answer = '']) => {
  ensure(syllablesOf(given).toReversed().join('') === answer, `"${given}" reversed is not "${answer}"`);
  return formed(answer, given, {
    ask: ['Troque de lugar os dois pedaços de:', given, 'Que palavra fica?'],
    hint: 'Repita a palavra muitas vezes, sem parar. Outra palavra vai aparecer.',
    echo: [given, given, given],
    adultSays: `Trocar de lugar os dois pedaços de “${given}”.`,
  });
});

export const joinBeginnings = perGroup((first, [second = '', answer = '']) => {
  const joined = [first, second].map((text) => syllableSounds(text)[0]).join('');
  ensure(joined === soundsOf(answer), `"${first}" and "${second}" do not make "${answer}"`);
  return formed(answer, first, {
    ask: ['Junte o primeiro pedaço de cada nome:', first, second, 'Que palavra fica?'],
    stimulus: showing(first, second),
    hint: 'Fale só o começo do primeiro nome e só o começo do segundo. Depois junte.',
    adultSays: `Juntar o primeiro pedaço de “${first}” e o de “${second}”.`,
  });
});
