import { createRequire } from 'node:module';
import { dirname } from 'node:path';

import Tesseract from 'tesseract.js';

import type { BookLanguage } from '../../../catalog/bookLanguage';
import type { Box } from '../../pdf/box';
import type { PdfPage } from '../../pdf/document';
import { listRuledLines } from '../../pdf/pageGraphics';
import { convertToPagePoint, loadBitmap, renderPageWithout, type Size } from '../../pdf/renderPage';
import type { TextLine } from '../textLines';

const ARABIC_MODEL = 'ara';
/** Tesseract's data packages include no Coptic model. */
export const OCR_MODELS: Partial<Record<BookLanguage, string>> = {
  ar: ARABIC_MODEL,
  en: 'eng',
  de: 'deu',
  fr: 'fra',
  it: 'ita',
  nl: 'nld',
};

/** About 200 dpi for an A4 page and 300 dpi for an A5 page. */
const IMAGE_BOUNDS: Size = { width: 2400, height: 2400 };

/** Keeps Tesseract's diagnostics out of the curator's terminal. The path is in its virtual file system. */
const SILENT_CONFIG = 'debug_file /dev/null';

export interface OcrWord {
  text: string;
  /** From 0 to 1. */
  confidence: number;
  /** In the page's own coordinates. */
  box: Box;
}

/**
 * Runs Tesseract offline and returns the words of each line. `hiddenLines` are left out of the image, so that the model
 * does not misread text in other scripts. A model is loaded on first use, so a book that needs no OCR loads none.
 */
export class OcrEngine {
  private readonly workers = new Map<string, Tesseract.Worker>();

  /** Reads a page of unknown layout, column by column. */
  recognizeScan(page: PdfPage, hiddenLines: TextLine[], model: string): Promise<OcrWord[][]> {
    return this.recognizePage(page, hiddenLines, model, Tesseract.PSM.AUTO);
  }

  /** Reads typeset Arabic as one block, because column detection breaks up the lines of narrow table cells. */
  recognizeArabicLines(page: PdfPage, hiddenLines: TextLine[]): Promise<OcrWord[][]> {
    return this.recognizePage(page, hiddenLines, ARABIC_MODEL, Tesseract.PSM.SINGLE_BLOCK);
  }

  async close(): Promise<void> {
    for (const worker of this.workers.values()) await worker.terminate();
  }

  private async recognizePage(
    page: PdfPage,
    hiddenLines: TextLine[],
    model: string,
    segmentationMode: Tesseract.PSM,
  ): Promise<OcrWord[][]> {
    const worker = this.workers.get(model) ?? (await startWorker(model));
    this.workers.set(model, worker);
    // Inversion is a second pass over every doubtful line, as light text on a dark background.
    await worker.setParameters({ tessedit_pageseg_mode: segmentationMode, tessedit_do_invert: '0' });

    const hiddenText = hiddenLines.flatMap(({ glyphs }) => glyphs.map(({ run }) => run.textObject));
    // Tesseract takes table borders for text, and cuts off the letters that are close to them.
    const bitmap = renderPageWithout(page, IMAGE_BOUNDS, [...hiddenText, ...listRuledLines(page)]);
    const image = await loadBitmap(bitmap).toColorspace('b-w').png({ compressionLevel: 1 }).toBuffer();
    const { data } = await worker.recognize(image, {}, { text: false, blocks: true });

    const lines = (data.blocks ?? []).flatMap(({ paragraphs }) => paragraphs).flatMap((paragraph) => paragraph.lines);
    return lines.map(({ words }) => words.map((word) => convertWord(word, page, bitmap)));
  }
}

function startWorker(model: string): Promise<Tesseract.Worker> {
  const modelPath = createRequire(import.meta.url).resolve(
    `@tesseract.js-data/${model}/4.0.0_best_int/${model}.traineddata.gz`,
  );
  // Without these options, tesseract.js downloads the model and caches it in the working directory.
  const options = { langPath: dirname(modelPath), cacheMethod: 'none' };
  return Tesseract.createWorker(model, Tesseract.OEM.LSTM_ONLY, options, SILENT_CONFIG);
}

function convertWord({ text, confidence, bbox }: Tesseract.Word, page: PdfPage, imageSize: Size): OcrWord {
  const start = convertToPagePoint(page, imageSize, { x: bbox.x0, y: bbox.y0 });
  const end = convertToPagePoint(page, imageSize, { x: bbox.x1, y: bbox.y1 });
  const box = {
    left: Math.min(start.x, end.x),
    right: Math.max(start.x, end.x),
    bottom: Math.min(start.y, end.y),
    top: Math.max(start.y, end.y),
  };
  return { text, confidence: confidence / 100, box };
}
