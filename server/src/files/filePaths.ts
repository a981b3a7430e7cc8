/** A file is stored at `{contentHash}/{fileName}` in the storage directory, and served at that path below this prefix. */
export const FILES_URL_PREFIX = '/v1/files';

export const PDF_FILE_NAME = 'book.pdf';
export const TEXT_FILE_NAME = 'text.json';
export const COVER_FILE_NAME = 'cover.webp';

export function getThumbnailFileName(sheetIndex: number): string {
  return `${sheetIndex}.webp`;
}

/** Matches the names above. */
export const PUBLIC_FILE_NAME_PATTERN = /^(book\.pdf|text\.json|cover\.webp|\d{1,4}\.webp)$/;

export function getContentUrlPath(contentHash: string): string {
  return `${FILES_URL_PREFIX}/${contentHash}`;
}
