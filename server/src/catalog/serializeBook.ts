import { COVER_FILE_NAME, getContentUrlPath, PDF_FILE_NAME, TEXT_FILE_NAME } from '../files/filePaths';
import type { Book } from './catalogSchemas';
import type { BookRecord } from './catalogTables';

/** Maps a database row to the public contract. */
export function serializeBook(record: BookRecord): Required<Book> {
  return {
    id: record.id,
    title: record.title,
    author: record.author,
    language: record.language,
    category: record.category,
    pageCount: record.pageCount,
    fileSize: record.fileSize,
    pdfPath: `${getContentUrlPath(record.pdfHash)}/${PDF_FILE_NAME}`,
    textPath: `${getContentUrlPath(record.textHash)}/${TEXT_FILE_NAME}`,
    coverPath: `${getContentUrlPath(record.coverHash)}/${COVER_FILE_NAME}`,
    hasOutline: record.hasOutline,
    addedAt: record.addedAt.toISOString(),
    version: record.version,
    sha256: record.pdfHash,
    pageDirection: record.pageDirectionOverride ?? record.detectedPageDirection,
    thumbnailPath: getContentUrlPath(record.thumbnailHash),
    coverColor: record.coverColor,
    textFileSize: record.textFileSize,
    isSearchable: record.textStatus === 'searchable',
  };
}
