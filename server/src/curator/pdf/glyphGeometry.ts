import { projectBox, type Box } from './box';
import { pdfium, readNumbers } from './pdfium';

/** PDFium gives a glyph without an outline a nominal height of 0.001 em. */
const MIN_OUTLINE_HEIGHT_EM = 0.01;

/** Positions in points, on axes that are rotated with the text, so that sideways text looks upright. */
export interface GlyphGeometry {
  /** Start of the glyph's advance. */
  left: number;
  /** End of the glyph's advance or of its outline, whichever is further right. */
  right: number;
  baseline: number;
  /** Horizontal center of the outline. */
  outlineCenter: number;
  /** 0 for a blank glyph, and for a glyph that is missing because its font is not embedded. */
  outlineHeight: number;
}

export interface TextTransform {
  /** The em size on the page, in points. */
  fontSize: number;
  /** Counterclockwise rotation of the baseline, in radians. */
  angle: number;
}

export function readTextTransform(textPage: number, charIndex: number): TextTransform {
  const [a, b, c, d] = readNumbers('float', (matrix) => pdfium.FPDFText_GetMatrix(textPage, charIndex, matrix));
  // Some OCR programs write right-to-left words as horizontally mirrored text, which is not a rotation.
  const isMirrored = a < 0 && d > 0;
  return {
    fontSize: Math.abs(pdfium.FPDFText_GetFontSize(textPage, charIndex)) * Math.hypot(c, d),
    angle: isMirrored ? Math.atan2(-b, -a) : Math.atan2(b, a),
  };
}

export function readGlyphGeometry(
  textPage: number,
  charIndex: number,
  { angle, fontSize }: TextTransform,
): GlyphGeometry {
  const origin = projectBox(readOrigin(textPage, charIndex), angle);
  const outline = projectBox(readOutlineBox(textPage, charIndex), angle);
  const outlineHeight = outline.top - outline.bottom;
  return {
    left: origin.left,
    right: projectBox(readLooseBox(textPage, charIndex), angle).right,
    baseline: origin.bottom,
    outlineCenter: (outline.left + outline.right) / 2,
    outlineHeight: outlineHeight < MIN_OUTLINE_HEIGHT_EM * fontSize ? 0 : outlineHeight,
  };
}

function readOrigin(textPage: number, charIndex: number): Box {
  const [x, y] = readNumbers('double', (xPointer, yPointer) =>
    pdfium.FPDFText_GetCharOrigin(textPage, charIndex, xPointer, yPointer),
  );
  return { left: x, right: x, bottom: y, top: y };
}

function readOutlineBox(textPage: number, charIndex: number): Box {
  const [left, right, bottom, top] = readNumbers('double', (...edges) =>
    pdfium.FPDFText_GetCharBox(textPage, charIndex, ...edges),
  );
  return { left, right, bottom, top };
}

function readLooseBox(textPage: number, charIndex: number): Box {
  const [left, top, right, bottom] = readNumbers('float', (rectangle) =>
    pdfium.FPDFText_GetLooseCharBox(textPage, charIndex, rectangle),
  );
  return { left, right, bottom, top };
}
