import { expect, type Page } from '@playwright/test';
import type { TFunction } from 'i18next';

/** The first hit on `pageNumber`. */
export function getHit(page: Page, t: TFunction, pageNumber: number) {
  const pageLabel = page.getByText(t('page', { page: pageNumber }), { exact: true });
  return page.getByRole('button').filter({ has: pageLabel }).first();
}

/** On the Search tab, waits until every book of the sample library is indexed, and leaves the field empty. */
export async function waitForSampleIndex(page: Page, t: TFunction) {
  await page.getByRole('searchbox').fill('Nilometer');
  await expect(getHit(page, t, 88)).toBeVisible();
  await expect(page.getByRole('progressbar')).toBeHidden();
  await page.getByRole('searchbox').clear();
  await expect(page.getByRole('heading', { name: t('search:intro.title') })).toBeVisible();
}
