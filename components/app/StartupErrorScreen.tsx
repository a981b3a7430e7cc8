import { SafeAreaProvider } from 'react-native-safe-area-context';

import { useDeviceLanguage } from '@/hooks/useDeviceLanguage';

import { ErrorScreen } from './ErrorScreen';
import { TranslationProvider } from './TranslationProvider';

/** Shown when storage cannot be opened. The settings are unavailable then, so it uses the device's language. */
export function StartupErrorScreen({ onRetry }: { onRetry: () => void }) {
  const language = useDeviceLanguage();

  return (
    <TranslationProvider language={language}>
      <SafeAreaProvider>
        <ErrorScreen onRetry={onRetry} />
      </SafeAreaProvider>
    </TranslationProvider>
  );
}
