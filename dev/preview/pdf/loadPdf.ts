import type * as PdfJs from 'pdfjs-dist';

import type { OutlineNode } from '@/lib/reading/outline';

const VENDOR_PATH = '/vendor/pdfjs';

/** A named destination, or an explicit one whose first element is a page reference or a page index. */
export type Destination = string | unknown[] | null | undefined;

type OutlineItem = { title: string; dest: Destination; items: OutlineItem[] };
type PageReference = Parameters<PdfJs.PDFDocumentProxy['getPageIndex']>[0];

export interface LoadedPdf {
  document: PdfJs.PDFDocumentProxy;
  outline: OutlineNode[];
  /** Width over height of the middle page; a cover often has another shape. */
  aspectRatio: number;
}

/** Returns the 1-based page of `destination`, or 0 if it leads to none. */
export async function resolveDestination(document: PdfJs.PDFDocumentProxy, destination: Destination): Promise<number> {
  const [target] = (typeof destination === 'string' ? await document.getDestination(destination) : destination) ?? [];
  if (typeof target === 'number') return target + 1;
  // pdf.js rejects a missing reference, and one to a page that was deleted from the file.
  return document.getPageIndex(target as PageReference).then(
    (pageIndex) => pageIndex + 1,
    () => 0,
  );
}

function resolveOutline(document: PdfJs.PDFDocumentProxy, items: OutlineItem[]): Promise<OutlineNode[]> {
  return Promise.all(
    items.map(async (item) => ({
      title: item.title,
      page: await resolveDestination(document, item.dest),
      children: await resolveOutline(document, item.items),
    })),
  );
}

export async function loadPdf(url: string): Promise<LoadedPdf> {
  const pdfJs: typeof PdfJs = await import(/* @metro-ignore */ `${VENDOR_PATH}/pdf.min.mjs`);
  pdfJs.GlobalWorkerOptions.workerSrc = `${VENDOR_PATH}/pdf.worker.min.mjs`;
  const loadingTask = pdfJs.getDocument({
    url,
    cMapUrl: `${VENDOR_PATH}/cmaps/`,
    standardFontDataUrl: `${VENDOR_PATH}/standard_fonts/`,
    wasmUrl: `${VENDOR_PATH}/wasm/`,
    verbosity: pdfJs.VerbosityLevel.ERRORS,
  });

  try {
    const document = await loadingTask.promise;
    const middlePage = await document.getPage(Math.ceil(document.numPages / 2));
    const { width, height } = middlePage.getViewport({ scale: 1 });
    const outline = await resolveOutline(document, (await document.getOutline()) ?? []);
    return { document, outline, aspectRatio: width / height };
  } catch (error) {
    await loadingTask.destroy();
    throw error;
  }
}
