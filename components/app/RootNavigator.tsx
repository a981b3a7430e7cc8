import { LocaleProvider, Stack } from 'expo-router';
import { StatusBar } from 'expo-status-bar';

import { SheetHost } from '@/components/ui/SheetHost';
import { ToastHost } from '@/components/ui/ToastHost';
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
      <ToastHost>
        <QueryProvider>
          <AppEffects />
          <SheetHost>
            <Stack screenOptions={{ headerShown: false, contentStyle: { backgroundColor: colors.background } }} />
          </SheetHost>
        </QueryProvider>
      </ToastHost>
    </LocaleProvider>
  );
}
