import { DMSans_400Regular } from '@expo-google-fonts/dm-sans/400Regular';
import { DMSans_600SemiBold } from '@expo-google-fonts/dm-sans/600SemiBold';
import { DMSans_700Bold } from '@expo-google-fonts/dm-sans/700Bold';
import { useColorScheme } from 'react-native';

import { PALETTES, type Palette } from './tokens';

export * from './tokens';

export const FONT_FILES = { DMSans_400Regular, DMSans_600SemiBold, DMSans_700Bold };

/** For what takes a colour as a value and not as a class. */
export function usePalette(): Palette {
  return PALETTES[useColorScheme() === 'dark' ? 'dark' : 'light'];
}
