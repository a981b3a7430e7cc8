import sharp from 'sharp';
import type { BookRecord } from '../../catalog/catalogTables';
import { getErrorMessage } from '../../errorDetails';
import type { PdfWorkerClient } from '../PdfWorkerClient';
import { RowError } from '../RowError';
import type { SourceBook } from './loadSourceBooks';
import type { BookPlan } from './planBook';

export interface CheckedPlan extends BookPlan {
  /** The number of pages to process. */
  pendingPageCount: number;
  /** Absent while only processing can tell. */
  textStatus?: BookRecord['textStatus'];
}

/** Opens the files that the plan would process, so that a dry run finds their faults and a real run knows its size. */
export async function checkPlan(plan: BookPlan, pdfWorkers: PdfWorkerClient): Promise<CheckedPlan> {
  const { source, reusableContent } = plan;
  if (reusableContent) return { ...plan, pendingPageCount: 0, textStatus: reusableContent.textStatus };

  const { pageCount, isCopyRestricted } = await pdfWorkers.inspectPdf(source, source.pdfFile.path);
  await checkCover(source);
  const textStatus = isCopyRestricted && !source.allowTextExtraction ? 'copy-restricted' : undefined;
  return { ...plan, pendingPageCount: pageCount, textStatus };
}

async function checkCover(source: SourceBook): Promise<void> {
  if (!source.coverFile) return;
  try {
    // Resizing decodes the whole image, so it also detects a truncated file.
    await sharp(source.coverFile.path).resize(1, 1, { fit: 'fill' }).toBuffer();
  } catch (error) {
    const remedy = 'Use a JPEG, PNG or WebP picture.';
    throw new RowError(source, 'cover', `The picture cannot be opened (${getErrorMessage(error)}). ${remedy}`);
  }
}
