import { createContext, type PropsWithChildren, use } from 'react';
import { useColorScheme } from 'react-native';

import { palettes } from '@/constants/theme';

const PaletteContext = createContext(palettes.light);

export function PaletteProvider({ children }: PropsWithChildren) {
  const palette = useColorScheme() === 'dark' ? palettes.dark : palettes.light;
  return <PaletteContext value={palette}>{children}</PaletteContext>;
}

export const usePalette = () => use(PaletteContext);

export const useScheme = () => (usePalette() === palettes.dark ? 'dark' : 'light');
