export const UI_LANGUAGES = ['en', 'ar', 'de', 'fr', 'it', 'nl'] as const;
export type UiLanguage = (typeof UI_LANGUAGES)[number];

export type Direction = 'ltr' | 'rtl';

interface LanguageProfile {
  /** The language's name in that language. */
  nativeName: string;
  direction: Direction;
  /** BCP 47 tag passed to `Intl`. Egyptian Arabic has the Gregorian calendar and the month names that Copts use. */
  intlLocale: string;
}

export const LANGUAGE_PROFILES: Record<UiLanguage, LanguageProfile> = {
  en: { nativeName: 'English', direction: 'ltr', intlLocale: 'en' },
  ar: { nativeName: 'العربية', direction: 'rtl', intlLocale: 'ar-EG' },
  de: { nativeName: 'Deutsch', direction: 'ltr', intlLocale: 'de' },
  fr: { nativeName: 'Français', direction: 'ltr', intlLocale: 'fr' },
  it: { nativeName: 'Italiano', direction: 'ltr', intlLocale: 'it' },
  nl: { nativeName: 'Nederlands', direction: 'ltr', intlLocale: 'nl' },
};

function isUiLanguage(languageCode: string | null): languageCode is UiLanguage {
  return UI_LANGUAGES.some((language) => language === languageCode);
}

/** Returns the first supported language among the device's ISO 639 codes, else English. */
export function selectDeviceLanguage(languageCodes: (string | null)[]): UiLanguage {
  return languageCodes.find(isUiLanguage) ?? 'en';
}
