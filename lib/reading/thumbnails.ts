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

/** Returns the sprite sheet and the tile within it that show `page`. */
export function locateThumbnail(page: number): { sheetIndex: number; rowIndex: number; columnIndex: number } {
  const tileIndex = (page - 1) % PAGES_PER_SHEET;
  return {
    sheetIndex: Math.floor((page - 1) / PAGES_PER_SHEET),
    rowIndex: Math.floor(tileIndex / THUMBNAIL_SHEET.columnCount),
    columnIndex: tileIndex % THUMBNAIL_SHEET.columnCount,
  };
}
