import type { ResourceLanguage } from 'i18next';

import type { UiLanguage } from '@/lib/i18n/languages';

import ar from './ar';
import de from './de';
import en from './en';
import fr from './fr';
import it from './it';
import nl from './nl';

export const RESOURCES = { en, ar, de, fr, it, nl } satisfies Record<UiLanguage, ResourceLanguage>;
