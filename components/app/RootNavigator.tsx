import { DarkTheme, DefaultTheme, LocaleProvider, Stack, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';

import { OverlayHost } from '@/components/ui/OverlayHost';
import { useLocale } from '@/hooks/useLocale';
import { useTheme } from '@/hooks/useTheme';

import { AppEffects } from './AppEffects';
import { QueryProvider } from './QueryProvider';

export function RootNavigator() {
  const { direction } = useLocale();
  const { colors, isDark } = useTheme();
  const navigationTheme = isDark ? DarkTheme : DefaultTheme;

  return (
    <LocaleProvider direction={direction}>
      <StatusBar style="auto" />
      <QueryProvider>
        <OverlayHost>
          <AppEffects />
          <ThemeProvider
            value={{ ...navigationTheme, colors: { ...navigationTheme.colors, background: colors.background } }}
          >
            <Stack screenOptions={{ headerShown: false }} />
          </ThemeProvider>
        </OverlayHost>
      </QueryProvider>
    </LocaleProvider>
  );
}
