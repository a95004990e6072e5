import type { AdultQuestion } from '@/types/question.types';

import { sayText } from '../lexicon/speech';
import type { Built } from './built';
import { listOf, pictureOf } from './options';

/** One piece of writing on paper. */
export interface WritingTask {
  name: string;
  says: string[];
  pictures?: string;
}

/** A yes-or-no question about it, with an example on each side. */
export interface Criterion {
  summary: string;
  ask: string;
  passes: string;
  fails: string;
}

export function judgeWriting(
  { name, says, pictures }: WritingTask,
  { summary, ask, passes, fails }: Criterion,
): Built<AdultQuestion> {
  return {
    format: 'judgeWriting',
    summary,
    question: {
      kind: 'adultScored',
      task: name,
      prompt: says.map(sayText),
      ...(pictures && { stimulus: { pictures: listOf(pictures).map(pictureOf) } }),
      criterion: sayText(ask),
      examples: { passes, fails },
    },
  };
}

/** Judged on alphabetic writing, not on spelling: KAZA passes. */
export function writeWord(
  text: string,
  sentence: string,
  passes: string,
  fails: string,
): Built<AdultQuestion> {
  const task = { name: text, says: [sentence, 'Escreva no papel, do seu jeito, só a palavra:', text] };
  return {
    ...judgeWriting(task, {
      summary: `Escrever ${text.toUpperCase()} no papel, com uma letra para cada som`,
      ask: `Ao escrever ${text}, a criança pôs uma letra para cada som? Vale outra letra de mesmo som.`,
      passes: `${text.toUpperCase()} ou ${passes}`,
      fails,
    }),
    focus: text,
  };
}
