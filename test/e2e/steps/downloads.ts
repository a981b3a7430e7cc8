import { expect, type Page } from '@playwright/test';

import { createPdf } from '@/dev/fault-server';

import { translateToEnglish } from '../support/translateToEnglish';

export function getButton(page: Page, name: string) {
  return page.getByRole('button', { name, exact: true });
}

/** Downloads the book whose Book Detail is on screen. */
export async function downloadCurrentBook(page: Page, t = translateToEnglish) {
  await getButton(page, t('downloads:actions.download')).click();
  await expect(getButton(page, t('downloads:actions.removeDownload'))).toBeVisible();
}

/** Returns a valid one-page PDF, padded with whitespace so that it takes several ranges. */
export async function createPaddedPdf(text: string, fileSize: number) {
  const pdfBytes = Buffer.alloc(fileSize, ' ');
  pdfBytes.set(await createPdf([text]));
  return pdfBytes;
}
