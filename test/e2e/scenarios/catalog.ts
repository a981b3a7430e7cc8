import type { Scenario } from './scenario';
import { checkFacetOption, closeFacetSheet } from '../steps/catalog';
import { expectCurrentPage, goToPage } from '../steps/reader';
import { expect } from '../support/fixtures';

const COVERLESS_BOOKS = [
  { id: 'agpeya', title: 'الأجبية المقدسة', language: 'ar' },
  { id: 'euchologion', title: 'Ⲡⲓϫⲱⲙ ⲛ̀ⲧⲉ Ⲛⲓⲉⲩⲭⲏ', language: 'cop' },
  { id: 'history', title: 'Kirchengeschichte Ägyptens von den Anfängen bis zur Gegenwart', language: 'de' },
] as const;

export const browseLibrary: Scenario = async ({ device, page, t, inspectState }) => {
  await device.launchApp();
  await expect(page.getByRole('heading', { name: t('catalog:home.newlyAdded') })).toBeVisible();
  await inspectState('home-first-launch');

  await page.getByRole('button', { name: t('catalog:home.seeAll') }).click();
  await expect(page.getByText(t('bookCount', { count: 16 }))).toBeVisible();
  await inspectState('library');

  await page.getByRole('button', { name: t('catalog:sort.heading') }).click();
  await expect(page.getByRole('radio')).toHaveCount(2);
  await inspectState('sort-sheet');
  await page.getByRole('radio', { name: t('catalog:sort.orders.title') }).click();

  await checkFacetOption(page, t, 'category', t('catalog:categories.prayers'));
  await inspectState('category-sheet');
  await closeFacetSheet(page);

  await checkFacetOption(page, t, 'language', t('catalog:languages.ar'));
  await inspectState('language-sheet');
  await closeFacetSheet(page);
  await inspectState('library-filtered');

  await checkFacetOption(page, t, 'author', 'Nitria Sample Editions');
  await inspectState('author-sheet');
  await page.getByRole('searchbox', { name: t('catalog:filters.searchAuthors') }).fill('Pachomios');
  await expect(page.getByText(t('catalog:filters.noAuthorTitle'))).toBeVisible();
  await inspectState('author-sheet-no-match');
  await closeFacetSheet(page);

  await expect(page.getByText(t('catalog:library.noMatchTitle'))).toBeVisible();
  await inspectState('library-no-match');
};

export const viewBookDetails: Scenario = async ({ device, page, t, inspectState }) => {
  const titlesByState = {
    detail: 'Athanasius and the Incarnation',
    'detail-arabic': 'من أقوال آباء البرية',
    'detail-long-title': 'One Lord, One Faith',
    'detail-one-page': 'Before You Teach',
  };
  await device.launchApp({ path: '/book/withdrawn' });
  await expect(page.getByText(t('bookUnavailable'))).toBeVisible();
  await inspectState('detail-unavailable');

  for (const [stateName, title] of Object.entries(titlesByState)) {
    await page.getByRole('button', { name: t('actions.back') }).click();
    await page.getByRole('button', { name: title }).click();
    await expect(page.getByRole('heading', { name: title })).toBeVisible();
    await inspectState(stateName);
  }
};

export const loadFirstCatalog: Scenario = async ({ device, page, faultServer, t, inspectState }) => {
  for (const { id } of [...faultServer.books]) faultServer.unpublishBook(id);
  await device.launchApp({ serverUrl: faultServer.url, connection: 'offline' });
  await expect(page.getByText(t('catalog:status.offline.title'))).toBeVisible();
  await inspectState('home-offline');

  faultServer.setFault({ type: 'unavailable' }, { count: 1 });
  await device.updateDevice({ connection: 'wifi' });
  await expect(page.getByText(t('catalog:status.failed.title'))).toBeVisible();
  await inspectState('home-server-failure');

  faultServer.setFault({ type: 'stall' });
  await page.getByRole('button', { name: t('actions.retry') }).click();
  await expect(page.getByRole('progressbar', { name: t('loading') })).toBeVisible();
  await inspectState('home-loading');

  faultServer.clearFaults();
  await expect(page.getByText(t('catalog:status.empty.title'))).toBeVisible();
  await inspectState('home-empty');

  for (const book of COVERLESS_BOOKS) faultServer.publishBook({ ...book, omitOptionalFields: true });
  faultServer.publishBook({ id: 'sayings', title: 'Sayings of the Desert Fathers', pageTexts: ['', ''] });
  faultServer.setFault({ type: 'notFound' }, { pathPattern: 'cover' });
  await page.getByRole('button', { name: t('catalog:refresh.action') }).click();
  await expect(page.getByText(COVERLESS_BOOKS[0].title)).toHaveCount(2);
  await inspectState('home-missing-covers');

  await page.getByRole('button', { name: 'Sayings of the Desert Fathers' }).click();
  await page.getByText(t('catalog:detail.notSearchableMessage')).scrollIntoViewIfNeeded();
  await inspectState('detail-not-searchable');

  await page.getByRole('button', { name: t('downloads:actions.download'), exact: true }).click();
  await expect(page.getByRole('button', { name: t('downloads:actions.removeDownload') })).toBeVisible();
  await inspectState('detail-downloaded');

  faultServer.unpublishBook('sayings');
  await device.relaunchApp('/book/sayings');
  await page.getByText(t('catalog:detail.unpublishedDownloadMessage')).scrollIntoViewIfNeeded();
  await inspectState('detail-unpublished');
};

export const returnToHome: Scenario = async ({ device, page, t, inspectState }) => {
  async function closeReaderAtPage(pageNumber: number) {
    await expectCurrentPage(page, 1, t);
    await goToPage(page, pageNumber, t);
    await page.getByRole('button', { name: t('actions.back'), exact: true }).click();
  }

  await device.launchApp({ path: '/reader/desert-fathers-ar' });
  await closeReaderAtPage(30);
  await page.getByRole('button', { name: 'The Coptic Year' }).click();
  await page.getByRole('button', { name: t('downloads:actions.read'), exact: true }).click();
  await closeReaderAtPage(37);
  await expect(
    page.getByRole('progressbar', { name: t('catalog:book.readingPosition', { page: 37, pageCount: 114 }) }),
  ).toBeVisible();
  await inspectState('detail-in-progress');

  await page.getByRole('button', { name: t('actions.back') }).click();
  await expect(page.getByRole('heading', { name: t('catalog:home.continueReading') })).toBeVisible();
  await inspectState('home');
};
