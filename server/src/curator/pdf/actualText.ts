import { pdfium, readBytes } from './pdfium';

const ACTUAL_TEXT_KEY = 'ActualText';

/** A marked-content span whose /ActualText replaces the text of all its glyphs. Chromium writes one per cluster. */
export interface ActualTextSpan {
  mark: number;
  text: string;
}

/**
 * Removes the ActualText spans from the loaded page and returns them by text object. With a span in place, PDFium
 * reports the position of its first glyph only, which in Arabic is often a dot and not the letter.
 */
export function detachActualText(textObjects: number[]): Map<number, ActualTextSpan> {
  const spans = new Map<number, ActualTextSpan>();
  for (const textObject of textObjects) {
    const span = findSpan(textObject);
    if (span) spans.set(textObject, span);
  }
  // The objects of a span share one list of marks, so no mark is removed until all have been read.
  for (const [textObject, { mark }] of spans) pdfium.FPDFPageObj_RemoveMark(textObject, mark);
  return spans;
}

function findSpan(textObject: number): ActualTextSpan | undefined {
  for (let index = 0; index < pdfium.FPDFPageObj_CountMarks(textObject); index++) {
    const mark = pdfium.FPDFPageObj_GetMark(textObject, index);
    const bytes = readBytes((...output) => pdfium.FPDFPageObjMark_GetParamBlobValue(mark, ACTUAL_TEXT_KEY, ...output));
    if (bytes.length > 0) return { mark, text: decodeTextString(bytes) };
  }
  return undefined;
}

/** A PDF text string is UTF-16BE after a byte order mark, and otherwise close to Latin-1. */
function decodeTextString(bytes: Buffer): string {
  return new TextDecoder(bytes[0] === 0xfe && bytes[1] === 0xff ? 'utf-16be' : 'latin1').decode(bytes);
}
