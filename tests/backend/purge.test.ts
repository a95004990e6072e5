import { randomUUID } from 'node:crypto';

import { isAssessmentExpired } from '@shared/rules/dayLimits';

import {
  createAdult,
  createChild,
  serviceClient,
  signedOutClient,
  sql,
  stack,
} from '@/tests/support/backend';
import { ADULT_TABLES, createHousehold, storedRows } from '@/tests/support/household';

async function purge() {
  const { data, error } = await serviceClient().functions.invoke('purge-deleted');
  if (error) throw error;
  return data;
}

const requestedAgo = (interval, ids) =>
  sql('update accounts set deletion_requested_at = now() - $1::interval where id = any ($2)', [
    interval,
    ids,
  ]);
const usersLeft = async (ids) =>
  (await sql('select id from auth.users where id = any ($1)', [ids])).map(({ id }) => id);

async function insertUsers(count) {
  const ids = Array.from({ length: count }, () => randomUUID());
  await sql(`insert into auth.users (id, email) select id, id || '@example.com' from unnest($1::uuid[]) id`, [
    ids,
  ]);
  return ids;
}

/** Searches every table of every schema, so that one added later cannot be forgotten. */
async function tablesMentioning(texts) {
  const tables = await sql(
    `select format('%I.%I', nspname, relname) as name from pg_class join pg_namespace n on n.oid = relnamespace
     where relkind in ('r', 'm') and nspname not in ('pg_catalog', 'information_schema')
       and has_schema_privilege(n.oid, 'usage') and has_table_privilege(pg_class.oid, 'select')`,
  );
  const searches = tables.map(
    ({ name }) => `select '${name}' as name from ${name} t where t::text like any ($1)`,
  );
  return (await sql(searches.join(' union '), [texts.map((text) => `%${text}%`)])).map(({ name }) => name);
}

test('only a secret is answered', async () => {
  const adult = await createAdult();
  for (const token of [undefined, 'undefined', stack.publishableKey, adult.session.access_token]) {
    const headers = { apikey: stack.publishableKey, ...(token && { Authorization: `Bearer ${token}` }) };
    const response = await fetch(`${stack.url}/functions/v1/purge-deleted`, { method: 'POST', headers });
    expect([response.status, (await response.json()).code]).toEqual([401, 'secret_required']);
  }
});

test('no table of any schema keeps the e-mail, a name or an id of an erased account', async () => {
  const [leaving, staying] = await Promise.all([createHousehold(), createHousehold()]);
  await signedOutClient().auth.resetPasswordForEmail(leaving.email);
  await leaving.client.auth.refreshSession();
  await leaving.client.functions.invoke('request-deletion');
  // What hosted Auth writes when the function bans the user.
  await sql(`insert into auth.audit_log_entries (id, payload) values (gen_random_uuid(), $1)`, [
    { action: 'user_modified', traits: { user_id: leaving.id, user_email: leaving.email } },
  ]);
  await requestedAgo('30 days', [leaving.id]);
  const { accounts, children, class_groups: classGroup } = leaving.rows;
  const ids = Object.values(leaving.rows).flatMap((row) => row.id ?? []);
  const traces = [leaving.email, accounts.display_name, children.nickname, classGroup.name, ...ids];
  const kept = await storedRows(staying);
  expect(await tablesMentioning(traces)).toEqual(
    expect.arrayContaining([
      'auth.users',
      'auth.audit_log_entries',
      ...ADULT_TABLES.map((table) => `public.${table}`),
    ]),
  );

  expect(await purge()).toMatchObject({ failed: 0 });

  expect(await tablesMentioning(traces)).toEqual([]);
  expect(await storedRows(staying)).toEqual(kept);
  expect(await purge()).toMatchObject({ erased: 0, failed: 0 });
  expect((await signedOutClient().rpc('is_account_gone', { account_id: leaving.id })).data).toBe(true);
  expect((await signedOutClient().auth.signUp(leaving)).data.session).not.toBeNull();
});

test('an account is erased from 29.5 days after its request, and never without one', async () => {
  const [due, early, active] = await insertUsers(3);
  await requestedAgo('29 days 12 hours 1 minute', [due]);
  await requestedAgo('29 days 11 hours 50 minutes', [early]);
  await purge();
  expect((await usersLeft([due, early, active])).sort()).toEqual([early, active].sort());
});

test('more than 1,000 accounts are erased, also by two runs at once', async () => {
  const ids = await insertUsers(2100);
  await requestedAgo('31 days', ids);
  const runs = await Promise.all([purge(), purge()]);
  expect(runs[0].erased + runs[1].erased).toBe(2100);
  expect(await usersLeft(ids)).toEqual([]);
});

test("one account's failure holds up no other, and is tried again on the next run", async () => {
  const [stuck, ...others] = await insertUsers(3);
  await requestedAgo('40 days', [stuck]);
  await requestedAgo('30 days', others);
  await sql(`
    create schema obstacle;
    create table obstacle.holds (user_id uuid references auth.users);
    insert into obstacle.holds values ('${stuck}')`);
  try {
    expect(await purge()).toMatchObject({ erased: 2, failed: 1 });
    expect(await usersLeft([stuck, ...others])).toEqual([stuck]);
  } finally {
    await sql('drop schema obstacle cascade');
  }
  expect(await purge()).toMatchObject({ erased: 1, failed: 0 });
});

test('an assessment open for 14 days is abandoned, just when the device would abandon it', async () => {
  const adult = await createAdult();
  const start = async (age, status) => {
    const [row] = await sql(
      `insert into assessments (child_id, kind, status, started_at)
       values ($1, 'initial', $2, now() - $3::interval) returning id, started_at`,
      [(await createChild(adult)).id, status, age],
    );
    return row;
  };
  const expired = await start('336 hours 1 minute', 'inProgress');
  const open = await start('335 hours 50 minutes', 'inProgress');
  const finished = await start('20 days', 'completed');

  await purge();

  const statusOf = async ({ id }) =>
    (await sql('select status from assessments where id = $1', [id]))[0].status;
  expect(await Promise.all([expired, open, finished].map(statusOf))).toEqual([
    'abandoned',
    'inProgress',
    'completed',
  ]);
  expect([expired, open].map((row) => isAssessmentExpired(row.started_at.toISOString(), new Date()))).toEqual(
    [true, false],
  );
});
