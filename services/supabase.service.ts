import type { SupportedStorage } from '@supabase/supabase-js';

import { settings } from '@/utils/settings';

import { sealedStorage } from './auth/sealedStorage';
import { createAccountClient, createVisitorClient, type Supabase } from './supabase/clients';
import { watchOtherTabs } from './sync/tabs';

interface Connection {
  storageKey: string;
  onSessionLost: () => void;
  otherTabs: { remove(): void };
  client?: Supabase;
}

// Each account has its own client and stored session, so work begun for one adult
// can never go out with the next adult's token.
let connection: Connection | null = null;

const sessionKeyOf = (accountId: string) => `lj:${accountId}:session`;

async function loadProject() {
  const { createClient } = await import('@supabase/supabase-js');
  return { createClient, url: settings.supabaseUrl, key: settings.supabaseKey };
}

/** A late answer to a closed connection must neither restore its session nor erase a newer one. */
function storageWhileOpen(owner: Connection): SupportedStorage {
  return {
    getItem: (key) => (owner === connection ? sealedStorage.getItem(key) : null),
    setItem: (key, value) => (owner === connection ? sealedStorage.setItem(key, value) : undefined),
    removeItem: (key) => (owner === connection ? sealedStorage.removeItem(key) : undefined),
  };
}

export async function hasStoredSession(accountId: string): Promise<boolean> {
  return (await sealedStorage.getItem(sessionKeyOf(accountId))) !== null;
}

/** Chooses whose client `getSupabase` gives. It loads nothing. */
export function connectAccount(accountId: string, onSessionLost: () => void): void {
  const storageKey = sessionKeyOf(accountId);
  if (connection?.storageKey === storageKey) return;
  disconnectAccount();
  // Offline, a sign-out in another tab reaches this one only through storage.
  const otherTabs = watchOtherTabs(storageKey, async () => {
    if (!(await hasStoredSession(accountId))) onSessionLost();
  });
  connection = { storageKey, onSessionLost, otherTabs };
}

export function disconnectAccount(): void {
  connection?.otherTabs.remove();
  void connection?.client?.auth.dispose();
  connection = null;
}

/** The signed-in account's client. Rejects when nobody is signed in. */
export async function getSupabase(): Promise<Supabase> {
  const owner = connection;
  const project = await loadProject();
  if (!owner || owner !== connection) throw new Error('Nobody is signed in');

  if (!owner.client) {
    owner.client = createAccountClient({
      ...project,
      storage: storageWhileOpen(owner),
      storageKey: owner.storageKey,
    });
    owner.client.auth.onAuthStateChange((event) => {
      if (event === 'SIGNED_OUT' && owner === connection) owner.onSessionLost();
    });
  }
  return owner.client;
}

export async function newVisitor(): Promise<Supabase> {
  return createVisitorClient(await loadProject());
}
