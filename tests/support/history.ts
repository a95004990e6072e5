import { randomUUID } from 'node:crypto';

import { AREA_KEYS } from '@shared/vocabulary';

export const daysAgo = (days) => new Date(Date.now() - days * 24 * 60 * 60 * 1000).toISOString();

/** A wrong answer swaps one entry of the key, for a confusable letter where the item offers one. */
function answerTo({ kind, options, answer: { key } }, correct) {
  if (kind === 'adultScored') return { verdict: correct };
  if (correct) return { values: key };
  const spare = options.options.map((option) => option.value).filter((value) => !key.includes(value));
  if (spare.length === 0) return { values: key.toReversed() };
  const swaps = key.flatMap((right, index) => spare.map((taken) => ({ index, taken, pair: right + taken })));
  const swap = swaps.find(({ pair }) => /^(fv|vf|pb|bp|td|dt)$/i.test(pair)) ?? swaps[0];
  return { values: key.with(swap.index, swap.taken) };
}

/**
 * Writes a completed assessment of the published items, as the adult's device would.
 * `right` gives each area's right answers out of 8 (`others` for the rest), the hardest slots being the wrong ones.
 * Items of a sub-skill in `missed` are wrong as well. The last `holdBack` responses are returned unsent.
 */
export async function seedAssessment(
  adult,
  child,
  { right = {}, others = 8, missed = [], form = 'A', completedAt = daysAgo(1), holdBack = 0 } = {},
) {
  const { data } = await adult.client
    .from('quiz_items')
    .select()
    .match({ form, retired: false })
    .throwOnError();
  const place = (item) =>
    (item.kind === 'adultScored' ? 100 : 0) + 10 * AREA_KEYS.indexOf(item.area_key) + item.slot;
  const items = data
    .filter((item) => item.school_years.includes(child.school_year))
    .sort((a, b) => place(a) - place(b));

  const assessment = {
    id: randomUUID(),
    child_id: child.id,
    kind: form === 'A' ? 'initial' : 'reassessment',
    status: 'completed',
    school_year: child.school_year,
    form,
    item_ids: items.map((item) => item.id),
    current_index: items.length,
    started_at: new Date(Date.parse(completedAt) - 30 * 60 * 1000).toISOString(),
    completed_at: completedAt,
  };
  const responses = items.map((item) => {
    const correct = item.slot <= (right[item.area_key] ?? others) && !missed.includes(item.subskill);
    return {
      assessment_id: assessment.id,
      item_id: item.id,
      answer: answerTo(item, correct),
      correct,
      ms_taken: 4000,
    };
  });
  const unsent = responses.splice(responses.length - holdBack);
  await adult.client.from('assessments').insert(assessment).throwOnError();
  await adult.client.from('responses').insert(responses).throwOnError();
  return { ...assessment, responses, unsent };
}

/** Calls the real function, which also writes `area_results`. Returns the open `plan_items` rows. */
export async function generatePlan(adult, child) {
  const { data, error } = await adult.client.functions.invoke('generate-plan', {
    body: { childId: child.id },
  });
  if (error) throw new Error(`generate-plan: ${(await error.context.text?.()) ?? error.message}`);
  return data.items;
}

export async function finishItem(adult, item, score, completedAt = daysAgo(0)) {
  const row = {
    ...item,
    status: 'done',
    mode: 'digital',
    score,
    completed_at: completedAt,
    updated_at: completedAt,
  };
  await adult.client.from('plan_items').upsert(row).throwOnError();
}
