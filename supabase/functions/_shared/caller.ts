import { createClient, isAuthRetryableFetchError } from '@supabase/supabase-js';

import type { Database } from './database.types.ts';
import { HttpError } from './http.ts';

/** The legacy key comes last, since a project may have turned it off. */
export const secretKeys = [
  ...Object.values<string>(JSON.parse(Deno.env.get('SUPABASE_SECRET_KEYS') ?? '{}')),
  Deno.env.get('SUPABASE_SERVICE_ROLE_KEY'),
];

/** Passes over row-level policies, so each function checks who is calling before it uses this. */
export const admin = createClient<Database>(Deno.env.get('SUPABASE_URL') ?? '', secretKeys[0] ?? '', {
  auth: { persistSession: false, autoRefreshToken: false },
});

export function bearerToken(request: Request): string | undefined {
  return request.headers.get('Authorization')?.match(/^Bearer (\S+)$/i)?.[1];
}

/**
 * The signed-in adult behind a request. The gateway lets the publishable key through,
 * and a token outlives its sign-out, so both the user and the account's block are checked here.
 */
export async function requireCaller(
  request: Request,
  { allowBlocked = false } = {},
): Promise<{ accountId: string; token: string }> {
  const notSignedIn = new HttpError(401, 'not_signed_in', "Send a signed-in adult's access token.");
  const token = bearerToken(request);
  if (!token) throw notSignedIn;

  const { data, error } = await admin.auth.getUser(token);
  if (error) {
    const isAuthDown = isAuthRetryableFetchError(error) || (error.status ?? 500) >= 429;
    throw isAuthDown ? error : notSignedIn;
  }

  const { data: account } = await admin
    .from('accounts')
    .select('deletion_requested_at')
    .eq('id', data.user.id)
    .maybeSingle()
    .throwOnError();
  if (!account) throw notSignedIn;
  if (account.deletion_requested_at && !allowBlocked) {
    throw new HttpError(403, 'account_blocked', 'This account is being deleted.');
  }
  return { accountId: data.user.id, token };
}
