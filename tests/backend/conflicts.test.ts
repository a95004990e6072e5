import { randomUUID } from 'node:crypto';

import { createAdult, createChild, sql } from '../support/backend';
import { daysAgo } from '../support/history';

let adult, child, activity;
beforeAll(async () => {
  adult = await createAdult();
  [activity] = await sql(`select id from activities where id like 'book-%' limit 1`);
});
beforeEach(async () => {
  child = await createChild(adult, { updated_at: daysAgo(9) });
});

const upsert = async (table, row) =>
  (await adult.client.from(table).upsert(row).select().throwOnError()).data[0];
const newAssessment = (fields = {}) => ({
  id: randomUUID(),
  child_id: child.id,
  kind: 'initial',
  status: 'inProgress',
  ...fields,
});
const newItem = () => ({ id: randomUUID(), child_id: child.id, activity_id: activity.id });
const openAssessments = () =>
  sql(`select id from assessments where child_id = $1 and status = 'inProgress'`, [child.id]);

test('the latest edit wins, in whichever order they arrive', async () => {
  await upsert('children', { ...child, nickname: 'Ontem', updated_at: daysAgo(1) });
  expect(await upsert('children', { ...child, nickname: 'Antes', updated_at: daysAgo(2) })).toMatchObject({
    nickname: 'Ontem',
  });
  expect(await upsert('children', { ...child, nickname: 'Hoje', updated_at: daysAgo(0) })).toMatchObject({
    nickname: 'Hoje',
  });
});

test('an edit from the future is kept, and does not lock the row', async () => {
  expect(await upsert('children', { ...child, nickname: 'Futuro', updated_at: daysAgo(-365) })).toMatchObject(
    { nickname: 'Futuro' },
  );
  expect(await upsert('children', { ...child, nickname: 'Agora', updated_at: daysAgo(0) })).toMatchObject({
    nickname: 'Agora',
  });
});

test('work is never dated in the future', async () => {
  const completed_at = daysAgo(-365);
  const stored = [
    await upsert('assessments', newAssessment({ status: 'completed', completed_at })),
    await upsert('plan_items', { ...newItem(), status: 'done', completed_at }),
  ];
  for (const row of stored) expect(Date.parse(row.completed_at)).toBeLessThanOrEqual(Date.now());
});

test.each([
  ['assessments', newAssessment, 'completed', 'abandoned'],
  ['plan_items', newItem, 'done', 'skipped'],
])('in %s, finished work beats a later edit and never goes back', async (table, newRow, finished, other) => {
  const row = newRow();
  await upsert(table, { ...row, status: other, updated_at: daysAgo(1) });
  for (const [status, age] of [
    [finished, 2],
    ['inProgress', 0],
    [other, 0],
  ]) {
    expect((await upsert(table, { ...row, status, updated_at: daysAgo(age) })).status).toBe(finished);
  }
});

test('of two open assessments the latest stays open, even when the older one is sent again', async () => {
  const [older, latest] = [
    newAssessment({ updated_at: daysAgo(2) }),
    newAssessment({ updated_at: daysAgo(1) }),
  ];
  for (const row of [older, latest, older]) await upsert('assessments', row);
  expect(await openAssessments()).toEqual([{ id: latest.id }]);
});

test('assessments opened at the same moment leave one open, with no error', async () => {
  await Promise.all(Array.from({ length: 6 }, () => upsert('assessments', newAssessment())));
  expect(await openAssessments()).toHaveLength(1);
});

test.each([
  [13, 'completed'],
  [15, 'abandoned'],
])('an abandoned assessment that was finished on day %i ends up %s', async (day, status) => {
  const row = newAssessment({ started_at: daysAgo(40) });
  await upsert('assessments', { ...row, status: 'abandoned' });
  const ending = { status: 'completed', completed_at: daysAgo(40 - day), updated_at: daysAgo(40 - day) };
  expect(await upsert('assessments', { ...row, ...ending })).toMatchObject({ status });
});

test('a replaced plan item comes back only with work on it', async () => {
  const item = await upsert('plan_items', newItem());
  await sql('delete from plan_items where id = $1', [item.id]);
  expect(await upsert('plan_items', item)).toBeUndefined();
  expect(await upsert('plan_items', { ...item, status: 'done', score: 75 })).toMatchObject({ score: 75 });
});

test("a tombstone deletes a child that arrived just before it, but never another adult's", async () => {
  const stored = () => sql('select id from children where id = $1', [child.id]);
  const leaveTombstone = ({ client, id }) =>
    client.from('tombstones').insert({ owner_id: id, id: child.id }).throwOnError();

  await leaveTombstone(await createAdult());
  expect(await stored()).toHaveLength(1);
  await leaveTombstone(adult);
  expect(await stored()).toEqual([]);
});

test('a deletion beats the edits that race it', async () => {
  const edit = () => [
    upsert('children', { ...child, updated_at: daysAgo(0) }),
    upsert('assessments', newAssessment()),
  ];
  const deletion = async () => adult.client.from('children').delete().eq('id', child.id).throwOnError();
  await Promise.all([...edit(), deletion(), ...edit(), ...edit()]);
  expect(await sql('select id from children where id = $1', [child.id])).toEqual([]);
});
