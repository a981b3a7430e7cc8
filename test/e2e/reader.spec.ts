import sharp from 'sharp';

import { createPdf } from '@/dev/fault-server';
import { THUMBNAIL_SHEET } from '@/lib/reading/thumbnails';

import { downloadCurrentBook } from './steps/downloads';
import { dragAcross, expectCurrentPage, getRenderedPage, getScrubber, goToPage, tapPage } from './steps/reader';
import { expect, test } from './support/fixtures';

/** Returns the mean of each color channel, from 0 to 255, over a screenshot of one page. */
async function measurePageColor(page, pageNumber) {
  const { channels } = await sharp(await getRenderedPage(page, pageNumber).screenshot()).stats();
  const [red, , blue] = channels;
  return { red: red.mean, blue: blue.mean, contrast: red.max - red.min };
}

async function expectDarkPage(page, pageNumber) {
  const { red, contrast } = await measurePageColor(page, pageNumber);
  expect(red).toBeLessThan(60);
  expect(contrast).toBeGreaterThan(150);
}

async function selectDisplayOption(page, role, name) {
  await page.getByRole('button', { name: 'Display' }).click();
  await page.getByRole(role, { name }).click();
  await page.getByRole('button', { name: 'Close' }).click();
  await expect(page.getByRole('dialog')).toBeHidden();
}

test('acceptance 9: Night renders pages dark and persists for the next book', async ({ device, page }) => {
  await device.launchApp({ path: '/reader/coptic-calendar?page=3' });
  expect((await measurePageColor(page, 3)).red).toBeGreaterThan(220);

  await selectDisplayOption(page, 'radio', 'Night');
  await expectDarkPage(page, 3);

  await device.relaunchApp('/reader/desert-fathers-ar?page=5');
  await expectDarkPage(page, 5);
});

test('Sepia gives the page a warm tint', async ({ device, page }) => {
  await device.launchApp({ path: '/reader/coptic-calendar?page=3' });

  await selectDisplayOption(page, 'radio', 'Sepia');

  const { red, blue } = await measurePageColor(page, 3);
  expect(red - blue).toBeGreaterThan(20);
});

test('the page survives a change of scroll mode', async ({ device, page }) => {
  await device.launchApp({ path: '/reader/coptic-calendar' });
  await goToPage(page, 37);

  await selectDisplayOption(page, 'tab', 'Continuous');

  await expect(getRenderedPage(page, 38)).toBeInViewport();
  await expectCurrentPage(page, 37);
});

test('the page and the toolbars survive a rotation', async ({ device, page }) => {
  await device.launchApp({ path: '/reader/coptic-calendar', settings: { scrollMode: 'continuous' } });
  await goToPage(page, 37);

  await page.setViewportSize({ width: 844, height: 390 });

  await expect.poll(async () => (await getRenderedPage(page, 37).boundingBox())?.width).toBeGreaterThan(840);
  await expectCurrentPage(page, 37);
  for (const button of await page.getByRole('button').all()) await expect(button).toBeInViewport({ ratio: 0.99 });
});

test('a tap hides the toolbars without moving the page', async ({ device, page }) => {
  await device.launchApp({ path: '/reader/lesson-card' });
  const expectedBounds = await getRenderedPage(page, 1).boundingBox();

  await tapPage(page);

  await expect(getScrubber(page)).toBeHidden();
  expect(await getRenderedPage(page, 1).boundingBox()).toEqual(expectedBounds);
});

test('Contents jumps to a chapter of the real outline', async ({ device, page }) => {
  await device.launchApp({ path: '/reader/coptic-calendar' });
  await page.getByRole('button', { name: 'Contents' }).click();

  await page
    .getByRole('button', { name: /, page 3$/ })
    .first()
    .click();

  await expectCurrentPage(page, 3);
});

test('a long Contents list opens at the current chapter', async ({ device, page }) => {
  await device.launchApp({ path: '/reader/coptic-calendar?page=100' });

  await page.getByRole('button', { name: 'Contents' }).click();

  await expect(page.getByRole('button', { name: /current chapter$/ })).toBeInViewport();
});

test('a web link on a page asks before it opens', async ({ device, page }) => {
  await device.launchApp({ path: '/reader/coptic-calendar?page=3' });

  await page.getByRole('link', { name: /^https/ }).click();

  await expect(page.getByRole('dialog', { name: 'Open this link?' })).toContainText('en.wikipedia.org');
});

test('the brightness slider stops at 20%', async ({ device, page }) => {
  const slider = page.getByRole('slider', { name: 'Brightness' });
  await device.launchApp({ path: '/reader/lesson-card' });
  await page.getByRole('button', { name: 'Display' }).click();
  await expect(slider).toBeInViewport();

  await dragAcross(slider, 0.9, 0.01);

  await expect(slider).toHaveAttribute('aria-valuetext', '20%');
});

test('a downloaded book shows its thumbnails offline', async ({ device, page }) => {
  await device.launchApp({ path: '/book/coptic-calendar' });
  await downloadCurrentBook(page);
  await device.updateDevice({ connection: 'offline' });
  await device.relaunchApp('/reader/coptic-calendar?page=110');

  await page.getByRole('button', { name: 'Pages' }).click();

  const sheetImage = page.getByRole('button', { name: 'Page 110' }).locator('img');
  await expect(sheetImage).toHaveJSProperty('naturalWidth', THUMBNAIL_SHEET.columnCount * THUMBNAIL_SHEET.tileWidth);
});

test('a book of 2,000 pages mounts only nearby pages and thumbnails', async ({ device, page, faultServer }) => {
  const pdfBytes = await createPdf(Array(2000).fill('Psalm'));
  faultServer.publishBook({ id: 'long', pdfBytes, pageCount: 2000 });
  await device.launchApp({ path: '/reader/long', serverUrl: faultServer.url });
  await page.getByRole('button', { name: 'Pages' }).click();

  await goToPage(page, 1500);

  await expect(page.getByRole('button', { name: 'Page 1500' })).toBeInViewport();
  expect(await page.getByRole('button', { name: /^Page \d+$/ }).count()).toBeLessThan(50);
  await expect(page.locator('canvas')).toHaveCount(3);
});
