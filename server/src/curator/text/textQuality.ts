import type { BookLanguage } from '../../catalog/bookLanguage';
import { ARABIC_LETTER, countCharacters } from './scripts';
import type { TextLine } from './textLines';

/** Unmapped glyphs, and the accented letters that 8-bit Arabic text turns into when it is read as Latin-1. */
const SUSPECT_CHARACTER = /[\ufffd\p{Co}À-ÿ]/u;
const MAX_SUSPECT_RATIO = 0.6;
/** A shorter line can be a real word such as "été". */
const MIN_SUSPECT_COUNT = 4;

/** A word with the definite article, or one of the most frequent words, as foldArabic returns them. */
const COMMON_ARABIC_WORD = /^[وف]?([بك]?ال|لل|(في|من|علي|ان|لا|ما|عن|مع|يا|هو|هذا|كل|قد|لم|ا?بن[وه]?|ولد)$)/u;
/** Real Arabic has two to five such words in ten, and at most one when the letters are substituted. */
const MIN_COMMON_WORD_RATIO = 0.12;
/** Fewer words can be a list of names. */
const MIN_ARABIC_WORD_COUNT = 100;

/** Leaves out the lines of a page that are recognizably not text. This needs no OCR. */
export function selectReadableLines(lines: TextLine[]): TextLine[] {
  const arabicText = lines
    .filter(isArabicLine)
    .map(({ text }) => text)
    .join(' ');
  const candidates = isPlausibleArabic(arabicText) ? lines : lines.filter((line) => !isArabicLine(line));
  return candidates.filter(({ text }) => !isGarbled(text));
}

/**
 * Separates the lines that are printed in Arabic. On a page of an Arabic book with no Arabic letter at all, that may
 * be every line, because old Arabic fonts store their letters under Latin codes.
 */
export function partitionArabicLines(
  lines: TextLine[],
  language: BookLanguage,
): { arabicLines: TextLine[]; otherLines: TextLine[] } {
  if (language === 'ar' && !lines.some(isArabicLine)) return { arabicLines: lines, otherLines: [] };
  return { arabicLines: lines.filter(isArabicLine), otherLines: lines.filter((line) => !isArabicLine(line)) };
}

export function isArabicLine({ text }: TextLine): boolean {
  return ARABIC_LETTER.test(text);
}

/** Counts unmapped glyphs too. */
export function countLetters(lines: TextLine[]): number {
  return lines.reduce((count, { text }) => count + countCharacters(text, /[\p{L}\ufffd]/u), 0);
}

/** Removes the differences between two spellings of a word that search ignores too. */
export function foldArabic(text: string): string {
  return text
    .normalize('NFKD')
    .replace(/[\p{M}\u0640]/gu, '')
    .replace(/[ىی]/g, 'ي')
    .replace(/[ةھ]/g, 'ه')
    .replaceAll('ک', 'ك')
    .replaceAll('ٱ', 'ا');
}

function isGarbled(text: string): boolean {
  const suspectCount = countCharacters(text, SUSPECT_CHARACTER);
  return suspectCount >= MIN_SUSPECT_COUNT && suspectCount > MAX_SUSPECT_RATIO * countCharacters(text, /\S/u);
}

function isPlausibleArabic(text: string): boolean {
  const words = foldArabic(text)
    .split(/\P{L}+/u)
    .filter((word) => ARABIC_LETTER.test(word));
  const commonWords = words.filter((word) => COMMON_ARABIC_WORD.test(word));
  return words.length < MIN_ARABIC_WORD_COUNT || commonWords.length >= MIN_COMMON_WORD_RATIO * words.length;
}
