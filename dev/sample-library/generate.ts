import { writeFile } from 'node:fs/promises';
import path from 'node:path';

import { chromium, type Page } from '@playwright/test';
import { PDFDocument } from 'pdf-lib';

import { findChromiumPath } from '../findChromiumPath';
import { renderBook } from './renderBook';
import { readSampleBooks, type SampleBook } from './sampleBooks';

/** These show the Reader without its Contents button. */
const BOOK_IDS_WITHOUT_OUTLINE = ['holy-family-ar', 'lesson-card', 'priere-du-coeur-fr', 'san-marco-it'];

async function printBook(page: Page, book: SampleBook): Promise<PDFDocument> {
  await page.setContent(renderBook(book));
  await page.evaluate('document.fonts.ready');
  const outline = !BOOK_IDS_WITHOUT_OUTLINE.includes(book.id);
  // Chromium derives the outline from the tags of the headings.
  const bytes = await page.pdf({ preferCSSPageSize: true, printBackground: true, outline, tagged: outline });

  // Fixed dates keep the bytes of an unchanged book the same from run to run.
  const document = await PDFDocument.load(bytes, { updateMetadata: false });
  document.setCreationDate(new Date(book.addedAt));
  document.setModificationDate(new Date(book.addedAt));
  document.setAuthor(book.author);
  return document;
}

async function generateLibrary(): Promise<void> {
  const browser = await chromium.launch({ executablePath: findChromiumPath() });
  try {
    for (const book of readSampleBooks()) {
      const page = await browser.newPage();
      const document = await printBook(page, book);
      await page.close();
      await writeFile(path.join(__dirname, book.file), await document.save());
      console.log(`${book.file}: ${document.getPageCount()} pages`);
    }
  } finally {
    await browser.close();
  }
}

void generateLibrary();
