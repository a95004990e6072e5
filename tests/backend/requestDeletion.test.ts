import { randomUUID } from 'node:crypto';

import { createClient } from '@supabase/supabase-js';

import { failureOf } from '@/services/auth/failures';
import { isAccountGone, requestDeletion, signIn } from '@/services/auth/requests';
import { createVisitorClient } from '@/services/supabase/clients';
import { createAdult, signedOutClient, sql, stack } from '@/tests/support/backend';
import { ADULT_TABLES, createHousehold, storedRows, verbsThatReach } from '@/tests/support/household';

const newVisitor = (send = fetch) =>
  createVisitorClient({ createClient, url: stack.url, key: stack.publishableKey, fetch: send });
const markOf = async ({ id }) =>
  (await sql('select deletion_requested_at from accounts where id = $1', [id]))[0].deletion_requested_at;

async function askToDelete(adult, visitor = newVisitor()) {
  await signIn(visitor, adult);
  return requestDeletion(visitor, adult.id).then(() => 'requested', failureOf);
}

describe('once deletion is requested on another device', () => {
  let household;

  beforeAll(async () => {
    household = await createHousehold();
    expect(await askToDelete(household)).toBe('requested');
  });

  test('an earlier token reads and writes nothing, and cannot clear the mark', async () => {
    const { client, rows, id } = household;
    const before = await storedRows(household);
    for (const table of ADULT_TABLES)
      expect([table, await verbsThatReach(client, table, rows[table])]).toEqual([table, []]);
    await client.from('accounts').update({ deletion_requested_at: null }).eq('id', id);

    expect((await client.from('children').insert({ ...rows.children, id: randomUUID() })).status).toBe(403);
    expect((await client.rpc('pull_changes')).data).toEqual({ blocked: true });
    const { response } = await client.functions.invoke('generate-plan', {
      body: { childId: rows.children.id },
    });
    expect([401, 403]).toContain(response.status);
    expect(await markOf(household)).not.toBeNull();
    expect(await storedRows(household)).toEqual(before);
  });

  test('every session has ended', async () => {
    expect(await sql('select from auth.sessions where user_id = $1', [household.id])).toEqual([]);
    expect((await signedOutClient().auth.refreshSession(household.session)).data.session).toBeNull();
  });

  test('signing in says that the account is being deleted', async () => {
    expect(await signIn(newVisitor(), household).catch(failureOf)).toBe('beingDeleted');
  });

  test('a device with no session can tell it from an account that is merely signed out', async () => {
    expect(await isAccountGone(newVisitor(), household.id)).toBe(true);
    expect(await isAccountGone(newVisitor(), (await createAdult()).id)).toBe(false);
  });
});

test('a signed-out caller cannot request a deletion', async () => {
  expect((await signedOutClient().functions.invoke('request-deletion')).response.status).toBe(401);
});

test('an adult cannot set the mark directly, which would skip the sign-out or backdate it', async () => {
  const adult = await createAdult();
  await adult.client.from('accounts').update({ deletion_requested_at: '2020-01-01' }).eq('id', adult.id);
  expect(await markOf(adult)).toBeNull();
});

test('a repeated request keeps the first date', async () => {
  const adult = await createAdult();
  await sql(`update accounts set deletion_requested_at = now() - interval '5 days' where id = $1`, [
    adult.id,
  ]);
  const first = await markOf(adult);
  expect((await adult.client.functions.invoke('request-deletion')).data).toEqual({ requested: true });
  expect(await markOf(adult)).toEqual(first);
});

describe('the adult is told what really happened when', () => {
  const drop = () => Promise.reject(new TypeError('Network request failed'));
  const loseAnswer = (...request) => fetch(...request).then(drop);
  const breakDown = async () => new Response(null, { status: 503 });

  test.each([
    ['the request is lost', drop, fetch, 'unexpected', false],
    ['the function is down', breakDown, fetch, 'unexpected', false],
    ['only the answer is lost', loseAnswer, fetch, 'requested', true],
    ['the connection drops for good midway', loseAnswer, drop, 'deletionUnknown', true],
  ])('%s', async (_, callFunction, afterwards, told, isMarked) => {
    const adult = await createAdult();
    let send = fetch;
    const visitor = newVisitor((url, init) => {
      if (!String(url).includes('/functions/')) return send(url, init);
      send = afterwards;
      return callFunction(url, init);
    });
    expect(await askToDelete(adult, visitor)).toBe(told);
    expect((await markOf(adult)) !== null).toBe(isMarked);
  });
});
