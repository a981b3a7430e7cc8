import sharp, { type Sharp } from 'sharp';

import { runWithPage, type PdfDocument } from './document';
import { loadBitmap, renderPage, type Size } from './renderPage';

/** Three device pixels per point for the largest cover that the app shows. */
const COVER_BOUNDS: Size = { width: 600, height: 900 };

export interface Cover {
  /** WebP. */
  image: Buffer;
  /** The dominant color, as #rrggbb. */
  color: string;
}

/** Makes the cover from the image at `coverImagePath` if given, else from page 1. */
export async function createCover(document: PdfDocument, coverImagePath?: string): Promise<Cover> {
  const source = coverImagePath === undefined ? await renderFirstPage(document) : loadCoverImage(coverImagePath);
  const image = await source.webp().toBuffer();
  const { r, g, b } = (await sharp(image).stats()).dominant;
  return { image, color: `#${Buffer.of(r, g, b).toString('hex')}` };
}

function renderFirstPage(document: PdfDocument): Promise<Sharp> {
  return runWithPage(document, 1, (page) => loadBitmap(renderPage(page, COVER_BOUNDS)));
}

function loadCoverImage(imagePath: string): Sharp {
  return sharp(imagePath)
    .autoOrient()
    .resize({ ...COVER_BOUNDS, fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' });
}
