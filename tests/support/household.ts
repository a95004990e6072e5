import { randomUUID } from 'node:crypto';

import { createAdult, serviceClient, sql } from './backend';

export const CATALOG_TABLES = ['skill_areas', 'quiz_items', 'activities'];

/** An adult's tables, parents first, each with the column that finds a row. */
export const KEY_OF = {
  accounts: 'id',
  class_groups: 'id',
  children: 'id',
  assessments: 'id',
  responses: 'id',
  area_results: 'assessment_id',
  plan_items: 'id',
  tombstones: 'id',
};
export const ADULT_TABLES = Object.keys(KEY_OF);

const uniqueName = (word) => `${word} ${randomUUID().slice(0, 13)}`;

/** A signed-in adult with one row in every table, under names that appear nowhere else. */
export async function createHousehold() {
  const adult = await createAdult({ role: 'teacher', displayName: uniqueName('Marta') });
  const [item, spareItem] = await sql(`select id from quiz_items where id like 'y1-%' order by id limit 2`);
  const [activity] = await sql(`select id from activities where id like 'book-%' order by id limit 1`);
  const [classId, childId, assessmentId] = [randomUUID(), randomUUID(), randomUUID()];
  const owned = { owner_id: adult.id, school_year: 'y1' };
  const seeds = {
    class_groups: { ...owned, id: classId, name: uniqueName('Turma') },
    children: { ...owned, id: childId, class_id: classId, nickname: uniqueName('Bia'), avatar_key: 'fox' },
    assessments: { id: assessmentId, child_id: childId, kind: 'initial', status: 'completed' },
    responses: { assessment_id: assessmentId, item_id: item.id, answer: {}, correct: true, ms_taken: 900 },
    area_results: { assessment_id: assessmentId, area_key: 'decoding', percent_correct: 62.5, level: 3 },
    plan_items: { child_id: childId, activity_id: activity.id },
    tombstones: { owner_id: adult.id, id: randomUUID() },
  };

  const service = serviceClient();
  const only = async (query) => (await query.single().throwOnError()).data;
  const rows = { accounts: await only(service.from('accounts').select().eq('id', adult.id)) };
  for (const [table, seed] of Object.entries(seeds))
    rows[table] = await only(service.from(table).insert(seed).select());
  return { ...adult, rows, spareItemId: spareItem.id };
}

/** The household's rows as the database holds them now. */
export async function storedRows({ rows }) {
  const columns = ADULT_TABLES.map(
    (table, index) =>
      `(select json_agg(t) from ${table} t where ${KEY_OF[table]} = $${index + 1}) as ${table}`,
  );
  const keys = ADULT_TABLES.map((table) => rows[table][KEY_OF[table]]);
  return (await sql(`select ${columns.join()}`, keys))[0];
}

/** Tries each verb on one row, and names those that reached it. */
export async function verbsThatReach(client, table, row, key = KEY_OF[table]) {
  const attempts = {
    select: client.from(table).select().eq(key, row[key]),
    insert: client.from(table).insert(row).select(),
    upsert: client.from(table).upsert(row).select(),
    update: client.from(table).update(row).eq(key, row[key]).select(),
    delete: client.from(table).delete().eq(key, row[key]).select(),
  };
  const reached = [];
  for (const [verb, attempt] of Object.entries(attempts)) {
    const { data, error } = await attempt;
    // Any error but a refusal, such as a duplicate key, means that the policy let the request by.
    if (error ? error.code !== '42501' : data.length > 0) reached.push(verb);
  }
  return reached;
}
