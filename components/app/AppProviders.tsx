import type { PropsWithChildren } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { useDeviceLanguage } from '@/hooks/useDeviceLanguage';
import { useServices } from '@/hooks/useServices';
import { useSetting } from '@/hooks/useSettings';
import { LANGUAGE_PROFILES } from '@/lib/i18n/languages';

import { TranslationProvider } from './TranslationProvider';

/** The language and direction of everything on screen, the error boundary included. */
export function AppProviders({ children }: PropsWithChildren) {
  const { DirectionView } = useServices();
  const deviceLanguage = useDeviceLanguage();
  const languageSetting = useSetting('uiLanguage');
  const digitStyle = useSetting('digitStyle');
  const language = languageSetting === 'device' ? deviceLanguage : languageSetting;

  return (
    <TranslationProvider language={language} digitStyle={digitStyle}>
      <DirectionView direction={LANGUAGE_PROFILES[language].direction} style={styles.root}>
        <GestureHandlerRootView>{children}</GestureHandlerRootView>
      </DirectionView>
    </TranslationProvider>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
});
