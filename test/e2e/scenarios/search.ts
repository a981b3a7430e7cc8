import type { Scenario } from './scenario';
import { getButton } from '../steps/downloads';
import { getHit, waitForSampleIndex } from '../steps/search';
import { expect } from '../support/fixtures';

export const searchSampleLibrary: Scenario = async ({ device, page, t, inspectState }) => {
  async function searchFor(query: string, expectedText: string | RegExp) {
    await page.getByRole('searchbox').fill(query);
    await expect(page.getByText(expectedText).last()).toBeVisible();
    await page.getByRole('searchbox').press('Enter');
  }
  const panelToggle = page.getByRole('button', { name: t('search:letters.toggle') });

  await device.launchApp({ path: '/search' });
  await waitForSampleIndex(page, t);
  await inspectState('introduction');
  await searchFor('h', t('search:tooShort.title'));
  await inspectState('too-short');
  await searchFor('xylophone', t('search:noHits.title'));
  await inspectState('no-hits');
  await searchFor('humility', /^humility$/);
  await inspectState('hits-latin');
  await searchFor('صلاه', 'دليل صلوات الأجبية');
  await inspectState('hits-arabic');

  await searchFor('ⲛⲟⲩϯ', 'Ⲡⲓϫⲱⲙ');
  await panelToggle.click();
  await inspectState('coptic-letters');
  await panelToggle.click();
  await searchFor('', t('search:recent.title'));
  await inspectState('recent-searches');

  await searchFor('the', 'The Coptic Year, Day by Day');
  await device.updateDevice({ connection: 'offline' });
  await expect(page.getByText(t('search:indexing.offline'))).toBeVisible();
  await inspectState('hits-truncated-offline');
  await page
    .getByRole('button', { name: t('search:results.showFirst', { hitCount: 20 }) })
    .first()
    .click();
  // The list mounts its later rows as it scrolls, and may unmount one again until it is in view.
  const moreButton = page.getByRole('button', { name: t('search:results.showMoreInBook') }).first();
  await expect(async () => {
    if (await moreButton.isHidden()) await page.mouse.wheel(0, 600);
    await moreButton.scrollIntoViewIfNeeded({ timeout: 500 });
  }).toPass({ intervals: [100] });
  await moreButton.click();
  await expect(page.getByRole('dialog').getByRole('status')).toBeVisible();
  await inspectState('book-sheet');
};

export const followIndexing: Scenario = async ({ device, page, faultServer, t, inspectState }) => {
  async function inspectNotice(stateName: string, expectedText: string) {
    await expect(page.getByText(expectedText)).toBeVisible();
    await inspectState(stateName);
  }
  const pressButton = (name: string) => getButton(page, name).click();
  const { textPath } = faultServer.publishBook({ id: 'synaxarium', pageTexts: ['Martyrs'], textFileSize: 42_000_000 });
  for (const id of 'abcde') faultServer.publishBook({ id });
  faultServer.setFault({ type: 'unavailable' }, { pathPattern: 'text.json' });

  await device.launchApp({ path: '/search', serverUrl: faultServer.url, freeMegabytes: 10 });
  await inspectNotice('storage-full', t('search:indexing.storageFull'));
  await device.updateDevice({ connection: 'cellular', freeMegabytes: 400 });
  await inspectNotice('mobile-data', t('search:indexing.limits.cellular'));
  await device.updateDevice({ connection: 'wifi' });
  await inspectNotice('low-storage', t('search:indexing.limits.lowStorage'));
  await pressButton(t('search:indexing.continue'));
  await inspectNotice('unreachable', t('search:indexing.unreachable'));

  faultServer.clearFaults();
  faultServer.setFault({ type: 'stall' }, { pathPattern: textPath });
  await pressButton(t('common:actions.retry'));
  await inspectNotice('indexing', t('search:indexing.progress', { position: 8, count: 8 }));
  await pressButton(t('search:indexing.pause'));
  await inspectNotice('paused', t('search:indexing.paused'));

  faultServer.clearFaults();
  faultServer.setFault({ type: 'notFound' }, { pathPattern: textPath });
  await pressButton(t('search:indexing.resume'));
  await inspectNotice('failed', t('search:indexing.failed', { count: 1 }));

  await device.relaunchApp('/settings/storage');
  await page.getByRole('button', { name: t('search:clearIndex.action') }).click();
  await inspectNotice('clear-index-sheet', t('search:clearIndex.title'));
};

export const searchInReader: Scenario = async ({ device, page, t, inspectState }) => {
  const searchButton = page.getByRole('button', { name: t('reader:searchInBook') });
  await device.launchApp({ path: '/reader/coptic-calendar', connection: 'cellular', settings: { theme: 'sepia' } });
  await expect(searchButton).toBeVisible();
  await device.updateDevice({ connection: 'offline' });

  await searchButton.click();
  await expect(page.getByText(t('search:inBook.unavailableTitles.offline'))).toBeVisible();
  await inspectState('reader-offline');

  await device.updateDevice({ connection: 'cellular' });
  await page.getByRole('searchbox').fill('Nilometer');
  await expect(getHit(page, t, 88)).toBeVisible();
  await page.getByRole('button', { name: t('search:letters.toggle') }).click();
  await inspectState('reader-hits');
};
