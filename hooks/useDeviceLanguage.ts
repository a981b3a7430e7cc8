import { useLocales } from 'expo-localization';

import { selectDeviceLanguage, type UiLanguage } from '@/lib/i18n/languages';

export function useDeviceLanguage(): UiLanguage {
  return selectDeviceLanguage(useLocales().map(({ languageCode }) => languageCode));
}
