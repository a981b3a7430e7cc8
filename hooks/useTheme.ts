import { use } from 'react';
import { useColorScheme } from 'react-native';

import { THEME_COLORS, type Colors } from '@/constants/colors';
import { ThemeContext } from '@/context/ThemeContext';
import type { ThemeName } from '@/lib/settings/settings';

interface Theme {
  themeName: ThemeName;
  colors: Colors;
  isDark: boolean;
}

export function useTheme(): Theme {
  const systemThemeName = useColorScheme() === 'dark' ? 'night' : 'light';
  const themeName = use(ThemeContext) ?? systemThemeName;
  return { themeName, colors: THEME_COLORS[themeName], isDark: themeName === 'night' };
}
