import { expect, type Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import type { Facet } from '@/lib/catalog/facets';

/** Opens the filter sheet of a facet that has no selection, checks the option, and leaves the sheet open. */
export async function checkFacetOption(page: Page, t: TFunction, facet: Facet, optionLabel: string) {
  await page.getByRole('button', { name: t(`catalog:filters.${facet}`), exact: true }).click();
  await page.getByRole('checkbox', { name: optionLabel }).click();
  await expect(page.getByRole('checkbox', { name: optionLabel })).toBeChecked();
}

export async function closeFacetSheet(page: Page) {
  await page.getByRole('dialog').getByRole('button').last().click();
  await expect(page.getByRole('dialog')).toBeHidden();
}
