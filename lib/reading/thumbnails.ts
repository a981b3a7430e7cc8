import type { Book } from '@/lib/catalog/book';

/** Geometry of the sprite sheets that the curator CLI publishes. */
export const THUMBNAIL_SHEET = { columnCount: 10, rowCount: 5, tileWidth: 120, tileHeight: 160 } as const;

const PAGES_PER_SHEET = THUMBNAIL_SHEET.columnCount * THUMBNAIL_SHEET.rowCount;

/** Returns the server path of each sprite sheet, or none for a book without thumbnails. */
export function getThumbnailSheetPaths({ thumbnailPath, pageCount }: Book): string[] {
  if (thumbnailPath === undefined) return [];
  const sheetCount = Math.ceil(pageCount / PAGES_PER_SHEET);
  return Array.from({ length: sheetCount }, (_value, sheetIndex) => `${thumbnailPath}/${sheetIndex}.webp`);
}
