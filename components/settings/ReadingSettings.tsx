import GalleryVertical from 'lucide-react-native/icons/gallery-vertical';
import Hash from 'lucide-react-native/icons/hash';
import Languages from 'lucide-react-native/icons/languages';
import SunMoon from 'lucide-react-native/icons/sun-moon';
import { useTranslation } from 'react-i18next';

import { CardList } from '@/components/ui/CardList';
import { useDeviceLanguage } from '@/hooks/useDeviceLanguage';
import { useLocale } from '@/hooks/useLocale';
import { useSettingControl } from '@/hooks/useSettings';
import { convertDigits, DIGIT_STYLES } from '@/lib/i18n/digits';
import { LANGUAGE_PROFILES, UI_LANGUAGES } from '@/lib/i18n/languages';
import { SCROLL_MODES, THEME_NAMES } from '@/lib/settings/settings';

import { OptionRow } from './OptionRow';

const DIGIT_SAMPLE = '0123456789';

export function ReadingSettings() {
  const { t } = useTranslation(['settings', 'common']);
  const { language } = useLocale();
  const deviceLanguageName = LANGUAGE_PROFILES[useDeviceLanguage()].nativeName;
  const languageControl = useSettingControl('uiLanguage');
  const digitControl = useSettingControl('digitStyle');
  const themeControl = useSettingControl('theme');
  const scrollModeControl = useSettingControl('scrollMode');

  const languageOptions = [
    { value: 'device' as const, label: t('deviceLanguage'), description: deviceLanguageName },
    ...UI_LANGUAGES.map((value) => ({ value, label: LANGUAGE_PROFILES[value].nativeName })),
  ];
  const digitOptions = DIGIT_STYLES.map((value) => ({
    value,
    label: t(`digitStyles.${value}`),
    description: convertDigits(DIGIT_SAMPLE, value),
  }));
  const themeOptions = THEME_NAMES.map((value) => ({ value, label: t(`common:themes.${value}`) }));
  const scrollModeOptions = SCROLL_MODES.map((value) => ({ value, label: t(`common:scrollModes.${value}`) }));

  return (
    <CardList>
      <OptionRow icon={Languages} title={t('language')} options={languageOptions} {...languageControl} />
      {language === 'ar' && <OptionRow icon={Hash} title={t('digits')} options={digitOptions} {...digitControl} />}
      <OptionRow icon={SunMoon} title={t('readerTheme')} options={themeOptions} {...themeControl} />
      <OptionRow icon={GalleryVertical} title={t('scrollMode')} options={scrollModeOptions} {...scrollModeControl} />
    </CardList>
  );
}
