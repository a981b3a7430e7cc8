import type { Book } from '@/lib/catalog/book';

export function createBook(overrides: Partial<Book> = {}): Book {
  const id = overrides.id ?? 'incarnation';
  return {
    id,
    title: 'On the Incarnation',
    author: 'St Athanasius',
    language: 'en',
    category: 'Church Fathers',
    pageCount: 240,
    fileSize: 18_400_000,
    pdfPath: `/v1/files/${id}.pdf`,
    textPath: `/v1/files/${id}.json`,
    coverPath: `/v1/files/${id}.webp`,
    hasOutline: true,
    addedAt: '2027-01-04T00:00:00.000Z',
    version: 1,
    ...overrides,
  };
}
