import type { BookRecord } from '../../src/catalog/catalogTables';
import { hashContent } from '../../src/files/contentHash';

export function createBookRecord(overrides: Partial<BookRecord> = {}): BookRecord {
  const id = overrides.id ?? 'agpeya';
  return {
    id,
    version: 1,
    isPublished: true,
    addedAt: new Date('2024-03-25T00:00:00Z'),
    sourcePath: `${id}.pdf`,
    title: 'The Agpeya',
    author: 'Traditional',
    language: 'en',
    category: 'Prayer',
    pageDirectionOverride: null,
    processingKey: hashContent(`${id} inputs`),
    pdfHash: hashContent(`${id} PDF`),
    fileSize: 1000,
    pageCount: 12,
    hasOutline: false,
    detectedPageDirection: 'ltr',
    coverHash: hashContent(`${id} cover`),
    coverColor: '#7a1f2b',
    thumbnailHash: hashContent(`${id} thumbnails`),
    textHash: hashContent(`${id} text`),
    textFileSize: 200,
    textStatus: 'searchable',
    ...overrides,
  };
}
