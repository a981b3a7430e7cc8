import { randomUUID } from 'node:crypto';

import { expectCurrentPage, getScrubber, goToPage, tapPage } from './steps/reader';
import { enableSync } from './steps/sync';
import { expect, test } from './support/fixtures';

const PULL_TIMEOUT_MS = 3000;

/** The preview derives the app's lifecycle from the document's visibility. */
async function setVisibility(page, visibilityState) {
  await page.evaluate((value) => {
    Object.defineProperty(document, 'visibilityState', { value, configurable: true });
    document.dispatchEvent(new Event('visibilitychange'));
  }, visibilityState);
}

/** The user database commits in order, so a bookmark that shows proves that every earlier write is stored. */
async function waitForPendingWrites(page) {
  await page.getByRole('button', { name: 'Bookmark this page' }).click();
  await expect(page.getByRole('button', { name: 'Remove bookmark' })).toBeVisible();
}

test('acceptance 4: a book that was open at page 37 when the app closed resumes there', async ({ device, page }) => {
  await device.launchApp({ path: '/reader/coptic-calendar' });
  await goToPage(page, 37);
  await setVisibility(page, 'hidden');
  await waitForPendingWrites(page);

  await device.relaunchApp();
  await page.getByRole('button', { name: /^Continue reading .*The Coptic Year/ }).click();

  await expectCurrentPage(page, 37);
});

test('an open book offers the page that was reached on another device', async ({ device, page, secondDevice }) => {
  const suggestionChip = page.getByRole('button', { name: 'Continue at page 90' });
  const cloudAccount = randomUUID();
  for (const eachDevice of [device, secondDevice]) {
    await eachDevice.launchApp({ path: '/settings', cloudAccount });
    await enableSync(eachDevice.page);
    await eachDevice.relaunchApp('/reader/coptic-calendar');
    await expectCurrentPage(eachDevice.page, 1);
  }
  await tapPage(page);
  await expect(getScrubber(page)).toBeHidden();

  await goToPage(secondDevice.page, 90);
  // Each return to the foreground pulls, and the other device pushes after a delay.
  await expect(async () => {
    await setVisibility(page, 'hidden');
    await setVisibility(page, 'visible');
    await expect(suggestionChip).toBeVisible({ timeout: PULL_TIMEOUT_MS });
  }).toPass();
  await suggestionChip.click();

  await expectCurrentPage(page, 90);
});
