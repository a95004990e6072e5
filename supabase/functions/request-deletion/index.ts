import { admin, requireCaller } from '../_shared/caller.ts';
import { servePost } from '../_shared/http.ts';

const BAN_UNTIL_ERASED = '876000h';

servePost(async (request) => {
  const { accountId, token } = await requireCaller(request, { allowBlocked: true });

  // A repeat keeps the first date, so that it never puts the erasure off.
  await admin
    .from('accounts')
    .update({ deletion_requested_at: new Date().toISOString() })
    .eq('id', accountId)
    .is('deletion_requested_at', null)
    .throwOnError();

  // In this order, because Auth refuses to sign out a banned user.
  const signOut = await admin.auth.admin.signOut(token, 'global');
  const ban = await admin.auth.admin.updateUserById(accountId, { ban_duration: BAN_UNTIL_ERASED });
  // The mark alone blocks the account and leads to its erasure, so the request stands either way.
  for (const { error } of [signOut, ban]) if (error) console.error(error);

  return { requested: true };
});
