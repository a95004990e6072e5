import AsyncStorage from '@react-native-async-storage/async-storage';
import type { User } from '@supabase/supabase-js';

import type { Identity } from '@/types/auth.types';

import { sealedStorage } from './sealedStorage';

const IDENTITY_KEY = 'lj:identity';
const ACCOUNT_KEY = /^lj:([0-9a-f-]{36}):/;
const VERSION = 1;

export function identityOf({ id, email = '', user_metadata: metadata }: User): Identity {
  return {
    id,
    email,
    role: metadata.role === 'teacher' ? 'teacher' : 'parent',
    displayName: String(metadata.display_name ?? ''),
  };
}

/** Who last signed in here. When that cannot be read the adult signs in again, and loses nothing. */
export async function readIdentity(): Promise<Identity | null> {
  try {
    const stored: { version: number; identity: Identity } | null = JSON.parse(
      (await sealedStorage.getItem(IDENTITY_KEY)) ?? 'null',
    );
    return stored?.version === VERSION ? stored.identity : null;
  } catch {
    return null;
  }
}

export function saveIdentity(identity: Identity): Promise<void> {
  return sealedStorage.setItem(IDENTITY_KEY, JSON.stringify({ version: VERSION, identity }));
}

export async function forgetIdentity(accountId: string): Promise<void> {
  if ((await readIdentity())?.id === accountId) await sealedStorage.removeItem(IDENTITY_KEY);
}

/** The signed-in account, and those whose session expired with their records still here. */
export async function accountIdsOnDevice(): Promise<string[]> {
  const keys = await AsyncStorage.getAllKeys();
  return [...new Set(keys.flatMap((key) => ACCOUNT_KEY.exec(key)?.[1] ?? []))];
}
