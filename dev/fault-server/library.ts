import { readFileSync } from 'node:fs';
import path from 'node:path';

import type { components } from '@/lib/api/schema.generated';

import { computeSha256, type Content, createContent, createSyntheticPdf } from './content';

const PAGES_PER_THUMBNAIL_SHEET = 50;
const DEFAULT_FILE_SIZE = 1000;
const COVER = createContent(readFileSync(path.join(__dirname, 'fixtures/cover.webp')));
const THUMBNAIL_SHEET = createContent(readFileSync(path.join(__dirname, 'fixtures/thumbnail-sheet.webp')));

export type ManifestEntry = components['schemas']['Book'];

/** Manifest fields given here replace the derived ones, unchecked. */
export interface BookInput extends Partial<ManifestEntry> {
  id: string;
  /** Defaults to `fileSize` synthetic bytes, which are never held in memory. */
  pdfBytes?: Uint8Array;
  pageTexts?: string[];
  omitOptionalFields?: boolean;
}

export interface StoredFile {
  content: Content;
  contentType: string;
  sha256: string;
}

/** The published books and their files, in memory. */
export class Library {
  readonly books: ManifestEntry[] = [];
  /** By URL path. Never shrinks, so the files of replaced and unpublished books stay available. */
  readonly files = new Map<string, StoredFile>();
  catalogVersion = 0;
  private readonly latestEntries = new Map<string, ManifestEntry>();

  /** Adds a book, or replaces the one with the same `id`. A changed PDF raises the book's version. */
  publishBook({ pdfBytes, pageTexts = ['Page 1'], omitOptionalFields, ...fields }: BookInput): ManifestEntry {
    const { id, fileSize = DEFAULT_FILE_SIZE, pageCount = pageTexts.length, language = 'en' } = fields;
    const pdf = pdfBytes ? createContent(pdfBytes) : createSyntheticPdf(fileSize, `${id}:${fileSize}`);
    const text = createContent(JSON.stringify(pageTexts.map((text, index) => ({ page: index + 1, text }))));
    const pdfFile = this.storeFile('book.pdf', 'application/pdf', pdf);
    const previous = this.latestEntries.get(id);

    const requiredFields: ManifestEntry = {
      id,
      title: `Book ${id}`,
      author: 'Pijom Sample Press',
      language,
      category: 'Spiritual Life',
      pageCount,
      fileSize: pdf.size,
      pdfPath: pdfFile.urlPath,
      textPath: this.storeFile('text.json', 'application/json', text).urlPath,
      coverPath: this.storeFile(`${id}/cover.webp`, 'image/webp', COVER).urlPath,
      hasOutline: false,
      addedAt: previous?.addedAt ?? '2026-11-01T09:00:00.000Z',
      version: getNextVersion(previous, pdfFile.urlPath),
    };
    const optionalFields: Partial<ManifestEntry> = {
      sha256: pdfFile.sha256,
      pageDirection: language === 'ar' ? 'rtl' : 'ltr',
      thumbnailPath: this.storeThumbnailSheets(pdfFile.sha256, pageCount),
      coverColor: '#6b1f2a',
      textFileSize: text.size,
      isSearchable: pageTexts.some((pageText) => pageText !== ''),
    };
    const entry = { ...requiredFields, ...(omitOptionalFields ? {} : optionalFields), ...fields };
    this.saveEntry(entry);
    return entry;
  }

  unpublishBook(bookId: string): void {
    const index = this.books.findIndex((book) => book.id === bookId);
    if (index === -1) throw new Error(`No published book has bookId "${bookId}"`);
    this.books.splice(index, 1);
    this.catalogVersion += 1;
  }

  private saveEntry(entry: ManifestEntry): void {
    const index = this.books.findIndex((book) => book.id === entry.id);
    this.books[index === -1 ? this.books.length : index] = entry;
    this.latestEntries.set(entry.id, entry);
    this.catalogVersion += 1;
  }

  private storeFile(name: string, contentType: string, content: Content): { urlPath: string; sha256: string } {
    const sha256 = computeSha256(content);
    const urlPath = `/v1/files/${sha256}/${name}`;
    this.files.set(urlPath, { content, contentType, sha256 });
    return { urlPath, sha256 };
  }

  /** Returns the path prefix of the sheets. */
  private storeThumbnailSheets(pdfSha256: string, pageCount: number): string {
    const thumbnailPath = `/v1/files/${pdfSha256}/thumbnails`;
    const sheet = { content: THUMBNAIL_SHEET, contentType: 'image/webp', sha256: pdfSha256 };
    for (let sheetIndex = 0; sheetIndex * PAGES_PER_THUMBNAIL_SHEET < pageCount; sheetIndex += 1) {
      this.files.set(`${thumbnailPath}/${sheetIndex}.webp`, sheet);
    }
    return thumbnailPath;
  }
}

function getNextVersion(previous: ManifestEntry | undefined, pdfPath: string): number {
  if (!previous) return 1;
  return previous.pdfPath === pdfPath ? previous.version : previous.version + 1;
}
