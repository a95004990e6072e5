import { randomUUID } from 'node:crypto';

import { signedOutClient, sql } from '@/tests/support/backend';
import {
  ADULT_TABLES,
  CATALOG_TABLES,
  createHousehold,
  KEY_OF,
  storedRows,
  verbsThatReach,
} from '@/tests/support/household';

let owner;
let neighbour;
let before;

const bothHouseholds = () => Promise.all([storedRows(owner), storedRows(neighbour)]);

beforeAll(async () => {
  [owner, neighbour] = await Promise.all([createHousehold(), createHousehold()]);
  before = await bothHouseholds();
});

afterEach(async () => expect(await bothHouseholds()).toEqual(before));

test('every table has row-level security, and is one that these tests try', async () => {
  const relations = await sql(
    `select relname, relrowsecurity from pg_class
     where relnamespace::regnamespace::text in ('public', 'private') and relkind in ('r', 'p', 'v', 'm', 'f')`,
  );
  expect(relations.filter((relation) => !relation.relrowsecurity)).toEqual([]);
  expect(relations.map(({ relname }) => relname).sort()).toEqual([...ADULT_TABLES, ...CATALOG_TABLES].sort());
});

test.each([
  ['anon', ['is_account_gone']],
  ['authenticated', ['is_account_gone', 'pull_changes']],
])('the role %s may call only %j', async (role, allowed) => {
  const functions = await sql(
    `select proname from pg_proc
     where pronamespace = 'public'::regnamespace and has_function_privilege($1, oid, 'execute') order by 1`,
    [role],
  );
  expect(functions.map(({ proname }) => proname)).toEqual(allowed);
});

test('the same attempts do reach a row for its owner', async () => {
  const { client, rows } = await createHousehold();
  expect(await verbsThatReach(client, 'children', rows.children)).toEqual([
    'select',
    'insert',
    'upsert',
    'update',
    'delete',
  ]);
});

describe.each(ADULT_TABLES)('%s', (table) => {
  test('an adult lists only their own row', async () => {
    const { data } = await neighbour.client.from(table).select(KEY_OF[table]);
    expect(data).toEqual([{ [KEY_OF[table]]: neighbour.rows[table][KEY_OF[table]] }]);
  });

  test('no verb reaches it for another adult', async () => {
    expect(await verbsThatReach(neighbour.client, table, owner.rows[table])).toEqual([]);
  });

  test('no verb reaches it for a signed-out caller', async () => {
    expect(await verbsThatReach(signedOutClient(), table, owner.rows[table])).toEqual([]);
  });
});

describe.each([
  ['accounts', 'id'],
  ['class_groups', 'owner_id'],
  ['children', 'owner_id'],
  ['children', 'class_id'],
  ['assessments', 'child_id'],
  ['responses', 'assessment_id'],
  ['area_results', 'assessment_id'],
  ['plan_items', 'child_id'],
  ['tombstones', 'owner_id'],
])("%s.%s cannot point at another adult's", (table, column) => {
  test('in a changed row', async () => {
    const { error } = await neighbour.client
      .from(table)
      .update({ [column]: owner.rows[table][column] })
      .eq(KEY_OF[table], neighbour.rows[table][KEY_OF[table]]);
    expect(error?.code).toBe('42501');
  });

  test('in a new row', async () => {
    const { error } = await neighbour.client.from(table).insert({
      ...(table !== 'tombstones' && neighbour.rows[table]),
      ...(table === 'responses' && { item_id: owner.spareItemId }),
      [KEY_OF[table]]: randomUUID(),
      [column]: owner.rows[table][column],
    });
    expect(error?.code).toBe('42501');
  });
});

test.each(['class_groups', 'children', 'assessments', 'responses', 'plan_items'])(
  "another adult's row of %s cannot be taken over by its id",
  async (table) => {
    const { error } = await neighbour.client
      .from(table)
      .upsert({ ...neighbour.rows[table], id: owner.rows[table].id });
    expect(error?.code).toBe('42501');
  },
);

test("a pull and a plan request tell nothing of another adult's child", async () => {
  const { data: pulled } = await neighbour.client.rpc('pull_changes');
  expect(JSON.stringify(pulled)).toContain(neighbour.rows.children.id);
  expect(JSON.stringify(pulled)).not.toContain(owner.rows.children.id);

  const body = { childId: owner.rows.children.id };
  expect((await neighbour.client.functions.invoke('generate-plan', { body })).response.status).toBe(404);
});

test.each(CATALOG_TABLES)('%s is read-only to adults and closed to signed-out callers', async (table) => {
  const key = table === 'skill_areas' ? 'key' : 'id';
  const { data: row } = await owner.client.from(table).select().order(key).limit(1).single();
  expect(await verbsThatReach(owner.client, table, row, key)).toEqual(['select']);
  expect(await verbsThatReach(signedOutClient(), table, row, key)).toEqual([]);
});

test('nobody but the publisher puts a file in the catalog', async () => {
  for (const client of [owner.client, signedOutClient()]) {
    const name = `audio/${randomUUID()}.mp3`;
    expect((await client.storage.from('catalog').upload(name, 'x')).error).not.toBeNull();
    expect(await sql('select from storage.objects where name = $1', [name])).toEqual([]);
  }
});
