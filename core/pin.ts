import { create } from 'zustand';

import { pinWaitMs } from '@/domain/pinWait';
import { deviceValue } from '@/services/deviceValue.service';
import { matchesPin } from '@/services/pin.service';

export { hashPin } from '@/services/pin.service';

interface PinTries {
  failures: number;
  /** No PIN is accepted before this time. */
  waitUntil: number;
}

const NO_FAILURES: PinTries = { failures: 0, waitUntil: 0 };
const storedTries = deviceValue('pinTries', NO_FAILURES);

export const usePinTries = create<PinTries & { accountId: string | null }>(() => ({
  ...NO_FAILURES,
  accountId: null,
}));

async function keepTries(tries: PinTries): Promise<void> {
  await storedTries.write(usePinTries.getState().accountId, tries);
  usePinTries.setState(tries);
}

export async function restorePinTries(accountId: string): Promise<void> {
  const { failures, waitUntil } = await storedTries.read(accountId);
  // A clock that was put back must not stretch the wait.
  const latest = Date.now() + pinWaitMs(failures);
  usePinTries.setState({ accountId, failures, waitUntil: Math.min(waitUntil, latest) });
}

export const forgetPinTries = () => keepTries(NO_FAILURES);

export async function tryPin(pin: string, pinHash: string): Promise<boolean> {
  if (Date.now() < usePinTries.getState().waitUntil) return false;
  if (await matchesPin(pin, pinHash)) {
    await forgetPinTries();
    return true;
  }
  const failures = usePinTries.getState().failures + 1;
  const wait = pinWaitMs(failures);
  await keepTries({ failures, waitUntil: wait > 0 ? Date.now() + wait : 0 });
  return false;
}
