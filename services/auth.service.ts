import type { Session } from '@supabase/supabase-js';

import { getSupabase } from './supabase.service';

export { AuthRefusal, failureOf } from './auth/failures';
export { accountIdsOnDevice, forgetIdentity, identityOf, readIdentity, saveIdentity } from './auth/identity';
export * as authRequests from './auth/requests';

const REVOKE_WAIT_MS = 2_000;

/** Hands a visitor's session to the connected account's client, which stores and refreshes it. */
export async function keepSession(session: Session): Promise<void> {
  const { error } = await (await getSupabase()).auth.setSession(session);
  if (error) throw error;
}

/** Tells the server if it answers soon. Leaving never depends on it, since the tokens are erased anyway. */
export function revokeSession(): Promise<void> {
  return new Promise((resolve) => {
    const timer = setTimeout(resolve, REVOKE_WAIT_MS);
    const finish = () => {
      clearTimeout(timer);
      resolve();
    };
    getSupabase()
      .then((supabase) => supabase.auth.signOut({ scope: 'local' }))
      .then(finish, finish);
  });
}
