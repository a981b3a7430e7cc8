import './pluralRulesPolyfill';

import { createInstance, type FormatterModule, type i18n } from 'i18next';

import { RESOURCES } from '@/locales';

import { isolateText } from './bidi';
import type { DigitStyle } from './digits';
import { createFormatter, createNumberFormatter, type Formatter } from './formatter';
import { LANGUAGE_PROFILES, type Direction, type UiLanguage } from './languages';

export interface Locale {
  language: UiLanguage;
  direction: Direction;
  i18n: i18n;
  formatter: Formatter;
}

/** Gives every interpolated number the locale's digits, and isolates every interpolated value. */
function createInterpolationModule(formatNumber: (value: number) => string, direction: Direction): FormatterModule {
  const ignoreCall = () => undefined;
  return {
    type: 'formatter',
    init: ignoreCall,
    add: ignoreCall,
    addCached: ignoreCall,
    format: (value: unknown) => isolateText(typeof value === 'number' ? formatNumber(value) : String(value), direction),
  };
}

/** Builds the translations and formats of one language, synchronously, so that no frame shows another. */
export function createLocale(language: UiLanguage, arabicDigitStyle: DigitStyle = 'arabicIndic'): Locale {
  const { direction, intlLocale } = LANGUAGE_PROFILES[language];
  const numberOptions = { intlLocale, digitStyle: language === 'ar' ? arabicDigitStyle : 'western' };

  const i18n = createInstance().use(createInterpolationModule(createNumberFormatter(numberOptions), direction));
  void i18n.init({
    lng: language,
    fallbackLng: 'en',
    resources: RESOURCES,
    defaultNS: 'common',
    initAsync: false,
    interpolation: { escapeValue: false, alwaysFormat: true },
  });

  return { language, direction, i18n, formatter: createFormatter(numberOptions, i18n.t) };
}
