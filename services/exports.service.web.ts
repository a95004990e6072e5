import { removePrintFrame } from './print/printFrame';

/** A browser keeps no exported file, only the hidden frame that was last printed. */
export async function forgetExports(_childId?: string): Promise<void> {
  removePrintFrame();
}
