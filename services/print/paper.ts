import { Urbanist_500Medium } from '@expo-google-fonts/urbanist/500Medium';
import { Urbanist_700Bold } from '@expo-google-fonts/urbanist/700Bold';
import { Asset } from 'expo-asset';

import type { PrintSetup } from '@/types/print.types';

/** In points. */
export const PAGE_MARGIN = 32;

export async function embedFonts(toDataUrl: (font: Asset) => Promise<string>): Promise<PrintSetup['fonts']> {
  const [regular, bold] = await Promise.all([
    toDataUrl(Asset.fromModule(Urbanist_500Medium)),
    toDataUrl(Asset.fromModule(Urbanist_700Bold)),
  ]);
  return { regular, bold };
}
