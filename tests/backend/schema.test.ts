import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';

import ts from 'typescript';

import { createAdult, serviceClient, sql } from '../support/backend';
import { publishedItemIds, signInPhone } from '../support/connectedPhone';
import { generatePlan } from '../support/history';
import { createHousehold, KEY_OF, storedRows } from '../support/household';

describe('limits', () => {
  let household;
  beforeAll(async () => {
    household = await createHousehold();
  });

  async function isAccepted(table, fields) {
    const key = KEY_OF[table];
    const { error } = await serviceClient().from(table).update(fields).eq(key, household.rows[table][key]);
    if (error) expect(error.code).toMatch(/^2[23]/);
    return !error;
  }

  test.each([
    ['accounts', 'role', ['parent', 'teacher'], ['admin']],
    ['accounts', 'display_name', ['Zé'], ['', ' ']],
    ['class_groups', 'name', ['A', 'ã'.repeat(40)], ['', '  ', 'a'.repeat(41)]],
    ['children', 'nickname', ['B', '🦊'.repeat(30)], ['', ' \t', 'a'.repeat(31), null]],
    ['children', 'school_year', ['pre', 'y1', 'y2', 'y3'], ['y4']],
    ['assessments', 'current_index', [0, 48], [-1]],
    ['assessments', 'kind', ['initial', 'reassessment'], ['final']],
    ['responses', 'ms_taken', [0], [-1]],
    ['responses', 'item_id', [], ['no-such-item']],
    ['area_results', 'percent_correct', [0, 62.5, 100], [-1, 100.5]],
    ['area_results', 'level', [1, 4], [0, 5]],
    ['plan_items', 'score', [0, 87.5, 100], [-1, 120]],
    ['plan_items', 'mode', ['digital', 'printed'], ['oral']],
  ])('%s.%s', async (table, column, good, bad) => {
    const accepted = [];
    for (const value of [...good, ...bad])
      if (await isAccepted(table, { [column]: value })) accepted.push(value);
    expect(accepted).toEqual(good);
  });

  test('a printed score is a whole number', async () => {
    expect(await isAccepted('plan_items', { mode: 'printed', score: 87.5 })).toBe(false);
    expect(await isAccepted('plan_items', { mode: 'printed', score: 90 })).toBe(true);
  });

  test.each(['quiz_items set difficulty = 5', 'activities set min_level = 3, max_level = 2'])(
    '%s',
    async (change) => {
      await expect(sql(`update ${change}`)).rejects.toMatchObject({ code: '23514' });
    },
  );
});

test('deleting a class keeps its children, and deleting a child takes their records', async () => {
  const household = await createHousehold();
  const { client, rows } = household;

  await client.from('class_groups').delete().eq('id', rows.class_groups.id).throwOnError();
  expect(await storedRows(household)).toMatchObject({
    class_groups: null,
    children: [{ class_id: null }],
    responses: [{}],
  });

  await client.from('children').delete().eq('id', rows.children.id).throwOnError();
  const gone = { class_groups: null, children: null, assessments: null, responses: null, plan_items: null };
  expect(await storedRows(household)).toMatchObject({ ...gone, area_results: null });

  for (const table of Object.keys(gone)) {
    await client
      .from(table)
      .upsert({ ...rows[table], updated_at: '2099-01-01T00:00:00Z' })
      .throwOnError();
  }
  expect(await storedRows(household)).toMatchObject(gone);
});

test('the database fills in every column that a plain client leaves out', async () => {
  const adult = await createAdult({ role: 'teacher' });
  const now = new Date().toISOString();
  const [classId, childId, assessmentId] = [randomUUID(), randomUUID(), randomUUID()];
  const itemIds = await publishedItemIds('y1');
  const [activity] = await sql(`select id, area_key from activities where id like 'book-%' limit 1`);
  const owned = { owner_id: adult.id, school_year: 'y1', created_at: now };
  const rows = {
    accounts: {
      id: adult.id,
      auth_subject: adult.id,
      role: 'teacher',
      display_name: 'Rita',
      pin_hash: 'x',
      created_at: now,
    },
    class_groups: { ...owned, id: classId, name: '1º A' },
    children: {
      ...owned,
      id: childId,
      class_id: classId,
      nickname: 'Bia',
      avatar_key: 'fox',
      updated_at: now,
    },
    assessments: {
      id: assessmentId,
      child_id: childId,
      kind: 'initial',
      status: 'inProgress',
      started_at: now,
      current_index: 0,
    },
    responses: itemIds.map((item_id) => ({
      id: randomUUID(),
      assessment_id: assessmentId,
      item_id,
      answer: {},
      correct: !/decoding-a[678]/.test(item_id),
      ms_taken: 900,
    })),
    plan_items: {
      id: randomUUID(),
      child_id: childId,
      activity_id: activity.id,
      priority: 1,
      status: 'done',
      mode: 'printed',
      score: 90,
      completed_at: now,
      updated_at: now,
    },
  };
  const upsert = (table, row) => adult.client.from(table).upsert(row).throwOnError();
  for (const [table, row] of [...Object.entries(rows), ...Object.entries(rows)]) await upsert(table, row);
  await upsert('assessments', {
    ...rows.assessments,
    status: 'completed',
    completed_at: now,
    current_index: 48,
  });
  await upsert('class_groups', { ...rows.class_groups, name: '1º B' });
  await generatePlan(adult, { id: childId });

  const phone = await signInPhone(adult);
  await phone.sync();
  const {
    account,
    classes,
    records: [record],
  } = await phone.everything();
  expect([account.displayName, classes[0].name]).toEqual(['Rita', '1º B']);
  expect(record.assessments).toMatchObject([{ status: 'completed', schoolYear: 'y1', form: 'A', itemIds }]);
  expect(record.assessments[0].results).toContainEqual({
    areaKey: 'decoding',
    percentCorrect: 62.5,
    level: 3,
  });
  expect(record.planItems.filter(({ status }) => status === 'done')).toMatchObject([
    { areaKey: activity.area_key, score: 90 },
  ]);
});

test('the generated types name the columns, enums and functions of the migrations', async () => {
  const source = ts.createSourceFile(
    '',
    readFileSync('supabase/functions/_shared/database.types.ts', 'utf8'),
    ts.ScriptTarget.Latest,
    true,
  );
  const read = (type) =>
    type.members
      ? Object.fromEntries(type.members.map((member) => [member.name.text, read(member.type)]))
      : type.getText();
  const { Tables, Enums, Functions } = read(
    source.statements.find(({ name }) => name?.text === 'Database').type,
  ).public;
  const typed = [
    ...Object.entries(Tables).flatMap(([table, { Row }]) =>
      Object.entries(Row).map(
        ([column, type]) => `${table}.${column} ${type.includes('null') ? 'YES' : 'NO'}`,
      ),
    ),
    ...Object.entries(Enums).flatMap(([name, union]) =>
      union.match(/\w+/g).map((label) => `${name} ${label}`),
    ),
    ...Object.keys(Functions),
  ];

  const migrated = await sql(`
    select table_name || '.' || column_name || ' ' || is_nullable as entry
    from information_schema.columns where table_schema = 'public'
    union select typname || ' ' || enumlabel
    from pg_enum join pg_type t on t.oid = enumtypid where typnamespace = 'public'::regnamespace
    union select proname from pg_proc p where pronamespace = 'public'::regnamespace and proname !~ '^_local_'
      and not exists (select from pg_depend where objid = p.oid and deptype = 'e')`);
  expect(typed.sort()).toEqual(migrated.map(({ entry }) => entry).sort());
});
