import type { ThemeName } from '@/lib/settings/settings';

const LIGHT_COLORS = {
  background: '#FAF7F2',
  surface: '#FFFFFF',
  surfaceVariant: '#F1ECE3',
  accentContainer: '#FAEFCF',
  /** Behind a search match, which is set in `textPrimary`. */
  highlight: '#F8E09A',
  textPrimary: '#2E2925',
  textSecondary: '#6B625A',
  accent: '#83600A',
  onAccent: '#FFFFFF',
  error: '#B3261E',
  success: '#27693F',
  outline: '#E6E0D6',
};

export type Colors = typeof LIGHT_COLORS;
export type ColorName = keyof Colors;

/** In each theme, every text color reaches a contrast of 4.5:1 on every background color. */
export const THEME_COLORS: Record<ThemeName, Colors> = {
  light: LIGHT_COLORS,
  sepia: {
    background: '#F4EBD6',
    surface: '#FBF5E4',
    surfaceVariant: '#EADDC0',
    accentContainer: '#EEDDB8',
    highlight: '#EBCD85',
    textPrimary: '#40311F',
    textSecondary: '#6A583F',
    accent: '#7C4E20',
    onAccent: '#FBF5E4',
    error: '#A3241C',
    success: '#2F6238',
    outline: '#E0D1B0',
  },
  night: {
    background: '#191614',
    surface: '#26221F',
    surfaceVariant: '#342E2A',
    accentContainer: '#3B2C10',
    highlight: '#664C14',
    textPrimary: '#EDE8E1',
    textSecondary: '#B0A79E',
    accent: '#E6B950',
    onAccent: '#191614',
    error: '#F59088',
    success: '#7CCB98',
    outline: '#3B3530',
  },
};

/** The colors of the app icon and of the lettering on typeset covers. */
export const BRAND_COLORS = { gold: '#F3DFA6', burgundy: '#6B1F2A' } as const;

/** Shows on any background, such as a white or black cover or a cover's tint. */
export const TRANSLUCENT_OUTLINE_COLOR = '#8080802E';
