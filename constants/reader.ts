/** Surrounds the pages. It is light in every theme, because the theme's tint is applied over it. */
export const VIEWER_BACKGROUND_COLOR = '#F1EFEB';

/** Gap between two pages, in dp. */
export const PAGE_SPACING = 10;

/** Makes the footnotes of an A4 page legible on a small phone. */
export const MAX_ZOOM = 4;
