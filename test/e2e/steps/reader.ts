import { expect, type Locator, type Page } from '@playwright/test';

import { translateToEnglish } from '../support/translateToEnglish';
import { waitUntilStill } from '../support/waitUntilStill';

/** The canvas of a page that the viewer has finished drawing. */
export function getRenderedPage(page: Page, pageNumber: number) {
  return page.getByTestId(`pdf-page-${pageNumber}`).locator('canvas');
}

export function getScrubber(page: Page, t = translateToEnglish) {
  return page.getByRole('slider', { name: t('reader:scrubber') });
}

/** Checks both the page indicator and the page that the viewer shows. Pass `t` for another interface language. */
export async function expectCurrentPage(page: Page, pageNumber: number, t = translateToEnglish) {
  await expect(getScrubber(page, t)).toHaveAttribute('aria-valuenow', String(pageNumber));
  await expect(getRenderedPage(page, pageNumber)).toBeInViewport({ ratio: 0.2 });
}

export async function goToPage(page: Page, pageNumber: number, t = translateToEnglish) {
  await page.getByRole('button', { name: t('reader:goToPage.title') }).click();
  await page.getByRole('textbox', { name: t('reader:goToPage.field') }).fill(String(pageNumber));
  await page.getByRole('button', { name: t('reader:goToPage.submit'), exact: true }).click();
  await expectCurrentPage(page, pageNumber, t);
}

export async function tapPage(page: Page) {
  const { width, height } = page.viewportSize();
  await page.mouse.click(width / 2, height / 2);
}

/** Drags between two fractions of the width of `target`, measured from its left edge, and keeps the mouse pressed. */
export async function startDrag(target: Locator, startFraction: number, endFraction: number) {
  const { mouse } = target.page();
  await waitUntilStill(target.page());
  const { x, y, width, height } = await target.boundingBox();
  await mouse.move(x + width * startFraction, y + height / 2);
  await mouse.down();
  await mouse.move(x + width * endFraction, y + height / 2, { steps: 5 });
}

export async function dragAcross(target: Locator, startFraction: number, endFraction: number) {
  await startDrag(target, startFraction, endFraction);
  await target.page().mouse.up();
}
