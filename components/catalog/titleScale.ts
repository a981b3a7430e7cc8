/** Average advance, in dp, of a letter in the `bookTitleSmall` variant. */
const LETTER_WIDTH = 7.6;

/** Estimates the largest scale of `bookTitleSmall` at which no word of `title` breaks on a line of `lineWidth`. */
export function getMaxTitleScale(title: string, lineWidth: number): number {
  const words = title.replace(/\p{M}/gu, '').split(/[\s-]+/);
  return lineWidth / (LETTER_WIDTH * Math.max(...words.map((word) => word.length)));
}
