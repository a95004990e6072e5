import { createContext, useContext } from 'react';

import { lightPalette, type Palette } from '@/utils/tokens';

/** The root provides the system's scheme, or light in child mode. */
export const PaletteContext = createContext(lightPalette);

export function usePalette(): Palette {
  return useContext(PaletteContext);
}
