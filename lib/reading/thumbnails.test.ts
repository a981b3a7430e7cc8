import { createBook } from '@/test/factories/book';

import { getThumbnailSheetPaths, locateThumbnail } from './thumbnails';

it.each([
  [1, 0, 0, 0],
  [10, 0, 0, 9],
  [11, 0, 1, 0],
  [50, 0, 4, 9],
  [51, 1, 0, 0],
])('locates page %d on sheet %d, row %d, column %d', (page, sheetIndex, rowIndex, columnIndex) => {
  expect(locateThumbnail(page)).toEqual({ sheetIndex, rowIndex, columnIndex });
});

it('lists one sheet for every 50 pages', () => {
  const book = createBook({ pageCount: 51, thumbnailPath: '/v1/files/thumbnails' });

  expect(getThumbnailSheetPaths(book)).toEqual(['/v1/files/thumbnails/0.webp', '/v1/files/thumbnails/1.webp']);
});

it('lists no sheets for a book without thumbnails', () => {
  expect(getThumbnailSheetPaths(createBook())).toEqual([]);
});
