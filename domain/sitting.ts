import { areasFor, ITEMS_PER_AREA } from '@shared/rules/levels';
import type { SchoolYear } from '@shared/vocabulary';

import type { AdultQuestion, Form, Question, QuizItem } from '@/types/question.types';
import type { Assessment } from '@/types/records.types';

export type Interaction = 'pickOne' | 'pickMany' | 'fillGaps' | 'buildRow' | 'adult';

export function interactionOf(question: Question): Interaction {
  if (question.kind === 'adultScored') return 'adult';
  if (question.kind === 'choice') return question.key.length > 1 ? 'pickMany' : 'pickOne';
  return question.frame ? 'fillGaps' : 'buildRow';
}

/** Form A first; after that, two reports in a row never come from the same form. Takes the oldest first. */
export function nextForm(assessments: Pick<Assessment, 'form' | 'status'>[]): Form {
  const completed = assessments.filter(({ status }) => status === 'completed');
  return completed.at(-1)?.form === 'A' ? 'B' : 'A';
}

export type AdultItem = QuizItem & { question: AdultQuestion };

export const isAdultScored = (item: QuizItem): item is AdultItem => item.question.kind === 'adultScored';

/**
 * A new assessment's scored items: area by area, easy first, with all that the adult scores at the end.
 * Null when the catalog does not hold a whole form, since a level from fewer items would be wrong.
 */
export function drawForm(catalog: QuizItem[], year: SchoolYear, form: Form): QuizItem[] | null {
  const usable = catalog.filter(
    (item) => item.form === form && !item.retired && item.schoolYears.includes(year),
  );
  const quizzes = areasFor(year).map((area) =>
    usable.filter((item) => item.areaKey === area).sort((a, b) => a.slot - b.slot),
  );
  if (quizzes.some((quiz) => quiz.length !== ITEMS_PER_AREA)) return null;
  const items = quizzes.flat();
  return [...items.filter((item) => !isAdultScored(item)), ...items.filter(isAdultScored)];
}

/** The practice item that goes before `items[index]`, when that is the first to use its interaction. */
function practiceBefore(
  items: QuizItem[],
  index: number,
  catalog: QuizItem[],
  year: SchoolYear,
): QuizItem | undefined {
  const interactions = items.map((item) => interactionOf(item.question));
  const interaction = interactions[index];
  if (!interaction || interactions.indexOf(interaction) !== index) return undefined;
  return catalog.find(
    (item) =>
      item.form === null &&
      !item.retired &&
      item.schoolYears.includes(year) &&
      interactionOf(item.question) === interaction,
  );
}

/** All that one assessment puts before the child. */
export interface Sitting {
  items: QuizItem[];
  /** By the index of the item that each goes before. */
  practice: (QuizItem | undefined)[];
}

/** Null when this copy of the catalog lacks one of the assessment's items. */
export function sittingOf(catalog: QuizItem[], year: SchoolYear, itemIds: string[]): Sitting | null {
  const byId = new Map(catalog.map((item) => [item.id, item]));
  const items = itemIds.flatMap((id) => byId.get(id) ?? []);
  if (items.length === 0 || items.length < itemIds.length) return null;
  return { items, practice: items.map((_, index) => practiceBefore(items, index, catalog, year)) };
}

export const needsPaper = (year: SchoolYear) => areasFor(year).includes('writing');
