import { createLocale } from '@/lib/i18n/createLocale';

/** The default `t` of steps that also run in other languages. */
export const translateToEnglish = createLocale('en').i18n.t;
