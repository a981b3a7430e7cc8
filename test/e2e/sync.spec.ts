import { randomUUID } from 'node:crypto';

import { SCREEN_SIZES } from '@/dev/preview/deviceSettings';

import { addNote, deleteNote, openNotesSegment } from './steps/annotations';
import { enableSync, getSyncSwitch } from './steps/sync';
import type { Device } from './support/device';
import { expect, test } from './support/fixtures';

const NOTE_TEXT = 'Read this before the feast of Nayrouz';
const CODE_GROUP_LABEL_PATTERN = /^[0-9A-Z]( [0-9A-Z]){3}$/;

/** Waits for the push that the app sends by itself after `makeChange`. */
async function waitForPush({ page }: Device, makeChange: () => Promise<void>) {
  const push = page.waitForResponse(
    (response) => response.request().method() === 'POST' && response.url().endsWith('/sync/records') && response.ok(),
  );
  await makeChange();
  await push;
}

async function addSyncedNote(device: Device) {
  await device.relaunchApp('/reader/coptic-calendar?page=5');
  await waitForPush(device, () => addNote(device.page, NOTE_TEXT));
}

async function expectNoteRoundTrip(device: Device, secondDevice: Device) {
  await addSyncedNote(device);
  await device.relaunchApp();
  await openNotesSegment(device.page);
  await expect(device.page.getByText(NOTE_TEXT)).toBeVisible();

  await secondDevice.relaunchApp();
  await openNotesSegment(secondDevice.page);
  await expect(secondDevice.page.getByText(NOTE_TEXT)).toBeVisible();
  await waitForPush(secondDevice, () => deleteNote(secondDevice.page, 5));

  await device.page.getByRole('button', { name: 'Settings' }).click();
  await device.page.getByRole('button', { name: 'Sync now' }).click();
  await device.page.getByRole('button', { name: 'Back', exact: true }).click();
  await expect(device.page.getByText(NOTE_TEXT)).toHaveCount(0);
}

test('acceptance 11: a note and its deletion sync between two devices on one account', async ({
  device,
  secondDevice,
}) => {
  const cloudAccount = randomUUID();
  for (const eachDevice of [device, secondDevice]) {
    await eachDevice.launchApp({ path: '/settings', cloudAccount });
    await enableSync(eachDevice.page);
  }

  await expectNoteRoundTrip(device, secondDevice);
});

test('acceptance 11: a note and its deletion sync between two devices linked by code', async ({
  device,
  secondDevice,
}) => {
  await device.launchApp({ path: '/settings', cloudAccount: 'new-iphone' });
  await enableSync(device.page);
  await device.page.getByRole('button', { name: 'Link another device' }).click();
  await device.page.getByRole('button', { name: 'Show code' }).click();
  const codeGroups = device.page.getByLabel(CODE_GROUP_LABEL_PATTERN);
  await expect(codeGroups).toHaveCount(14);

  await secondDevice.launchApp({ path: '/settings', cloudAccount: 'new-android' });
  await secondDevice.page.getByRole('button', { name: 'Link another device' }).click();
  await secondDevice.page.getByRole('tab', { name: 'Enter a code' }).click();
  await secondDevice.page.getByRole('textbox').fill((await codeGroups.allTextContents()).join('').toLowerCase());
  await secondDevice.page.getByRole('button', { name: 'Link this device' }).click();
  await expect(getSyncSwitch(secondDevice.page)).toContainText('Everything is synced');

  await expectNoteRoundTrip(device, secondDevice);
});

test('deleting the synced data turns sync off on the other device, which keeps its note', async ({
  device,
  secondDevice,
}) => {
  const cloudAccount = randomUUID();
  await device.launchApp({ path: '/settings', cloudAccount });
  await enableSync(device.page);
  await addSyncedNote(device);
  await secondDevice.launchApp({ path: '/settings', cloudAccount });
  await enableSync(secondDevice.page);

  await secondDevice.page.getByRole('button', { name: 'Delete synced data' }).click();
  await secondDevice.page.getByRole('button', { name: 'Delete', exact: true }).click();
  await expect(getSyncSwitch(secondDevice.page)).not.toBeChecked();

  await device.relaunchApp('/settings');
  await expect(getSyncSwitch(device.page)).toContainText('Synced data was deleted');
  await device.page.getByRole('button', { name: 'Back', exact: true }).click();
  await openNotesSegment(device.page);
  await expect(device.page.getByText(NOTE_TEXT)).toBeVisible();
});

test('the link code runs from left to right in Arabic', async ({ device, page }) => {
  await device.launchApp({ path: '/settings/link-device', cloudAccount: 'new', settings: { uiLanguage: 'ar' } });
  await page.getByRole('button', { name: 'تفعيل المزامنة' }).click();

  await page.getByRole('button', { name: 'إظهار الرمز' }).click();

  const firstGroupBox = await page.getByLabel(CODE_GROUP_LABEL_PATTERN).nth(0).boundingBox();
  const secondGroupBox = await page.getByLabel(CODE_GROUP_LABEL_PATTERN).nth(1).boundingBox();
  expect(firstGroupBox.x).toBeLessThan(secondGroupBox.x);
});

test.describe('on a small phone with 200% text', () => {
  test.use({ viewport: SCREEN_SIZES.smallPhone, fontScale: 2 });

  test('"Show code" is on screen once sync is turned on', async ({ device, page }) => {
    await device.launchApp({ path: '/settings/link-device', cloudAccount: 'new', settings: { uiLanguage: 'ar' } });

    await page.getByRole('button', { name: 'تفعيل المزامنة' }).click();

    await expect(page.getByRole('button', { name: 'إظهار الرمز' })).toBeInViewport();
  });
});
