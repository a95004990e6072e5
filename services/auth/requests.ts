import type { Session } from '@supabase/supabase-js';

import type { Supabase } from '@/services/supabase/clients';
import type { CodePurpose, Credentials, Registration } from '@/types/auth.types';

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

export async function signUp(
  visitor: Supabase,
  { email, password, role, displayName }: Registration,
  termsVersion: string,
): Promise<Session> {
  const { data, error } = await visitor.auth.signUp({
    email,
    password,
    options: { data: { role, display_name: displayName, terms_version: termsVersion } },
  });
  if (error) throw error;
  if (data.session) return data.session;
  // With confirmation on, Auth answers a taken address with a made-up user that has no identity.
  throw new AuthRefusal(data.user?.identities?.length === 0 ? 'emailTaken' : 'emailUnconfirmed');
}

export async function sendCode(visitor: Supabase, type: CodePurpose, email: string): Promise<void> {
  const { error } =
    type === 'signup'
      ? await visitor.auth.resend({ type, email })
      : await visitor.auth.resetPasswordForEmail(email);
  if (error) throw error;
}

export async function redeemCode(
  visitor: Supabase,
  type: CodePurpose,
  email: string,
  code: string,
): Promise<Session> {
  const { data, error } = await visitor.auth.verifyOtp({ type, email, token: code });
  if (error) throw error;
  return admit(visitor, data.session);
}

/** Auth ends the account's other sessions, and keeps the visitor's. */
export async function setPassword(
  visitor: Supabase,
  password: string,
  currentPassword?: string,
): Promise<void> {
  const { error } = await visitor.auth.updateUser({ password, current_password: currentPassword });
  if (error) throw error;
}

/** `visitor` has just signed in as the account. */
export async function requestDeletion(visitor: Supabase, accountId: string): Promise<void> {
  const { error } = await visitor.functions.invoke('request-deletion');
  if (!error) return;

  // The request may have arrived with only its answer lost, and the adult must be told the truth.
  const isGone = await isAccountGone(visitor, accountId).catch(() => {
    throw new AuthRefusal('deletionUnknown');
  });
  if (!isGone) throw new AuthRefusal('unexpected');
}
