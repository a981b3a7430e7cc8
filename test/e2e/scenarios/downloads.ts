import { expect } from '@playwright/test';

import { setFaultAfterFirstRange } from '@/test/support/downloadRequests';

import type { Scenario, ScenarioContext } from './scenario';
import { downloadCurrentBook, getButton } from '../steps/downloads';

const DOWNLOADS_PATH = '/my-books?segment=downloaded';

const BOOKS = [
  { id: 'incarnation', title: 'On the Incarnation', author: 'St Athanasius', fileSize: 4_200_000 },
  { id: 'garden', title: 'بستان الرهبان', language: 'ar', fileSize: 2_600_000, coverColor: '#1f4a3c' },
  { id: 'sayings', title: 'Sayings of the Desert Fathers', fileSize: 420_000, coverColor: '#74451a' },
  { id: 'prayers', title: 'Ⲡⲓϫⲱⲙ ⲛ̀ⲧⲉ Ⲛⲓⲉⲩⲭⲏ', language: 'cop', fileSize: 1_300_000, coverColor: '#1e3358' },
  { id: 'antonius', title: 'Das Leben des Antonius', language: 'de', fileSize: 18_400_000, coverColor: '#472650' },
];

/** Covers are withheld, so that the app typesets a different one for each book. */
function publishBooks({ faultServer }: ScenarioContext) {
  faultServer.setFault({ type: 'notFound' }, { pathPattern: 'cover' });
  return Object.fromEntries(BOOKS.map((book) => [book.id, faultServer.publishBook(book)]));
}

async function inspectSheet({ page, t, inspectState }: ScenarioContext, stateName: string, title: string) {
  const sheet = page.getByRole('dialog', { name: title });
  await expect(sheet).toBeVisible();
  await inspectState(stateName);
  await sheet.getByRole('button', { name: t('actions.close'), exact: true }).click();
  await expect(sheet).toBeHidden();
}

async function inspectText({ page, inspectState }: ScenarioContext, stateName: string, text: string) {
  await expect(page.getByText(text, { exact: true }).filter({ visible: true }).first()).toBeVisible();
  await inspectState(stateName);
}

function waitForProgress({ page, t }: ScenarioContext, { title }) {
  const progressBar = page.getByRole('progressbar', { name: t('downloads:progressLabel', { title }) });
  return expect(progressBar).toHaveAttribute('aria-valuenow', /[1-9]/);
}

export const visitQueue: Scenario = async (context) => {
  const { device, page, faultServer, t, inspectState } = context;
  const { sayings, prayers, antonius } = publishBooks(context);
  setFaultAfterFirstRange(faultServer, sayings, { type: 'stall' });
  setFaultAfterFirstRange(faultServer, prayers, { type: 'stall' });
  faultServer.setFault({ type: 'notFound' }, { pathPattern: antonius.pdfPath });

  await device.launchApp({ path: DOWNLOADS_PATH, serverUrl: faultServer.url, settings: { wifiOnly: true } });
  await inspectText(context, 'empty', t('downloads:list.emptyTitle'));

  await page.getByRole('tab', { name: t('screens.library') }).click();
  for (const book of [sayings, antonius, prayers]) {
    await page.getByRole('button', { name: book.title }).click();
    await getButton(page, t('downloads:actions.download')).click();
    if (book === antonius) await inspectText(context, 'detail-failed', t('downloads:error.notFound'));
    else await waitForProgress(context, book);
    if (book === sayings) await inspectState('detail-progress');
    await getButton(page, t('actions.back')).click();
  }

  await page.getByRole('tab', { name: t('screens.myBooks') }).click();
  await page.getByRole('tab', { name: t('annotations:segments.downloaded') }).click();
  await getButton(page, t('downloads:actions.pauseBook', prayers)).click();
  await inspectText(context, 'queue', t('downloads:phase.paused'));

  await device.updateDevice({ connection: 'cellular' });
  await inspectText(context, 'queue-waiting', t('downloads:phase.waitingForWifi'));
};

export const visitUpdatesAndStorage: Scenario = async (context) => {
  const { device, page, faultServer, t } = context;
  const { garden } = publishBooks(context);
  await device.launchApp({ path: '/book/garden', serverUrl: faultServer.url, freeMegabytes: 31 });

  await getButton(page, t('downloads:actions.download')).click();
  await inspectSheet(context, 'shortage', t('downloads:error.notEnoughStorage'));

  await device.updateDevice({ freeMegabytes: 70 });
  await downloadCurrentBook(page, t);
  await device.relaunchApp('/book/incarnation');
  await downloadCurrentBook(page, t);
  faultServer.publishBook({ ...BOOKS[0], fileSize: 4_300_000 });
  faultServer.unpublishBook(garden.id);
  await device.relaunchApp('/book/incarnation');
  await getButton(page, t('downloads:actions.update')).scrollIntoViewIfNeeded();
  await inspectText(context, 'detail-update', t('downloads:update.available'));

  await getButton(page, t('actions.back')).click();
  await page.getByRole('tab', { name: t('screens.myBooks') }).click();
  await page.getByRole('tab', { name: t('annotations:segments.downloaded') }).click();
  await inspectText(context, 'installed', t('downloads:actions.updateAll'));

  await getButton(page, t('actions.moreOptions', { name: garden.title })).click();
  await inspectText(context, 'menu', t('downloads:actions.share'));
  await getButton(page, t('downloads:actions.removeDownload')).click();
  await inspectSheet(context, 'remove', t('downloads:remove.title'));

  await getButton(page, t('screens.settings')).click();
  await page.getByRole('button', { name: t('downloads:storage.usedTitle') }).click();
  await inspectText(context, 'storage', t('downloads:storage.clearCache'));
  await getButton(page, t('downloads:remove.all')).click();
  await inspectSheet(context, 'remove-all', t('downloads:remove.allTitle'));
};

export const visitReaderStates: Scenario = async (context) => {
  const { device, page, faultServer, t, inspectState } = context;
  const { sayings } = publishBooks(context);
  setFaultAfterFirstRange(faultServer, sayings, { type: 'stall' });

  await device.launchApp({
    path: '/reader/sayings',
    serverUrl: faultServer.url,
    connection: 'cellular',
    freeMegabytes: 31,
  });
  await inspectText(context, 'reader-failed', t('downloads:error.notEnoughStorage'));

  await device.updateDevice({ freeMegabytes: 500 });
  await getButton(page, t('actions.retry')).click();
  await waitForProgress(context, sayings);
  await inspectState('reader-fetching');

  await device.updateDevice({ connection: 'offline' });
  await inspectText(context, 'reader-offline', t('downloads:gate.notDownloadedTitle'));

  // The book's bytes are synthetic, so they pass verification and fail in the viewer.
  faultServer.clearFaults();
  await device.updateDevice({ connection: 'wifi' });
  await inspectText(context, 'reader-unreadable', t('downloads:gate.unreadableTitle'));

  await device.relaunchApp('/settings/storage');
  await page.getByRole('button', { name: t('downloads:storage.clearCache') }).click();
  await inspectSheet(context, 'clear-cache', t('downloads:remove.cacheTitle'));
};
