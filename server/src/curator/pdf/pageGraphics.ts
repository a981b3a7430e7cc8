import type { PdfPage } from './document';
import { findObjects, listTopLevelObjects, OBJECT_TYPE } from './pageObjects';
import { pdfium, readNumbers } from './pdfium';
import type { Size } from './renderPage';

/** In points. Word's default border is 0.5 points thick, and the outline of a letter is wider. */
const MAX_RULED_LINE_THICKNESS = 0.6;

/** Returns the area of the page's images as a fraction of the page. Overlapping images count twice. */
export function measureImageCoverage(page: PdfPage): number {
  const images = listTopLevelObjects(page).filter((object) => findObjects([object], OBJECT_TYPE.image).length > 0);
  return images.map(getSize).reduce((area, { width, height }) => area + width * height, 0) / (page.width * page.height);
}

export function countPathSegments(page: PdfPage): number {
  const paths = findObjects(listTopLevelObjects(page), OBJECT_TYPE.path);
  return paths.reduce((count, path) => count + pdfium.FPDFPath_CountSegments(path), 0);
}

/** Returns the page's table borders and underlines. */
export function listRuledLines(page: PdfPage): number[] {
  return findObjects(listTopLevelObjects(page), OBJECT_TYPE.path).filter((path) => {
    const { width, height } = getSize(path);
    return Math.min(width, height) <= MAX_RULED_LINE_THICKNESS;
  });
}

function getSize(object: number): Size {
  const [left, bottom, right, top] = readNumbers('float', (...edges) => pdfium.FPDFPageObj_GetBounds(object, ...edges));
  return { width: right - left, height: top - bottom };
}
