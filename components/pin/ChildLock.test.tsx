import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { BackHandler, Text } from 'react-native';

import { useChildMode } from '@/core/childMode';
import { hashPin } from '@/core/pin';
import { useAccount } from '@/hooks/useRecords';

import { ChildLock } from './ChildLock';

jest.mock('@/hooks/useRecords');
jest.mock('expo-crypto', () => {
  const { createHash, randomBytes, randomUUID } = require('node:crypto');
  return {
    CryptoDigestAlgorithm: { SHA256: 'sha256' },
    digestStringAsync: async (algorithm, text) => createHash(algorithm).update(text).digest('hex'),
    getRandomBytes: randomBytes,
    randomUUID,
  };
});

async function type(pin) {
  for (const digit of pin) await act(async () => fireEvent.press(screen.getByLabelText(digit)));
}

test("Android's back button asks for the PIN, and only the right one leaves", async () => {
  jest.useFakeTimers();
  const listen = jest.spyOn(BackHandler, 'addEventListener');
  useAccount.mockReturnValue({ data: { pinHash: await hashPin('2580') } });
  useChildMode.getState().enter({ kind: 'diagnostic', childId: 'bia', assessmentId: 'first' });
  render(
    <QueryClientProvider client={new QueryClient()}>
      <ChildLock leaveTo="overview">
        <Text>pergunta</Text>
      </ChildLock>
    </QueryClientProvider>,
  );

  const [, onBack] = listen.mock.lastCall;
  await act(async () => expect(onBack()).toBe(true));
  expect(screen.queryByText('pergunta')).toBeNull();
  await type('1111');
  await screen.findByText(/PIN errado/);
  expect(useChildMode.getState().task).not.toBeNull();
  await type('2580');
  expect(useChildMode.getState()).toMatchObject({ task: null, exit: { childId: 'bia', to: 'overview' } });
});
