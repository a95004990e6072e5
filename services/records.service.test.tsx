import AsyncStorage from '@react-native-async-storage/async-storage';
import { addNetworkStateListener } from 'expo-network';
import { AppState } from 'react-native';

import { closeRecords, openRecords, records, syncState, wipeRecords } from './records.service';
import { getSupabase } from './supabase.service';

jest.mock('expo-network', () => ({ addNetworkStateListener: jest.fn(() => ({ remove() {} })) }));
jest.mock('expo-crypto', () => ({
  getRandomValues: (bytes) => require('node:crypto').randomFillSync(bytes),
}));
jest.mock('./exports.service', () => ({ forgetExports: async () => {} }));
// Each try at a sync asks for the client, and gets no further.
jest.mock('./supabase.service', () => ({
  getSupabase: jest.fn(() => Promise.reject(new Error('No client'))),
}));

const BIA = { nickname: 'Bia', schoolYear: 'y1', avatarKey: 'fox', classId: null };
const open = (id) => openRecords({ id, role: 'parent', displayName: id }, { onAccountBlocked() {} });

beforeEach(async () => {
  jest.useFakeTimers();
  await AsyncStorage.clear();
});
afterEach(closeRecords);

test.each([
  ['a change', () => records().changes.saveChild(BIA)],
  ['a reconnection', () => addNetworkStateListener.mock.lastCall[0]({ isConnected: true })],
  ['the foreground', () => AppState.addEventListener.mock.lastCall[1]('active')],
])('%s starts a sync without waiting for the backoff', async (_cause, happen) => {
  await open('marta');
  await jest.advanceTimersByTimeAsync(10);
  getSupabase.mockClear();

  await happen();
  await jest.advanceTimersByTimeAsync(10);
  expect(getSupabase).toHaveBeenCalledTimes(1);
});

test("wiping one account leaves another's unsent work", async () => {
  for (const id of ['marta', 'rita']) {
    await open(id);
    await records().changes.saveChild(BIA);
  }
  await wipeRecords('rita');
  expect((await AsyncStorage.getAllKeys()).join()).not.toContain('rita');

  await open('marta');
  expect(syncState.getState().waiting).toBe(1);
});
