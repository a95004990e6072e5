import { useSyncExternalStore } from 'react';

import { usePinTries } from '@/core/pin';

function onEachTick(notify: () => void) {
  const ticker = setInterval(notify, 250);
  return () => clearInterval(ticker);
}

/** How long until the keypad takes a PIN again, in milliseconds, rounded up to a second. */
export function usePinWait(): number {
  const waitUntil = usePinTries((tries) => tries.waitUntil);
  return useSyncExternalStore(onEachTick, () =>
    Math.max(0, Math.ceil((waitUntil - Date.now()) / 1000) * 1000),
  );
}
