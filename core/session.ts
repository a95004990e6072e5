import type { Session } from '@supabase/supabase-js';
import { AppState } from 'react-native';
import { create } from 'zustand';

import {
  accountIdsOnDevice,
  AuthRefusal,
  authRequests,
  failureOf,
  forgetIdentity,
  identityOf,
  keepSession,
  readIdentity,
  revokeSession,
  saveIdentity,
} from '@/services/auth.service';
import { closeRecords, openRecords, wipeRecords } from '@/services/records.service';
import { connectAccount, disconnectAccount, hasStoredSession, newVisitor } from '@/services/supabase.service';
import { isSecureUrl } from '@/services/transport.service';
import type { Identity } from '@/types/auth.types';
import { settings } from '@/utils/settings';

interface SessionState {
  status: 'starting' | 'signedOut' | 'signedIn';
  accountId: string | null;
  email: string | null;
  /** Why the adult is signed out, when it takes explaining. */
  notice: 'expired' | 'deletionRequested' | 'deletedElsewhere' | null;
}

export const useSession = create<SessionState>(() => ({
  status: 'starting',
  accountId: null,
  email: null,
  notice: null,
}));

let isSigningOut = false;

const isCurrent = (accountId: string) => useSession.getState().accountId === accountId;

function showSignedOut(notice: SessionState['notice']): void {
  useSession.setState({ status: 'signedOut', accountId: null, email: null, notice });
}

function connect(accountId: string): void {
  connectAccount(accountId, () => void suspend(accountId));
}

async function open({ email, ...account }: Identity): Promise<void> {
  await openRecords(account, {
    onAccountBlocked: () => void eraseFromDevice(account.id, 'deletedElsewhere'),
  });
  useSession.setState({ status: 'signedIn', accountId: account.id, email, notice: null });
}

/** The server ended the session. Unsent work stays for the account's next sign-in. */
async function suspend(accountId: string): Promise<void> {
  if (isSigningOut || !isCurrent(accountId)) return;
  disconnectAccount();
  showSignedOut('expired');
  await closeRecords();
  await eraseDeletedAccounts();
}

export async function eraseFromDevice(accountId: string, notice: SessionState['notice']): Promise<void> {
  const isAnotherAdultIn = () => useSession.getState().status === 'signedIn' && !isCurrent(accountId);
  if (isCurrent(accountId)) disconnectAccount();
  try {
    await wipeRecords(accountId);
    await forgetIdentity(accountId);
  } finally {
    if (!isAnotherAdultIn()) showSignedOut(notice);
  }
}

/** An account with no session here cannot learn of its deletion through sync, so the device asks. */
async function eraseDeletedAccounts(): Promise<void> {
  try {
    for (const accountId of await accountIdsOnDevice()) {
      if (!isCurrent(accountId) && (await authRequests.isAccountGone(await newVisitor(), accountId))) {
        await eraseFromDevice(accountId, 'deletedElsewhere');
      }
    }
  } catch {
    // No answer is not a deletion. The next contact asks again.
  }
}

/** Why this build cannot talk to its project, if it cannot. */
export function settingsProblem(): 'missing' | 'insecure' | null {
  if (!settings.supabaseUrl || !settings.supabaseKey) return 'missing';
  return isSecureUrl(settings.supabaseUrl) ? null : 'insecure';
}

/** Opens the last account from the device alone, however old its token is. */
export async function restoreSession(): Promise<void> {
  const identity = await readIdentity();
  if (identity && (await hasStoredSession(identity.id))) {
    connect(identity.id);
    await open(identity);
  } else {
    showSignedOut(identity && 'expired');
  }
  void eraseDeletedAccounts();
  AppState.addEventListener('change', (state) => {
    if (state === 'active') void eraseDeletedAccounts();
  });
}

/** Makes a session that Auth has just granted the device's own. */
export async function adoptSession(session: Session): Promise<void> {
  const identity = identityOf(session.user);
  connect(identity.id);
  await keepSession(session);
  await saveIdentity(identity);
  if (!isCurrent(identity.id)) await open(identity);
}

export async function signOut(): Promise<void> {
  const { accountId } = useSession.getState();
  if (!accountId || isSigningOut) return;
  isSigningOut = true;
  try {
    await revokeSession();
    await eraseFromDevice(accountId, null);
  } finally {
    isSigningOut = false;
  }
}

/** Signs the current adult in afresh on a visitor client, which works whatever state the device's token is in. */
export async function reauthenticate(password: string) {
  const visitor = await newVisitor();
  try {
    const email = useSession.getState().email ?? '';
    return { visitor, session: await authRequests.signIn(visitor, { email, password }) };
  } catch (error) {
    throw failureOf(error) === 'wrongCredentials' ? new AuthRefusal('wrongPassword') : error;
  }
}

/** Rejects unless the server says that this is the signed-in adult's password. */
export async function confirmPassword(password: string): Promise<void> {
  const { visitor } = await reauthenticate(password);
  void visitor.auth.signOut({ scope: 'local' });
}
