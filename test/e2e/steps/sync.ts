import { expect, type Page } from '@playwright/test';

import { translateToEnglish } from '../support/translateToEnglish';

export function getSyncSwitch(page: Page, t = translateToEnglish) {
  return page.getByRole('switch', { name: t('sync:title') });
}

/** Turns sync on in Settings and waits for the first sync. */
export async function enableSync(page: Page, t = translateToEnglish) {
  await getSyncSwitch(page, t).click();
  await expect(getSyncSwitch(page, t)).toContainText(t('sync:status.synced'));
}
