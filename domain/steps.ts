import type { ChoiceQuestion, QuizItem, TilesQuestion } from '@/types/question.types';

import { type AdultItem, isAdultScored, type Sitting } from './sitting';

export type TapItem = QuizItem & { question: ChoiceQuestion | TilesQuestion };

/** What the screen shows. An unscored step is left behind by adding its `key` to the passed ones. */
export type Step = { key: string } & (
  | { kind: 'hello' | 'rest' | 'callAdult' | 'adultIntro' | 'review' }
  | { kind: 'example' | 'practice' | 'question'; item: TapItem }
  | { kind: 'verdict'; item: AdultItem }
);

export const restKey = (index: number) => `rest:${index}`;

const partOf = (item: QuizItem) => (isAdultScored(item) ? 'adult' : item.areaKey);

/** Where `items[index]` stands. The parts are each area's short quiz, and then the adult's. */
export function placeOf(items: QuizItem[], index: number) {
  const parts = items.map(partOf);
  const part = parts[Math.min(index, parts.length - 1)];
  const start = parts.findIndex((one) => one === part);
  return {
    inPart: { done: index - start, total: parts.filter((one) => one === part).length },
    parts: { done: new Set(parts.slice(0, start)).size, total: new Set(parts).size },
  };
}

function stepsUpTo({ items, practice }: Sitting, index: number): Step[] {
  const item = items[index];
  const callAdult: Step = { kind: 'callAdult', key: 'callAdult' };
  if (!item) return [callAdult];
  const { question } = item;
  if (question.kind === 'adultScored') {
    const intro: Step = { kind: 'adultIntro', key: 'adultIntro' };
    return [callAdult, intro, { kind: 'verdict', key: item.id, item: { ...item, question } }];
  }

  const steps: Step[] = [{ kind: 'hello', key: 'hello' }];
  if (index > 0 && placeOf(items, index).inPart.done === 0) steps.push({ kind: 'rest', key: restKey(index) });
  const trial = practice[index];
  if (trial && trial.question.kind !== 'adultScored') {
    for (const kind of ['example', 'practice'] as const) {
      steps.push({ kind, key: `${kind}:${trial.id}`, item: { ...trial, question: trial.question } });
    }
  }
  return [...steps, { kind: 'question', key: item.id, item: { ...item, question } }];
}

/** It follows from the saved answers alone, so the screen can never run ahead of the disk. */
export function stepAt(sitting: Sitting, index: number, passed: string[]): Step {
  return (
    stepsUpTo(sitting, index).find(({ key }) => !passed.includes(key)) ?? { kind: 'review', key: 'review' }
  );
}

/** The items that judge the same reading or piece of writing as this one. */
export function sameTask(items: QuizItem[], item: AdultItem): AdultItem[] {
  const { task } = item.question;
  return task ? items.filter(isAdultScored).filter(({ question }) => question.task === task) : [item];
}
