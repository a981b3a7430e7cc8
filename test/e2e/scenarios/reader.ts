import { createPdf } from '@/dev/fault-server';
import { THEME_NAMES } from '@/lib/settings/settings';

import type { Scenario, ScenarioContext } from './scenario';
import { expectCurrentPage, getScrubber, goToPage, startDrag, tapPage } from '../steps/reader';
import { getHit } from '../steps/search';
import { expect } from '../support/fixtures';

function getButton({ page, t }: ScenarioContext, labelKey: string) {
  return page.getByRole('button', { name: t(labelKey), exact: true });
}

async function inspectSheet(context: ScenarioContext, stateName: string) {
  await expect(getButton(context, 'actions.close')).toBeInViewport();
  await context.inspectState(stateName);
  await getButton(context, 'actions.close').click();
  await expect(context.page.getByRole('dialog')).toBeHidden();
}

export const navigateBook: Scenario = async (context) => {
  const { device, page, t, inspectState } = context;
  await device.launchApp({ path: '/reader/coptic-calendar?page=3' });
  await expectCurrentPage(page, 3, t);
  await inspectState('page');

  await page.getByRole('link', { name: /^https/ }).dispatchEvent('click');
  await inspectSheet(context, 'link');

  await getButton(context, 'reader:goToPage.title').click();
  await page.getByRole('textbox').fill('500');
  await getButton(context, 'reader:goToPage.submit').click();
  await inspectSheet(context, 'go-to-page');

  await tapPage(page);
  await expect(getScrubber(page, t)).toBeHidden();
  await inspectState('toolbars-hidden');

  await getButton(context, 'reader:showToolbars').click();
  await startDrag(getScrubber(page, t), 0.1, 0.6);
  await inspectState('scrubbing');
};

export const switchThemes: Scenario = async (context) => {
  const { device, page, t, inspectState } = context;
  await device.launchApp({ path: '/reader/coptic-calendar?page=36' });
  await getButton(context, 'annotations:bookmark.add').click();
  await goToPage(page, 37, t);
  await getButton(context, 'reader:pages').click();

  for (const theme of THEME_NAMES) {
    await getButton(context, 'reader:display').click();
    await page.getByRole('radio', { name: t(`themes.${theme}`) }).click();
    await inspectSheet(context, `${theme}-display`);
    await inspectState(`${theme}-thumbnails`);
    await getButton(context, 'reader:contents').click();
    await inspectSheet(context, `${theme}-contents`);
  }
};

export const scrollArabicBook: Scenario = async (context) => {
  const { device, page, t, inspectState } = context;
  await device.launchApp({ path: '/reader/agpeya-guide-ar?page=4', settings: { scrollMode: 'continuous' } });
  await expectCurrentPage(page, 4, t);
  await getButton(context, 'reader:pages').click();
  await inspectState('arabic-continuous');
  await getButton(context, 'reader:contents').click();
  await inspectSheet(context, 'arabic-contents');
};

export const openBookWithoutThumbnails: Scenario = async (context) => {
  const { device, page, faultServer, t, inspectState } = context;
  const pageTexts = Array.from({ length: 12 }, (_value, index) => `Psalm ${index + 1}`);
  const pdfBytes = await createPdf(pageTexts);
  faultServer.publishBook({ id: 'psalms', title: 'Psalms', pageTexts, pdfBytes, omitOptionalFields: true });
  await device.launchApp({ path: '/reader/psalms', serverUrl: faultServer.url });
  await expectCurrentPage(page, 1, t);
  await getButton(context, 'reader:pages').click();
  await inspectState('numbered-tiles');
};

export const rotateDevice: Scenario = async (context) => {
  const { device, page, t, inspectState } = context;
  await device.launchApp({ path: '/reader/coptic-calendar?page=37' });
  await getButton(context, 'annotations:bookmark.add').click();
  const { width, height } = page.viewportSize();
  await page.setViewportSize({ width: height, height: width });
  await expectCurrentPage(page, 37, t);
  await inspectState('rotated');

  await getButton(context, 'reader:contents').click();
  await expect(page.getByRole('dialog').getByText('Koiak')).toBeInViewport();
  await inspectSheet(context, 'rotated-contents');

  await getButton(context, 'reader:bookmarks').click();
  await expect(page.getByText(t('page', { page: 37 }), { exact: true })).toBeInViewport({ ratio: 1 });
  await inspectSheet(context, 'rotated-bookmarks');

  await getButton(context, 'reader:searchInBook').click();
  await page.getByRole('searchbox').fill('Nilometer');
  await expect(getHit(page, t, 88)).toBeInViewport();
  await getButton(context, 'search:letters.toggle').click();
  await expect(getButton(context, 'search:letters.delete')).toBeInViewport();
  await inspectSheet(context, 'rotated-search');
};
