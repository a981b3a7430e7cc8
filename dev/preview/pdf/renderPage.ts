import type { PDFDocumentProxy, PDFPageProxy } from 'pdfjs-dist';
import type { CSSProperties } from 'react';

import { resolveDestination, type Destination } from './loadPdf';
import type { Size } from './pageLayout';

/** Keeps a fully zoomed page within the canvas size that mobile browsers allow. */
const MAX_CANVAS_SIDE = 4096;
/** Small text is sharper when it is drawn at twice the size, even on a monitor with a pixel ratio of 1. */
const MIN_PIXEL_RATIO = 2;

interface LinkAnnotation {
  subtype: string;
  rect: number[];
  unsafeUrl?: string;
  dest?: Destination;
}

export interface PageLink {
  /** A URL, or a page of the same file. */
  target: string | number;
  /** Position in percent of the page, so that it holds at any zoom. */
  bounds: CSSProperties;
}

export interface RenderedPage {
  canvas: HTMLCanvasElement;
  links: PageLink[];
}

function getLinkBounds(page: PDFPageProxy, rectangle: number[]): CSSProperties {
  const viewport = page.getViewport({ scale: 1 });
  const [x1, y1, x2, y2] = viewport.convertToViewportRectangle(rectangle);
  return {
    left: `${(100 * Math.min(x1, x2)) / viewport.width}%`,
    top: `${(100 * Math.min(y1, y2)) / viewport.height}%`,
    width: `${(100 * Math.abs(x2 - x1)) / viewport.width}%`,
    height: `${(100 * Math.abs(y2 - y1)) / viewport.height}%`,
  };
}

async function readLinks(pdfDocument: PDFDocumentProxy, page: PDFPageProxy): Promise<PageLink[]> {
  const annotations: LinkAnnotation[] = await page.getAnnotations();
  const links = await Promise.all(
    annotations
      .filter(({ subtype }) => subtype === 'Link')
      .map(async ({ rect, unsafeUrl, dest }) => ({
        target: unsafeUrl ?? (await resolveDestination(pdfDocument, dest)),
        bounds: getLinkBounds(page, rect),
      })),
  );
  return links.filter(({ target }) => target !== 0);
}

/** Draws a page on a new canvas, at the resolution that it has when fitted into `size`. */
export async function renderPage(pdfDocument: PDFDocumentProxy, pageNumber: number, size: Size): Promise<RenderedPage> {
  const page = await pdfDocument.getPage(pageNumber);
  const { width, height } = page.getViewport({ scale: 1 });
  const fitScale = Math.min(size.width / width, size.height / height);
  const pixelRatio = Math.max(MIN_PIXEL_RATIO, devicePixelRatio);
  const scale = Math.min(fitScale * pixelRatio, MAX_CANVAS_SIDE / Math.max(width, height));
  const viewport = page.getViewport({ scale });

  const canvas = document.createElement('canvas');
  canvas.width = Math.round(viewport.width);
  canvas.height = Math.round(viewport.height);
  canvas.dir = 'ltr';
  canvas.style.cssText = 'display: block; width: 100%; height: 100%';
  await page.render({ canvas, viewport }).promise;
  page.cleanup();
  return { canvas, links: await readLinks(pdfDocument, page) };
}
