import type { PdfPage } from './document';
import { findObjects, listTopLevelObjects, OBJECT_TYPE } from './pageObjects';
import { pdfium, readNumbers } from './pdfium';

/** Returns the area of the page's images as a fraction of the page. Overlapping images count twice. */
export function measureImageCoverage(page: PdfPage): number {
  const images = listTopLevelObjects(page).filter((object) => findObjects([object], OBJECT_TYPE.image).length > 0);
  return images.reduce((area, image) => area + getArea(image), 0) / (page.width * page.height);
}

export function countPathSegments(page: PdfPage): number {
  const paths = findObjects(listTopLevelObjects(page), OBJECT_TYPE.path);
  return paths.reduce((count, path) => count + pdfium.FPDFPath_CountSegments(path), 0);
}

function getArea(object: number): number {
  const [left, bottom, right, top] = readNumbers('float', (...edges) => pdfium.FPDFPageObj_GetBounds(object, ...edges));
  return (right - left) * (top - bottom);
}
