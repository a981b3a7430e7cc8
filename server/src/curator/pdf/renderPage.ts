import sharp, { type Sharp } from 'sharp';

import type { PdfPage } from './document';
import { pdfium, readNumbers, runtime } from './pdfium';

const CHANNEL_COUNT = 4;
const OPAQUE_WHITE = 0xffffffff;
const FPDF_ANNOT = 0x01;
/** Gives RGBA instead of BGRA. */
const FPDF_REVERSE_BYTE_ORDER = 0x10;

export interface Size {
  width: number;
  height: number;
}

interface Point {
  x: number;
  y: number;
}

/** Opaque RGBA pixels. */
export interface Bitmap extends Size {
  channels: typeof CHANNEL_COUNT;
  pixels: Buffer;
}

/** Renders the page on white, as large as fits inside `bounds` at the page's own aspect ratio. */
export function renderPage(page: PdfPage, bounds: Size): Bitmap {
  const scale = Math.min(bounds.width / page.width, bounds.height / page.height);
  const width = Math.max(1, Math.round(page.width * scale));
  const height = Math.max(1, Math.round(page.height * scale));

  const handle = pdfium.FPDFBitmap_Create(width, height, 0);
  if (handle === 0) throw new Error(`Cannot allocate a ${width}x${height} bitmap for page ${page.pageNumber}`);
  try {
    pdfium.FPDFBitmap_FillRect(handle, 0, 0, width, height, OPAQUE_WHITE);
    pdfium.FPDF_RenderPageBitmap(handle, page.handle, 0, 0, width, height, 0, FPDF_ANNOT | FPDF_REVERSE_BYTE_ORDER);
    const pointer = pdfium.FPDFBitmap_GetBuffer(handle);
    const pixels = Buffer.copyBytesFrom(runtime.HEAPU8, pointer, width * height * CHANNEL_COUNT);
    return { width, height, channels: CHANNEL_COUNT, pixels };
  } finally {
    pdfium.FPDFBitmap_Destroy(handle);
  }
}

/** Starts a sharp pipeline from a bitmap. */
export function loadBitmap({ pixels, ...raw }: Bitmap): Sharp {
  return sharp(pixels, { raw }).removeAlpha();
}

/** Renders the page as renderPage does, but without the objects in `hiddenObjects`. */
export function renderPageWithout(page: PdfPage, bounds: Size, hiddenObjects: number[]): Bitmap {
  for (const object of hiddenObjects) pdfium.FPDFPageObj_SetIsActive(object, false);
  const bitmap = renderPage(page, bounds);
  for (const object of hiddenObjects) pdfium.FPDFPageObj_SetIsActive(object, true);
  return bitmap;
}

/** Converts a pixel of the page's bitmap to the page's own coordinates. */
export function convertToPagePoint(page: PdfPage, { width, height }: Size, pixel: Point): Point {
  const [x, y] = readNumbers('double', (xPointer, yPointer) =>
    pdfium.FPDF_DeviceToPage(page.handle, 0, 0, width, height, 0, pixel.x, pixel.y, xPointer, yPointer),
  );
  return { x, y };
}
