import { cleanText } from '../cleanText';
import type { OcrWord } from './OcrEngine';

/** Pictures, and text in a script that the model does not know, score below this. */
const MIN_PAGE_CONFIDENCE = 0.55;
/** Lower than for a page, because a few misread words pull down a line that is otherwise right. */
const MIN_LINE_CONFIDENCE = 0.4;
/** Specks and ornaments are read as one or two characters. */
const WORD = /(\p{L}\p{M}*){3}/u;

/** Returns the recognized text of a page without its noise, or '' if the page as a whole is noise. */
export function joinOcrLines(lines: OcrWord[][]): string {
  const linesWithWords = lines.filter((words) => words.some(({ text }) => WORD.test(text)));
  if (getMeanConfidence(linesWithWords.flat()) < MIN_PAGE_CONFIDENCE) return '';

  const confidentLines = linesWithWords.filter((words) => getMeanConfidence(words) >= MIN_LINE_CONFIDENCE);
  const lineTexts = confidentLines.map((words) => words.map(({ text }) => text).join(' '));
  return restoreArabicCommas(cleanText(lineTexts.join('\n')));
}

/** Tesseract reads the Arabic comma as a Latin one or as a closing guillemet. One that ends a quotation is kept. */
function restoreArabicCommas(text: string): string {
  return text.replace(/(?<=\p{Script=Arabic}\p{M}* ?)(,|(?<!«[^»]*)»)/gu, '،');
}

function getMeanConfidence(words: OcrWord[]): number {
  return words.reduce((sum, { confidence }) => sum + confidence, 0) / Math.max(1, words.length);
}
