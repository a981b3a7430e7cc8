import { boolean, number, object, string, type InferType } from 'yup';

import { DIGIT_STYLES } from '@/lib/i18n/digits';
import { UI_LANGUAGES } from '@/lib/i18n/languages';

export const THEME_NAMES = ['light', 'sepia', 'night'] as const;
export type ThemeName = (typeof THEME_NAMES)[number];

export const SCROLL_MODES = ['paged', 'continuous'] as const;
export type ScrollMode = (typeof SCROLL_MODES)[number];

export const MIN_BRIGHTNESS = 0.2;
export const MAX_BRIGHTNESS = 1;

const settingSchemas = {
  uiLanguage: string()
    .oneOf(['device', ...UI_LANGUAGES] as const)
    .default('device'),
  /** Applies to the Arabic interface only. */
  digitStyle: string().oneOf(DIGIT_STYLES).default('arabicIndic'),
  theme: string().oneOf(THEME_NAMES).default('light'),
  /** `null` leaves the screen at the system's brightness. */
  brightness: number().min(MIN_BRIGHTNESS).max(MAX_BRIGHTNESS).nullable().default(null),
  scrollMode: string().oneOf(SCROLL_MODES).default('paged'),
  wifiOnly: boolean().default(false),
  /** Stops the indexing of books that are not downloaded. */
  indexingPaused: boolean().default(false),
  /** The reader agreed to a search index above its size limit. */
  largeIndexAllowed: boolean().default(false),
  syncEnabled: boolean().default(false),
};

const settingsSchema = object(settingSchemas);

export type Settings = InferType<typeof settingsSchema>;

/** Keeps each valid stored value. A missing or invalid one takes its default. */
export function parseSettings(storedValues: Record<string, unknown>): Settings {
  const validEntries = Object.entries(settingSchemas)
    .filter(([key, schema]) => schema.isValidSync(storedValues[key], { strict: true }))
    .map(([key]) => [key, storedValues[key]]);
  return settingsSchema.cast(Object.fromEntries(validEntries));
}
