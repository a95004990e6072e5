import { createContext, useContext } from 'react';

import type { ExitTarget } from '@/core/childMode';

/** What the PIN is asked for: to leave child mode for a screen, or to open the adult's part inside it. */
export type PinRequest = { leaveTo: ExitTarget } | { onUnlock: () => void };

export const AskPinContext = createContext<(request: PinRequest) => void>(() => undefined);
export const useAskPin = () => useContext(AskPinContext);

export const PausedContext = createContext(false);
/** True while the PIN prompt covers child mode or the app is in the background. */
export const usePaused = () => useContext(PausedContext);
