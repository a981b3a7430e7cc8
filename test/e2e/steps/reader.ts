import { expect, type Page } from '@playwright/test';

import { createLocale } from '@/lib/i18n/createLocale';

const translateToEnglish = createLocale('en').i18n.t;

/** The canvas of a page that the viewer has finished drawing. */
export function getRenderedPage(page: Page, pageNumber: number) {
  return page.getByTestId(`pdf-page-${pageNumber}`).locator('canvas');
}

/** Checks both the page indicator and the page that the viewer shows. Pass `t` for another interface language. */
export async function expectCurrentPage(page: Page, pageNumber: number, t = translateToEnglish) {
  await expect(page.getByRole('slider', { name: t('reader:scrubber') })).toHaveAttribute(
    'aria-valuenow',
    String(pageNumber),
  );
  await expect(getRenderedPage(page, pageNumber)).toBeInViewport({ ratio: 0.2 });
}

export async function goToPage(page: Page, pageNumber: number, t = translateToEnglish) {
  await page.getByRole('button', { name: t('reader:goToPage.title') }).click();
  await page.getByRole('textbox', { name: t('reader:goToPage.field') }).fill(String(pageNumber));
  await page.getByRole('button', { name: t('reader:goToPage.submit'), exact: true }).click();
  await expectCurrentPage(page, pageNumber, t);
}
