import { groupByKey } from '../groupByKey';
import { detachActualText, type ActualTextSpan } from './actualText';
import type { PdfPage } from './document';
import { readGlyphGeometry, readTextTransform, type GlyphGeometry, type TextTransform } from './glyphGeometry';
import { findObjects, listTopLevelObjects, OBJECT_TYPE } from './pageObjects';
import { pdfium, readString } from './pdfium';

/** The text of a glyph that the PDF does not map to Unicode. */
export const UNKNOWN_CHARACTER = '\ufffd';

/** A text object: the glyphs that one operator draws, in one font. */
export interface TextRun extends TextTransform {
  textObject: number;
  /** Position in the page's drawing order. */
  drawIndex: number;
  fontName: string;
  actualText?: ActualTextSpan;
}

export interface Glyph extends GlyphGeometry {
  /** Several characters for a ligature. */
  text: string;
  run: TextRun;
}

/** Returns the page's glyphs with their runs in drawing order. Call it once for each load of a page. */
export function readGlyphs(page: PdfPage): Glyph[] {
  const textObjects = findObjects(listTopLevelObjects(page), OBJECT_TYPE.text);
  const spans = detachActualText(textObjects);
  const textPage = pdfium.FPDFText_LoadPage(page.handle);
  try {
    const charIndexesByObject = groupCharIndexes(textPage);
    return textObjects.flatMap((textObject, drawIndex) => {
      const charIndexes = charIndexesByObject.get(textObject) ?? [];
      const [firstIndex] = charIndexes;
      if (firstIndex === undefined) return [];

      const font = { fontName: readFontName(textPage, firstIndex), ...readTextTransform(textPage, firstIndex) };
      const run = { textObject, drawIndex, actualText: spans.get(textObject), ...font };
      return readRunGlyphs(textPage, charIndexes, run);
    });
  } finally {
    pdfium.FPDFText_ClosePage(textPage);
  }
}

/** The spaces and line breaks that PDFium infers belong to no text object, so they end up in no run. */
function groupCharIndexes(textPage: number): Map<number, number[]> {
  const charIndexes = Array.from({ length: pdfium.FPDFText_CountChars(textPage) }, (_, charIndex) => charIndex);
  return groupByKey(charIndexes, (charIndex) => pdfium.FPDFText_GetTextObject(textPage, charIndex));
}

function readFontName(textPage: number, charIndex: number): string {
  return readString((pointer, size) => pdfium.FPDFText_GetFontInfo(textPage, charIndex, pointer, size, 0));
}

/** Characters with the same geometry are one glyph, even where PDFium's reordering has separated them. */
function readRunGlyphs(textPage: number, charIndexes: number[], run: TextRun): Glyph[] {
  const glyphs: Glyph[] = [];
  const glyphsByCenter = new Map<number, Glyph>();
  for (const charIndex of charIndexes) {
    const glyph = { text: readCharacter(textPage, charIndex), run, ...readGlyphGeometry(textPage, charIndex, run) };
    const sameGlyph = glyphsByCenter.get(glyph.outlineCenter);
    if (sameGlyph?.left === glyph.left && sameGlyph.baseline === glyph.baseline) {
      sameGlyph.text += glyph.text;
    } else {
      glyphs.push(glyph);
      glyphsByCenter.set(glyph.outlineCenter, glyph);
    }
  }
  return glyphs;
}

function readCharacter(textPage: number, charIndex: number): string {
  if (pdfium.FPDFText_HasUnicodeMapError(textPage, charIndex)) return UNKNOWN_CHARACTER;
  // PDFium replaces a line-end hyphen with a control character.
  if (pdfium.FPDFText_IsHyphen(textPage, charIndex)) return '-';
  return String.fromCodePoint(pdfium.FPDFText_GetUnicode(textPage, charIndex));
}
