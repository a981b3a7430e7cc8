import { LocaleProvider, Stack } from 'expo-router';
import { StatusBar } from 'expo-status-bar';

import { OverlayHost } from '@/components/ui/OverlayHost';
import { useLocale } from '@/hooks/useLocale';
import { useTheme } from '@/hooks/useTheme';

import { AppEffects } from './AppEffects';
import { QueryProvider } from './QueryProvider';

export function RootNavigator() {
  const { direction } = useLocale();
  const { colors } = useTheme();

  return (
    <LocaleProvider direction={direction}>
      <StatusBar style="auto" />
      <QueryProvider>
        <OverlayHost>
          <AppEffects />
          <Stack screenOptions={{ headerShown: false, contentStyle: { backgroundColor: colors.background } }} />
        </OverlayHost>
      </QueryProvider>
    </LocaleProvider>
  );
}
