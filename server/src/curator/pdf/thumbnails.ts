import sharp from 'sharp';

import type { PdfPage } from './document';
import { renderPage, type Bitmap, type Size } from './renderPage';

// The app crops tiles by these numbers, so they are part of the API.
const TILE_SIZE: Size = { width: 120, height: 160 };
const COLUMN_COUNT = 10;
const ROW_COUNT = 5;
export const TILES_PER_SHEET = COLUMN_COUNT * ROW_COUNT;

/** Text is illegible at tile size, so a higher quality only adds bytes to each download. */
const WEBP_QUALITY = 60;

export function renderThumbnail(page: PdfPage): Bitmap {
  return renderPage(page, TILE_SIZE);
}

/** Encodes up to TILES_PER_SHEET thumbnails as one full-size WebP sprite sheet, row by row from the top left. */
export function createThumbnailSheet(thumbnails: Bitmap[]): Promise<Buffer> {
  const tiles = thumbnails.map(({ pixels, ...raw }, index) => ({
    input: pixels,
    raw,
    left: (index % COLUMN_COUNT) * TILE_SIZE.width + Math.floor((TILE_SIZE.width - raw.width) / 2),
    top: Math.floor(index / COLUMN_COUNT) * TILE_SIZE.height + Math.floor((TILE_SIZE.height - raw.height) / 2),
  }));
  const width = COLUMN_COUNT * TILE_SIZE.width;
  const height = ROW_COUNT * TILE_SIZE.height;

  return sharp({ create: { width, height, channels: 3, background: 'white' } })
    .composite(tiles)
    .removeAlpha()
    .webp({ quality: WEBP_QUALITY })
    .toBuffer();
}
