import { createContext } from 'react';

import type { Locale } from '@/lib/i18n/createLocale';

export const LocaleContext = createContext<Locale | null>(null);
LocaleContext.displayName = 'LocaleContext';
