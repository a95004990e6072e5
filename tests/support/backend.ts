import { randomUUID } from 'node:crypto';

import { createClient } from '@supabase/supabase-js';
import { Client } from 'pg';

import { readTestStack } from '@/scripts/lib/testStack';

export const stack = readTestStack();
export const PASSWORD = 'senha-de-teste-1';

function connect(key) {
  return createClient(stack.url, key, {
    auth: { persistSession: false, autoRefreshToken: false },
    // Node 20 has no WebSocket, and nothing here uses realtime.
    realtime: { transport: class {} as any },
  });
}

export const signedOutClient = () => connect(stack.publishableKey);
export const serviceClient = () => connect(stack.secretKey);

/** A new signed-in adult. `id` is both the Auth user's and the account's. */
export async function createAdult({ role = 'parent', displayName = 'Marta' } = {}) {
  const client = signedOutClient();
  const email = `${randomUUID()}@example.com`;
  const { data, error } = await client.auth.signUp({
    email,
    password: PASSWORD,
    options: { data: { role, display_name: displayName } },
  });
  if (error) throw error;
  return { id: data.user.id, email, password: PASSWORD, client, session: data.session };
}

export async function createChild(adult, fields = {}) {
  const row = {
    id: randomUUID(),
    owner_id: adult.id,
    nickname: 'Bia',
    school_year: 'y1',
    avatar_key: 'fox',
    ...fields,
  };
  await adult.client.from('children').insert(row).throwOnError();
  return row;
}

/** Runs SQL as the database's owner and returns the rows. */
export async function sql(text, values = []) {
  const database = new Client(stack.dbUrl);
  await database.connect();
  try {
    return (await database.query(text, values)).rows;
  } finally {
    await database.end();
  }
}
