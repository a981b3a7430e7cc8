import type { PdfPage } from './document';
import { pdfium } from './pdfium';

export const OBJECT_TYPE = { text: 1, path: 2, image: 3, form: 5 } as const;

/** Returns the handles of the objects that the page draws directly, in drawing order. */
export function listTopLevelObjects(page: PdfPage): number[] {
  const length = pdfium.FPDFPage_CountObjects(page.handle);
  return Array.from({ length }, (_, index) => pdfium.FPDFPage_GetObject(page.handle, index));
}

/** Returns those of `objects` that have the given type, and those nested in form XObjects, in drawing order. */
export function findObjects(objects: number[], type: number): number[] {
  return objects.flatMap((object) => {
    const objectType = pdfium.FPDFPageObj_GetType(object);
    if (objectType === OBJECT_TYPE.form) return findObjects(listFormObjects(object), type);
    return objectType === type ? [object] : [];
  });
}

function listFormObjects(form: number): number[] {
  const length = pdfium.FPDFFormObj_CountObjects(form);
  return Array.from({ length }, (_, index) => pdfium.FPDFFormObj_GetObject(form, index));
}
