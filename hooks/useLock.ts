import { createContext, useContext, useEffect, useEffectEvent, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import type { ExitTarget } from '@/core/childMode';
import { guardBack } from '@/services/backGuard.service';

/** What the PIN is asked for: to leave child mode for a screen, or to open the adult's part inside it. */
export type PinRequest = { leaveTo: ExitTarget } | { onUnlock: () => void };

export const AskPinContext = createContext<(request: PinRequest) => void>(() => undefined);
export const useAskPin = () => useContext(AskPinContext);

export const PausedContext = createContext(false);
/** True while the PIN prompt covers child mode or the app is in the background. */
export const usePaused = () => useContext(PausedContext);

export function useBackGuard(onBack: () => void): void {
  const handle = useEffectEvent(onBack);
  useEffect(() => guardBack(() => handle()), []);
}

function onAppStateChange(notify: () => void) {
  const subscription = AppState.addEventListener('change', notify);
  return () => subscription.remove();
}

/** True while the app is in the background, or under a call or the app switcher. */
export function useIsAway(): boolean {
  return useSyncExternalStore(onAppStateChange, () =>
    ['background', 'inactive'].includes(AppState.currentState),
  );
}
