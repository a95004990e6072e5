// Whole runs of the diagnostic on the real item bank, as the device records them.
import { randomUUID } from 'node:crypto';

import { scoreAreas } from '@shared/rules/levels';

import { quizItems } from '@/content/items';
import { judge } from '@/domain/judge';
import { buildReport } from '@/domain/report/buildReport';
import { seededRandom, shuffled } from '@/domain/shuffle';
import { drawForm } from '@/domain/sitting';

// A "child" is a function from an item to what is done with it.
export const right = ({ question }) => ({
  answer: question.kind === 'adultScored' ? { verdict: true } : { values: question.key },
});

export const unsure = () => ({ answer: { unsure: true } });

/** Puts one wrong option in the place of a right one: the one that it was made to replace, if any. */
export function wrong({ id, question }, seed = '') {
  if (question.kind === 'adultScored') return { answer: { verdict: false } };
  const { key, options } = question;
  const [spare] = shuffled(
    options.filter(({ value }) => !key.includes(value)),
    seededRandom(seed + id),
  );
  if (!spare) return { answer: { values: key.toReversed() } };
  const place = key.findIndex((value) => value.toUpperCase() === spare.suggests?.letters?.[0]);
  return { answer: { values: key.with(place, spare.value) } };
}

export const rushed = (item) => ({ ...wrong(item), msTaken: 400 });

/** Gets each area's easiest items right: as many as `counts` says, or `others`. */
export const scoring =
  (counts, others = 8, miss = wrong) =>
  (item) =>
    item.slot <= (counts[item.areaKey] ?? others) ? right(item) : miss(item);

/** Is better at some areas than at others, and misses in every way. */
export const mixed = (seed) => (item) => {
  const luck = seededRandom(`${item.id}${seed}`);
  if (luck() < seededRandom(`${item.areaKey}${seed}`)()) return right(item);
  const way = luck();
  return way < 0.7 ? wrong(item, seed) : way < 0.9 ? unsure() : rushed(item);
};

export function run(schoolYear, child, { form = 'A', completedAt = '2026-03-10T15:00:00Z' } = {}) {
  const items = drawForm(quizItems, schoolYear, form);
  const responses = items.map((item) => {
    const { answer, msTaken = 4000 } = child(item);
    return { itemId: item.id, answer, msTaken, correct: judge(item.question, answer) };
  });
  return {
    id: randomUUID(),
    kind: form === 'A' ? 'initial' : 'reassessment',
    status: 'completed',
    schoolYear,
    form,
    itemIds: items.map(({ id }) => id),
    startedAt: completedAt,
    completedAt,
    responses,
    results: scoreAreas(items.map(({ areaKey }, index) => ({ areaKey, correct: responses[index].correct }))),
  };
}

export const rerun = (schoolYear, child) =>
  run(schoolYear, child, { form: 'B', completedAt: '2026-05-20T15:00:00Z' });

export const reportOf = (assessment, { nickname = 'Jurema', ...sources } = {}) =>
  buildReport({ child: { id: 'child', nickname }, role: 'parent', assessment, items: quizItems, ...sources });

/** Sends a run to the server, as the adult's device would. */
export async function saveRun(adult, child, assessment) {
  const row = {
    id: assessment.id,
    child_id: child.id,
    kind: assessment.kind,
    status: assessment.status,
    school_year: assessment.schoolYear,
    form: assessment.form,
    item_ids: assessment.itemIds,
    current_index: assessment.itemIds.length,
    started_at: assessment.startedAt,
    completed_at: assessment.completedAt,
  };
  const responses = assessment.responses.map(({ itemId, msTaken, ...given }) => ({
    ...given,
    assessment_id: row.id,
    item_id: itemId,
    ms_taken: msTaken,
  }));
  await adult.client.from('assessments').insert(row).throwOnError();
  await adult.client.from('responses').insert(responses).throwOnError();
}
