import { UNKNOWN_CHARACTER, type Glyph } from '../pdf/readGlyphs';
import { ARABIC_LETTER } from './scripts';

/** No Arabic letter is as flat as this; the kashida, a plain stroke, is. */
const MAX_KASHIDA_HEIGHT_EM = 0.14;
/** Covers the rounding of coordinates in a PDF. */
const SAME_POSITION_EM = 0.02;

const FIRST_PRESENTATION_FORM = 0xfb50;
const LAST_PRESENTATION_FORM = 0xfefc;

/** The letter sequences, in logical order, for which Unicode has a presentation form. */
const PRESENTATION_FORM_TEXTS = new Set(
  Array.from({ length: LAST_PRESENTATION_FORM - FIRST_PRESENTATION_FORM + 1 }, (_, offset) =>
    String.fromCharCode(FIRST_PRESENTATION_FORM + offset).normalize('NFKC'),
  ),
);

/**
 * PDFium reverses right-to-left text character by character, which also reverses the letters inside a ligature. A
 * ligature stored as a presentation form is the exception, because PDFium expands it afterwards.
 */
export function restoreLigatureOrder(glyph: Glyph): Glyph {
  if (glyph.text.length < 2 || !ARABIC_LETTER.test(glyph.text)) return glyph;

  const reversedText = Array.from(glyph.text).reverse().join('');
  const isInOrder = PRESENTATION_FORM_TEXTS.has(glyph.text.normalize()) && !PRESENTATION_FORM_TEXTS.has(reversedText);
  return isInOrder ? glyph : { ...glyph, text: reversedText };
}

/** Word and Acrobat map the kashida glyph to an unrelated letter, or to nothing. Its width still joins the word. */
export function clearMismappedKashida(glyph: Glyph): Glyph {
  const isFlat = glyph.outlineHeight > 0 && glyph.outlineHeight < MAX_KASHIDA_HEIGHT_EM * glyph.run.fontSize;
  return isFlat && (glyph.text === UNKNOWN_CHARACTER || ARABIC_LETTER.test(glyph.text))
    ? { ...glyph, text: '' }
    : glyph;
}

/** Word maps some marks and dots to a space, which would split the word. A real space has no outline. */
export function clearMismappedSpace(glyph: Glyph): Glyph {
  return glyph.text === ' ' && glyph.outlineHeight > 0 ? { ...glyph, text: '' } : glyph;
}

/** Word ends a run of vowelled text with a space that is drawn on top of a letter. `line` is sorted. */
export function removeOverlaidSpaces(line: Glyph[]): Glyph[] {
  return line.filter((glyph, index) => {
    const isUnderSpace = (neighbor?: Glyph) =>
      neighbor && neighbor.text !== ' ' && Math.abs(neighbor.left - glyph.left) < SAME_POSITION_EM * glyph.run.fontSize;
    return glyph.text !== ' ' || ![line[index - 1], line[index + 1]].some(isUnderSpace);
  });
}

/** Removes the kashidas that stretch a word, and keeps one that ends an abbreviation or stands for a dash. */
export function removeKashidas(text: string): string {
  return text.replace(/(?<=[\p{Lo}\p{M}])\u0640+(?=[\p{Lo}\p{M}])/gu, '');
}
