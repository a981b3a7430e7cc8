import { LocaleContext } from '@/context/LocaleContext';
import type { Locale } from '@/lib/i18n/createLocale';

import { useRequiredContext } from './useRequiredContext';

export function useLocale(): Locale {
  return useRequiredContext(LocaleContext);
}
