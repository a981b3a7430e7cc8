import type { BookSummary } from './book';

const COVER_ASPECT_RATIO = 2 / 3;

/** Cropping this much of a page, as for A4 or A5, removes only margins. */
const MAX_CROPPED_FRACTION = 0.08;

/** Dark enough for gold lettering. */
const BINDING_COLORS = [
  '#6B1F2A',
  '#74461B',
  '#1F4A3D',
  '#1F3358',
  '#4A2A55',
  '#234A52',
  '#33305F',
  '#3B4A1F',
] as const;

/** A color whose RGB channels differ by less than this looks white, gray or black. */
const MIN_CHROMA = 24;
/** Gold lettering is legible on a color whose RGB channels add up to at most this. */
const MAX_DARK_CHANNEL_SUM = 220;

/** The server quantizes `coverColor`, so a white page has #f8f8f8. */
const NEAR_WHITE_PATTERN = /^#(f.){3}$/i;

/** `crop` fills the cover, `pad` extends the image with its own color, and `inset` draws it on a typeset cover. */
type CoverFit = 'crop' | 'pad' | 'inset';

export function getCoverHeight(width: number): number {
  return Math.round(width / COVER_ASPECT_RATIO);
}

export function selectCoverFit(imageAspectRatio = COVER_ASPECT_RATIO): CoverFit {
  if (imageAspectRatio >= 1) return 'inset';
  const visibleFraction = Math.min(imageAspectRatio / COVER_ASPECT_RATIO, COVER_ASPECT_RATIO / imageAspectRatio);
  return 1 - visibleFraction <= MAX_CROPPED_FRACTION ? 'crop' : 'pad';
}

function classifyColor(hexColor: string): 'neutral' | 'dark' | 'light' {
  const channels = [1, 3, 5].map((offset) => parseInt(hexColor.slice(offset, offset + 2), 16));
  if (Math.max(...channels) - Math.min(...channels) < MIN_CHROMA) return 'neutral';
  return channels.reduce((sum, channel) => sum + channel) <= MAX_DARK_CHANNEL_SUM ? 'dark' : 'light';
}

/** Returns the color of a typeset cover: that of the real cover if it is dark, else one derived from `id`. */
export function getBindingColor({ id, coverColor }: BookSummary): string {
  if (coverColor && classifyColor(coverColor) === 'dark') return coverColor;
  const checksum = [...id].reduce((sum, character) => sum + character.charCodeAt(0), 0);
  return BINDING_COLORS[checksum % BINDING_COLORS.length] ?? BINDING_COLORS[0];
}

/** Returns the color around a padded image, which also fills the cover while the image loads. */
export function getPaddingColor(book: BookSummary): string {
  return book.coverColor?.replace(NEAR_WHITE_PATTERN, '#FFFFFF') ?? getBindingColor(book);
}

/** Returns the `#rrggbb` color behind a book: that of its cover, unless the cover is white, gray or black. */
export function getTintColor(book: BookSummary): string {
  const { coverColor } = book;
  return coverColor && classifyColor(coverColor) !== 'neutral' ? coverColor : getBindingColor(book);
}
