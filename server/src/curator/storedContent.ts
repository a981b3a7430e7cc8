import type { BookRecord } from '../catalog/catalogTables';
import { hashContent, readVerifiedFile } from '../files/contentHash';
import { COVER_FILE_NAME, getThumbnailFileName, PDF_FILE_NAME, TEXT_FILE_NAME } from '../files/filePaths';
import type { FileStorage } from '../files/FileStorage';
import { encodeBody } from '../http/contentEncoding';
import type { ProcessedPdf } from './pdf/processPdf';
import type { SourceFile } from './publishing/loadSourceBooks';

/** The columns of a book that describe its stored files. */
export type StoredContent = Awaited<ReturnType<typeof storeContent>>;

/** Writes a PDF and the files derived from it to storage. */
export async function storeContent(storage: FileStorage, pdfFile: SourceFile, pdf: ProcessedPdf) {
  const text = await encodeBody(JSON.stringify(pdf.pages));
  const content = {
    pdfHash: pdfFile.hash,
    fileSize: pdfFile.size,
    pageCount: pdf.pageCount,
    hasOutline: pdf.hasOutline,
    detectedPageDirection: pdf.pageDirection,
    coverHash: hashContent(pdf.cover.image),
    coverColor: pdf.cover.color,
    thumbnailHash: hashContent(Buffer.concat(pdf.thumbnailSheets)),
    textHash: hashContent(text.identity),
    textFileSize: text.identity.length,
    textStatus: pdf.textStatus,
  } satisfies Partial<BookRecord>;

  await storage.writeFiles(content.pdfHash, { [PDF_FILE_NAME]: readVerifiedFile(pdfFile.path, pdfFile.hash) });
  await storage.writeFiles(content.coverHash, { [COVER_FILE_NAME]: pdf.cover.image });
  await storage.writeFiles(
    content.thumbnailHash,
    Object.fromEntries(pdf.thumbnailSheets.map((sheet, index) => [getThumbnailFileName(index), sheet])),
  );
  await storage.writeFiles(content.textHash, {
    [`${TEXT_FILE_NAME}.br`]: text.br,
    [`${TEXT_FILE_NAME}.gz`]: text.gzip,
    [TEXT_FILE_NAME]: text.identity,
  });
  return content;
}

export function isContentStored(storage: FileStorage, content: StoredContent): boolean {
  return (
    storage.hasFile(content.pdfHash, PDF_FILE_NAME) &&
    storage.hasFile(content.coverHash, COVER_FILE_NAME) &&
    storage.hasFile(content.thumbnailHash, getThumbnailFileName(0)) &&
    storage.hasFile(content.textHash, TEXT_FILE_NAME)
  );
}

export function listContentHashes({ pdfHash, coverHash, thumbnailHash, textHash }: StoredContent): string[] {
  return [pdfHash, coverHash, thumbnailHash, textHash];
}
