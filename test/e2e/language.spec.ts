import type { Locator, Page } from '@playwright/test';

import { SCREEN_SIZES } from '@/dev/preview/deviceSettings';
import { createLocale } from '@/lib/i18n/createLocale';

import { dragAcross } from './steps/reader';
import { expect, test } from './support/fixtures';

const english = createLocale('en').i18n.t;
const arabic = createLocale('ar').i18n.t;

/** Returns the direction in which `second` follows `first` on screen. */
async function measureDirection(first: Locator, second: Locator) {
  const [firstBox, secondBox] = await Promise.all([first.boundingBox(), second.boundingBox()]);
  return firstBox.x + firstBox.width / 2 < secondBox.x + secondBox.width / 2 ? 'ltr' : 'rtl';
}

async function selectLanguage(page: Page, t, nativeName: string) {
  await page.getByRole('button', { name: t('settings:language') }).click();
  await page.getByRole('radio', { name: nativeName, exact: true }).click();
}

/** Measures Settings, then Home, and returns to Settings. */
async function measureLayout(page: Page, t) {
  const backButton = page.getByRole('button', { name: t('actions.back') });
  const wifiSwitch = page.getByRole('switch').first();
  const header = await measureDirection(backButton, page.getByRole('heading', { name: t('screens.settings') }));
  const row = await measureDirection(wifiSwitch.locator('svg'), wifiSwitch);
  await backButton.click();

  const getTab = (key) => page.getByRole('tab', { name: t(key) });
  const getBook = (title) => page.getByRole('button', { name: title });
  const tabBar = await measureDirection(getTab('screens.home'), getTab('screens.myBooks'));
  const grid = await measureDirection(getBook('من أقوال آباء البرية'), getBook('Athanasius'));
  await page.getByRole('button', { name: t('screens.settings') }).click();
  return { header, row, tabBar, grid };
}

test('acceptance 10: Arabic translates and mirrors the interface, and English restores it', async ({
  device,
  page,
}) => {
  await device.launchApp({ path: '/settings' });

  await selectLanguage(page, english, 'العربية');
  await expect(page.getByRole('main')).not.toContainText(/[a-z]/i, { useInnerText: true });
  expect(await measureLayout(page, arabic)).toEqual({ header: 'rtl', row: 'rtl', tabBar: 'rtl', grid: 'rtl' });

  await selectLanguage(page, arabic, 'English');
  expect(await measureLayout(page, english)).toEqual({ header: 'ltr', row: 'ltr', tabBar: 'ltr', grid: 'ltr' });
});

test('a launch in Arabic never shows the interface in English', async ({ device, page }) => {
  await page.addInitScript(() => {
    window.shownTitles = new Set();
    const recordTitle = () => window.shownTitles.add(document.querySelector('#root h1')?.textContent);
    new MutationObserver(recordTitle).observe(document, { childList: true, characterData: true, subtree: true });
  });

  await device.launchApp({ settings: { uiLanguage: 'ar' } });

  expect(await page.evaluate(() => [...window.shownTitles].filter(Boolean))).toEqual(['بيجوم']);
});

test.describe('on an Arabic device', () => {
  test.use({ locale: 'ar-EG' });

  test('an English interface runs left to right', async ({ device, page }) => {
    await device.launchApp({ path: '/settings', settings: { uiLanguage: 'en' } });

    expect(await measureLayout(page, english)).toEqual({ header: 'ltr', row: 'ltr', tabBar: 'ltr', grid: 'ltr' });
  });

  test('the side rail of a tablet is on the right', async ({ device, page }) => {
    await page.setViewportSize(SCREEN_SIZES.tablet);

    await device.launchApp();

    const { x, width } = await page.getByRole('tablist').boundingBox();
    expect({ end: x + width, isOnRight: x > width }).toEqual({ end: SCREEN_SIZES.tablet.width, isOnRight: true });
  });

  test('a swipe to the right reveals the action on the left', async ({ device, page }) => {
    await device.launchApp({ path: '/book/jonah' });
    await page.getByRole('button', { name: arabic('annotations:favorite.add') }).click();
    await page.getByRole('button', { name: arabic('actions.back') }).click();
    await page.getByRole('tab', { name: arabic('screens.myBooks') }).click();
    const favorite = page.getByRole('button', { name: /^Three Days with Jonah/ });

    await dragAcross(favorite, 0.1, 0.7);

    const action = page.getByText(arabic('actions.remove'), { exact: true });
    await action.click({ trial: true });
    expect(await measureDirection(favorite, action)).toBe('rtl');
  });
});
