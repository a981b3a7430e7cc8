import { createBook } from '@/test/factories/book';

import { findCatalogChanges } from './findCatalogChanges';

const logger = { warn: jest.fn() };

beforeEach(() => logger.warn.mockClear());

it.each([
  ['id', '../notes'],
  ['id', 'a/b'],
  ['id', 'book.pdf'],
  ['id', ''],
  ['id', 'a'.repeat(65)],
  ['id', 7],
  ['title', undefined],
  ['author', null],
  ['language', 'el'],
  ['pageCount', '240'],
  ['pageCount', 1.5],
  ['fileSize', 0],
  ['hasOutline', 'true'],
  ['addedAt', '04/01/2027'],
  ['addedAt', '2027-13-01'],
  ['pdfPath', 'v1/files/book.pdf'],
  ['pdfPath', '/v10/files/book.pdf'],
  ['pdfPath', '/V1/files/book.pdf'],
  ['textPath', '/v1/../text.json'],
  ['coverPath', '/v1/%2e%2E/cover.webp'],
  ['thumbnailPath', '/thumbnails'],
  ['sha256', 'abc'],
  ['coverColor', 'red'],
])('skips an entry whose %s is %j, and logs the field', async (field, value) => {
  const { changedBooks } = await findCatalogChanges([{ ...createBook(), [field]: value }], [], logger);

  expect(changedBooks).toEqual([]);
  expect(logger.warn).toHaveBeenCalledWith(expect.stringContaining(`: ${field} `));
});

it.each([
  ['id', 'B-001_a'],
  ['addedAt', '2027-01-04'],
  ['addedAt', '2027-01-04T09:30:00+02:00'],
  ['pdfPath', '/v1/files/%D9%83%D8%AA%D8%A7%D8%A8.v2.pdf'],
  ['fieldOfNewerServer', true],
])('accepts an entry whose %s is %j', async (field, value) => {
  const entry = { ...createBook(), [field]: value };

  const { changedBooks } = await findCatalogChanges([entry], [], logger);

  expect(changedBooks).toEqual([entry]);
});

it('skips entries that are not objects', async () => {
  const book = createBook();

  const changes = await findCatalogChanges([null, 'book', 7, [], book], [], logger);

  expect(changes).toEqual({ changedBooks: [book], publishedIds: [book.id] });
});

it('keeps the first of two entries with one id', async () => {
  const entries = [createBook({ title: 'First' }), createBook({ title: 'Second' })];

  const { changedBooks } = await findCatalogChanges(entries, [], logger);

  expect(changedBooks).toEqual([entries[0]]);
});

it('omits an entry that equals its cached record', async () => {
  const book = createBook();

  const changes = await findCatalogChanges([book], [JSON.stringify(book)], logger);

  expect(changes).toEqual({ changedBooks: [], publishedIds: [book.id] });
});
