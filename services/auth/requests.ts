import type { Session } from '@supabase/supabase-js';

import type { Supabase } from '@/services/supabase/clients';
import type { Credentials, Registration } from '@/types/auth.types';

import { AuthRefusal, failureOf } from './failures';

// What the app asks of Supabase about an account. Each takes a visitor client and stores nothing.

/** Needs no session: by the time another device asks, the deletion has ended them all. */
export async function isAccountGone(visitor: Supabase, accountId: string): Promise<boolean> {
  const { data, error, status } = await visitor.rpc('is_account_gone', { account_id: accountId });
  if (error) throw new AuthRefusal(failureOf({ status }));
  return data === true;
}

/** A ban can fail after an account is marked, so getting a session does not prove that it is open. */
async function admit(visitor: Supabase, session: Session | null): Promise<Session> {
  if (!session) throw new AuthRefusal('unexpected');
  if (!(await isAccountGone(visitor, session.user.id))) return session;
  await visitor.auth.signOut({ scope: 'local' });
  throw new AuthRefusal('beingDeleted');
}

export async function signIn(visitor: Supabase, { email, password }: Credentials): Promise<Session> {
  const { data, error } = await visitor.auth.signInWithPassword({ email, password });
  if (error) throw error;
  return admit(visitor, data.session);
}

/** Gives no session when the project wants the e-mail confirmed first. */
export async function signUp(
  visitor: Supabase,
  { email, password, role, displayName }: Registration,
  termsVersion: string,
): Promise<Session | null> {
  const { data, error } = await visitor.auth.signUp({
    email,
    password,
    options: { data: { role, display_name: displayName, terms_version: termsVersion } },
  });
  if (error) throw error;
  // With confirmation on, Auth answers a taken address with a made-up user that has no identity.
  if (!data.session && data.user?.identities?.length === 0) throw new AuthRefusal('emailTaken');
  return data.session;
}

export async function sendCode(visitor: Supabase, type: 'signup' | 'recovery', email: string): Promise<void> {
  const { error } =
    type === 'signup'
      ? await visitor.auth.resend({ type, email })
      : await visitor.auth.resetPasswordForEmail(email);
  if (error) throw error;
}

export async function redeemCode(
  visitor: Supabase,
  type: 'signup' | 'recovery',
  email: string,
  code: string,
): Promise<Session> {
  const { data, error } = await visitor.auth.verifyOtp({ type, email, token: code });
  if (error) throw error;
  return admit(visitor, data.session);
}

/** Auth ends the account's other sessions, and keeps the visitor's. */
export async function setPassword(visitor: Supabase, password: string): Promise<void> {
  const { error } = await visitor.auth.updateUser({ password });
  if (error) throw error;
}
