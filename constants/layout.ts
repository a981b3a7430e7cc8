export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24 } as const;

export const RADIUS = { tile: 10, card: 14, sheet: 24, pill: 999 } as const;

export const SHADOW = {
  card: '0 1px 3px rgba(28, 25, 23, 0.06)',
  raised: '0 3px 8px rgba(28, 25, 23, 0.22)',
  sheet: '0 0 24px rgba(28, 25, 23, 0.16)',
} as const;

export const MIN_TOUCH_SIZE = 44;

/** From this window width, screens use the side rail and their wide layouts. */
export const WIDE_LAYOUT_MIN_WIDTH = 768;

export const SIDE_RAIL_WIDTH = 96;

/** Keeps lines of text readable on a tablet. */
export const MAX_CONTENT_WIDTH = 760;

export const ANIMATION_DURATION_MS = 180;
