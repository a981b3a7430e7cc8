import { useMemo, type ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';

import { LocaleContext } from '@/context/LocaleContext';
import { createLocale } from '@/lib/i18n/createLocale';
import type { DigitStyle } from '@/lib/i18n/digits';
import type { UiLanguage } from '@/lib/i18n/languages';

interface TranslationProviderProps {
  language: UiLanguage;
  digitStyle?: DigitStyle;
  children: ReactNode;
}

export function TranslationProvider({ language, digitStyle, children }: TranslationProviderProps) {
  const locale = useMemo(() => createLocale(language, digitStyle), [language, digitStyle]);

  return (
    <LocaleContext value={locale}>
      <I18nextProvider i18n={locale.i18n}>{children}</I18nextProvider>
    </LocaleContext>
  );
}
