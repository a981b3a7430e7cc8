import sharp, { type Sharp } from 'sharp';

import type { PdfPage } from './document';
import { pdfium, runtime } from './pdfium';

const CHANNEL_COUNT = 4;
const OPAQUE_WHITE = 0xffffffff;
const FPDF_ANNOT = 0x01;
/** Gives RGBA instead of BGRA. */
const FPDF_REVERSE_BYTE_ORDER = 0x10;

export interface Size {
  width: number;
  height: number;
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
