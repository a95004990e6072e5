import { createHash, timingSafeEqual } from 'node:crypto';

import { admin, bearerToken, secretKeys } from '../_shared/caller.ts';
import { HttpError, servePost } from '../_shared/http.ts';

const digest = (text: string) => createHash('sha256').update(text).digest();

function requireSecret(request: Request): void {
  const accepted = [Deno.env.get('PURGE_SECRET'), ...secretKeys];
  const isAccepted = (offered?: string | null) =>
    accepted.some((secret) => secret && offered && timingSafeEqual(digest(secret), digest(offered)));

  if (!isAccepted(bearerToken(request)) && !isAccepted(request.headers.get('apikey'))) {
    throw new HttpError(401, 'secret_required', "Send PURGE_SECRET or the project's secret key.");
  }
}

/** Each batch commits by itself, so a run that is cut short keeps what it did. */
async function eraseDueAccounts(): Promise<{ erased: number; failed: number }> {
  const failedIds: string[] = [];
  let erased = 0;
  while (true) {
    const { data: batch } = await admin.rpc('erase_due_accounts', { skipped_ids: failedIds }).throwOnError();
    if (batch.length === 0) return { erased, failed: failedIds.length };

    for (const { account_id: accountId, failure } of batch) {
      if (failure) {
        console.error(`Could not erase account ${accountId}: ${failure}`);
        failedIds.push(accountId);
      } else {
        erased += 1;
      }
    }
  }
}

servePost(async (request) => {
  requireSecret(request);
  const accounts = await eraseDueAccounts();
  const { data: abandoned } = await admin.rpc('abandon_expired_assessments').throwOnError();
  return { ...accounts, abandoned };
});
