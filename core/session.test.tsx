import AsyncStorage from '@react-native-async-storage/async-storage';

const mockKeychain = new Map();
const mockStorage = AsyncStorage;
const mockLoadSdk = jest.fn();

jest.mock('expo-secure-store', () => ({
  getItemAsync: jest.fn(async (name) => mockKeychain.get(name) ?? null),
  setItemAsync: async (name, value) => void mockKeychain.set(name, value),
}));
// Real AES-GCM, through expo-crypto's own Web Crypto twin, held to what Android accepts.
jest.mock('expo-crypto/build/aes/ExpoCryptoAES', () => {
  const { default: aes } = jest.requireActual('expo-crypto/build/aes/ExpoCryptoAES.web');
  const fromCombined = aes.SealedData.fromCombined.bind(aes.SealedData);
  aes.SealedData.fromCombined = (combined) => {
    if (typeof combined === 'string') throw new Error('Android takes bytes only');
    return fromCombined(combined);
  };
  return { __esModule: true, default: aes };
});
jest.mock('@supabase/supabase-js', () => mockLoadSdk());
jest.mock('@/services/records.service', () => ({ openRecords: jest.fn() }));

const MARTA = {
  id: '0b7e6a52-3c1d-4f7e-9a55-6d2f1c8e4b90',
  email: 'marta@example.com',
  role: 'teacher',
  displayName: 'Conceição 🌻',
};
const SESSION_KEY = `lj:${MARTA.id}:session`;
const SESSION = JSON.stringify({ refresh_token: 'segredo', expires_at: 1, padding: 'x'.repeat(4000) });

/** Fresh modules over the same storage and keychain. */
function restartApp() {
  jest.resetModules();
  jest.doMock('@react-native-async-storage/async-storage', () => mockStorage);
  return {
    ...require('./session'),
    ...require('@/services/auth/identity'),
    ...require('@/services/auth/sealedStorage'),
    ...require('@/services/records.service'),
    keychain: require('expo-secure-store'),
  };
}

beforeEach(async () => {
  mockKeychain.clear();
  await AsyncStorage.clear();
  const app = restartApp();
  await Promise.all([app.sealedStorage.setItem(SESSION_KEY, SESSION), app.saveIdentity(MARTA)]);
});

test('the session is unreadable in storage, and whole after a restart', async () => {
  for (const [, stored] of await AsyncStorage.multiGet([SESSION_KEY, 'lj:identity'])) {
    expect(stored + atob(stored.slice('v1:'.length))).not.toMatch(/segredo|marta@/);
  }
  expect([...mockKeychain.values()]).toEqual([expect.stringMatching(/^[0-9a-f]{64}$/)]);
  expect(await restartApp().sealedStorage.getItem(SESSION_KEY)).toBe(SESSION);
});

test('the account opens with an expired token, without loading the SDK', async () => {
  const app = restartApp();
  await app.restoreSession();
  expect(app.useSession.getState()).toMatchObject({
    status: 'signedIn',
    accountId: MARTA.id,
    email: MARTA.email,
  });
  expect(app.openRecords.mock.calls[0][0]).toEqual({
    id: MARTA.id,
    role: 'teacher',
    displayName: 'Conceição 🌻',
  });
  expect(mockLoadSdk).not.toHaveBeenCalled();
});

test.each([
  ['the key is gone', () => mockKeychain.clear()],
  [
    'the session is cut short',
    async () => AsyncStorage.setItem(SESSION_KEY, (await AsyncStorage.getItem(SESSION_KEY)).slice(0, -8)),
  ],
])('when %s, the adult signs in again and the records stay', async (_, damage) => {
  await AsyncStorage.setItem(`lj:${MARTA.id}:records`, 'unsent');
  await damage();
  const app = restartApp();
  await app.restoreSession();
  expect(app.useSession.getState().status).toBe('signedOut');
  expect(await AsyncStorage.getItem(`lj:${MARTA.id}:records`)).toBe('unsent');
});

test('a keychain that fails once does not cost the session', async () => {
  const app = restartApp();
  app.keychain.getItemAsync.mockRejectedValueOnce(new Error('Locked'));
  await expect(app.sealedStorage.getItem(SESSION_KEY)).rejects.toThrow('Locked');
  expect(await app.sealedStorage.getItem(SESSION_KEY)).toBe(SESSION);
});
