import { Asset } from 'expo-asset';

import type { PrintSetup } from '@/types/print.types';

/** In points. */
export const PAGE_MARGIN = 32;

export async function embedFonts(toDataUrl: (font: Asset) => Promise<string>): Promise<PrintSetup['fonts']> {
  const [regular, bold] = await Promise.all([
    toDataUrl(Asset.fromModule(require('@/assets/fonts/Urbanist_500Medium.ttf'))),
    toDataUrl(Asset.fromModule(require('@/assets/fonts/Urbanist_700Bold.ttf'))),
  ]);
  return { regular, bold };
}
