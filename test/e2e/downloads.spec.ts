import { INITIAL_RANGE_BYTES } from '@/lib/downloads/transfer/rangeSizing';
import { createLocale } from '@/lib/i18n/createLocale';
import { getRequestOffsets, setFaultAfterFirstRange } from '@/test/support/downloadRequests';

import { createPaddedPdf, downloadCurrentBook, getButton } from './steps/downloads';
import { expectCurrentPage, getRenderedPage, goToPage } from './steps/reader';
import { expect, test } from './support/fixtures';

test('acceptance 5: a downloaded book reads fully offline, and another says that it is not downloaded', async ({
  device,
  page,
}) => {
  await device.launchApp({ path: '/book/coptic-calendar' });
  await downloadCurrentBook(page);
  await device.updateDevice({ connection: 'offline' });

  await device.relaunchApp('/book/coptic-calendar');
  await getButton(page, 'Read').click();

  await expectCurrentPage(page, 1);
  await goToPage(page, 114);

  await device.relaunchApp('/book/jonah');
  await getButton(page, 'Read').click();

  await expect(page.getByRole('heading', { name: "This book isn't downloaded" })).toBeVisible();
});

test('acceptance 12: a book larger than the free space is refused and not queued', async ({ device, page }) => {
  await device.launchApp({ path: '/book/coptic-calendar', freeMegabytes: 0.01 });

  await getButton(page, 'Download').click();

  await expect(page.getByRole('dialog', { name: 'Not enough storage' })).toBeVisible();
  await getButton(page, 'Manage downloads').click();
  await expect(page.getByRole('heading', { name: 'No downloads yet' })).toBeVisible();
  expect(device.requestUrls.filter((url) => url.endsWith('.pdf'))).toEqual([]);
});

test('a reload in mid-download continues from the stored bytes', async ({ device, page, faultServer }) => {
  const book = faultServer.publishBook({ id: 'psalms', pdfBytes: await createPaddedPdf('Psalms', 300_000) });
  setFaultAfterFirstRange(faultServer, book, { type: 'stall' }, 1);
  await device.launchApp({ path: '/book/psalms', serverUrl: faultServer.url });
  await getButton(page, 'Download').click();
  await expect.poll(() => getRequestOffsets(faultServer, book)).toHaveLength(2);

  await page.reload();

  await expect(getButton(page, 'Remove download')).toBeVisible();
  await getButton(page, 'Read').click();
  await expect(getRenderedPage(page, 1)).toBeVisible();
  expect(getRequestOffsets(faultServer, book)).toEqual([0, INITIAL_RANGE_BYTES, INITIAL_RANGE_BYTES]);
});

test('a download completes with the interface in Arabic', async ({ device, page }) => {
  const { t } = createLocale('ar').i18n;
  await device.launchApp({ path: '/book/desert-fathers-ar', settings: { uiLanguage: 'ar' } });

  await downloadCurrentBook(page, t);

  await device.relaunchApp('/my-books?segment=downloaded');
  await expect(page.getByRole('heading', { name: 'على هذا الجهاز' })).toBeVisible();
  await expect(page.getByRole('button', { name: /^من أقوال آباء البرية.*[٠-٩]/ })).toBeVisible();
});

test('a downloaded book shows its cover and pages with no request while the network hangs', async ({
  device,
  page,
  faultServer,
}) => {
  const [book] = faultServer.books;
  await device.launchApp({ path: `/book/${book.id}`, serverUrl: faultServer.url });
  await downloadCurrentBook(page);
  faultServer.setFault({ type: 'stall' });
  const earlierRequestCount = faultServer.requests.length;

  await device.relaunchApp(`/book/${book.id}`);
  await getButton(page, 'Read').click();

  await expectCurrentPage(page, 1);
  const requestedPaths = faultServer.requests.slice(earlierRequestCount).map((request) => request.path);
  expect(requestedPaths).not.toContain(book.pdfPath);
  expect(requestedPaths).not.toContain(book.coverPath);
});

test('a swipe removes a download after confirmation', async ({ device, page }) => {
  await device.launchApp({ path: '/book/jonah' });
  await downloadCurrentBook(page);
  await device.relaunchApp('/my-books?segment=downloaded');
  const { x, y, width, height } = await page.getByRole('button', { name: /^Three Days with Jonah/ }).boundingBox();

  await page.mouse.move(x + width - 10, y + height / 2);
  await page.mouse.down();
  await page.mouse.move(x + 10, y + height / 2, { steps: 10 });
  await page.mouse.up();
  await page.getByText('Remove', { exact: true }).click();
  await page.getByRole('dialog', { name: 'Remove this download?' }).getByRole('button', { name: 'Remove' }).click();

  await expect(page.getByRole('heading', { name: 'No downloads yet' })).toBeVisible();
});
