// No voice here says what the child must read, so only pictures with one name are used.
// Texts are passed in the letter case that the child sees.
import type { AdultQuestion, Asking, ChoiceQuestion } from '@/types/question.types';

import { noto } from '../authoring';
import { word } from '../lexicon';
import { firstSound, loosely, syllablesOf } from '../lexicon/compare';
import { sayText } from '../lexicon/speech';
import { choice, type Built } from './built';
import { letterMistake, readingMistake } from './mistakes';
import { clearPictureOf, ensure, listOf, printed, silentPicture } from './options';

const aboutPicture = (instruction: string, text: string): Asking => ({
  prompt: [sayText(instruction)],
  stimulus: { pictures: [clearPictureOf(text)] },
});

const printedChoice = (asking: Asking, text: string, others: string) =>
  choice(
    asking,
    [printed(text)],
    listOf(others).map((other) => printed(other, readingMistake(text, other))),
  );

/** The first letter is enough, on purpose: it is the first clue that a child uses. */
export function wordByInitial(text: string, others: string): Built<ChoiceQuestion> {
  for (const other of listOf(others)) {
    ensure(other.length === text.length, `"${other}" is not as long as "${text}"`);
    ensure(
      other[0] !== text[0] && loosely(firstSound(other)) !== loosely(firstSound(text)),
      `"${other}" starts like "${text}"`,
    );
  }
  return {
    format: 'wordByInitial',
    focus: text,
    summary: `Achar a palavra ${text} pela primeira letra`,
    question: choice(
      aboutPicture(
        'Fale o nome da figura e pense na primeira letra. Toque na palavra que começa com ela.',
        text,
      ),
      [printed(text)],
      listOf(others).map((other) => printed(other, letterMistake(text.charAt(0), other.charAt(0)))),
    ),
  };
}

/** A cry or greeting made of two vowels, which the clue leads to without saying it. */
export function vowelPairFromClue(
  clue: string,
  icon: string,
  text: string,
  others: string,
): Built<ChoiceQuestion> {
  const prompt = [clue, 'Toque onde isso está escrito.'].map(sayText);
  return {
    format: 'vowelPairFromClue',
    summary: `Achar onde está escrito ${text}`,
    question: printedChoice({ prompt, stimulus: { pictures: [noto(icon)] } }, text, others),
  };
}

export function pictureToSyllable(text: string, others: string): Built<ChoiceQuestion> {
  const syllable = (syllablesOf(text)[0] ?? '').toUpperCase();
  return {
    format: 'pictureToSyllable',
    focus: text,
    summary: `Ver a figura de ${text} e achar a primeira sílaba`,
    question: printedChoice(
      aboutPicture('Fale o nome da figura. Toque no primeiro pedaço desse nome.', text),
      syllable,
      others,
    ),
  };
}

export function pictureToWord(text: string, others: string): Built<ChoiceQuestion> {
  return {
    format: 'pictureToWord',
    focus: text,
    summary: `Ver a figura e achar a palavra ${text.toUpperCase()}`,
    question: printedChoice(aboutPicture('Leia as palavras. Toque no nome da figura.', text), text, others),
  };
}

export function wordToPicture(text: string, others: string): Built<ChoiceQuestion> {
  return {
    format: 'wordToPicture',
    focus: text,
    summary: `Ler ${text.toUpperCase()} e achar a figura`,
    question: choice(
      { prompt: [sayText('Leia a palavra. Toque na figura dela.')], stimulus: { text } },
      [silentPicture(text.toLowerCase())],
      listOf(others).map((other) => silentPicture(other.toLowerCase(), readingMistake(text, other))),
    ),
  };
}

const ALOUD = {
  word: {
    instruction: 'Leia esta palavra em voz alta.',
    criterion:
      'A criança leu a palavra certa, sem ajuda? Vale ler devagar e do jeito que ela fala no dia a dia.',
    summary: (text: string) => `Ler ${text.toUpperCase()} em voz alta`,
  },
  pseudoword: {
    instruction: 'Esta palavra é inventada. Leia em voz alta.',
    criterion:
      'A criança leu todos os sons, sem trocar nenhum? Vale ler devagar e do jeito que ela fala no dia a dia.',
    summary: (text: string) => `Ler a palavra inventada ${text.toUpperCase()}`,
  },
  sentence: {
    instruction: 'Leia esta frase em voz alta.',
    criterion: 'A criança leu todas as palavras certas? Vale ler devagar e vale se corrigir.',
    summary: (text: string) => `Ler sem trocar palavras: “${text}”`,
  },
  fluentSentence: {
    instruction: 'Leia esta frase em voz alta.',
    criterion: 'A criança leu a frase inteira, sem parar de pedaço em pedaço? Vale um tropeço.',
    summary: (text: string) => `Ler sem parar em cada sílaba: “${text}”`,
  },
};

export function readAloud(what: keyof typeof ALOUD, text: string): Built<AdultQuestion> {
  const { instruction, criterion, summary } = ALOUD[what];
  const isOneWord = !text.includes(' ');
  ensure(!isOneWord || word(text).isPseudoword === (what === 'pseudoword'), `"${text}" is not a ${what}`);
  return {
    format: `readAloud:${what}`,
    ...(isOneWord && { focus: text }),
    summary: summary(text),
    question: {
      kind: 'adultScored',
      prompt: [sayText(instruction)],
      stimulus: { text },
      criterion: sayText(criterion),
      model: sayText(text),
    },
  };
}
