import { createContext, use } from 'react';

import { PALETTES, type Palette } from '@/lib/theme/palette';

export const PaletteContext = createContext<Palette>(PALETTES.light);

export function usePalette(): Palette {
  return use(PaletteContext);
}
