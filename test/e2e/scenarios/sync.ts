import { expect } from '@playwright/test';

import type { Scenario } from './scenario';
import { enableSync, getSyncSwitch } from '../steps/sync';

export const syncSettings: Scenario = async ({ device, page, t, inspectState }) => {
  const pressButton = (key) =>
    page
      .getByRole('button', { name: t(key) })
      .last()
      .click();
  async function inspectStatus(status) {
    await expect(getSyncSwitch(page, t)).toContainText(t(`sync:status.${status}`));
    await getSyncSwitch(page, t).evaluate((element) => element.scrollIntoView({ block: 'start' }));
    await inspectState(status);
  }
  async function inspectSheet(stateName, buttonKey) {
    await pressButton(buttonKey);
    await expect(page.getByRole('dialog')).toBeVisible();
    await inspectState(stateName);
  }

  await device.launchApp({ path: '/settings', cloudAccount: '' });
  await inspectStatus('noAccount');
  await device.updateDevice({ cloudAccount: 'new' });
  await expect(getSyncSwitch(page, t)).toBeEnabled();
  await inspectState('off');
  await enableSync(page, t);
  await inspectStatus('synced');

  await device.updateDevice({ connection: 'offline' });
  await inspectStatus('offline');
  await page.route('**/v1/sync/**', (route) => route.abort());
  await device.updateDevice({ connection: 'wifi' });
  await inspectStatus('failed');

  await device.updateDevice({ cloudAccount: '' });
  await inspectStatus('signedOut');
  await page.unroute('**/v1/sync/**');
  for (const [status, cloudAccount] of Object.entries({ keyChanged: 'other', keyMissing: 'new-other' })) {
    await device.updateDevice({ cloudAccount });
    await inspectStatus(status);
    await inspectSheet(`${status}Sheet`, 'sync:resume.open');
    await pressButton('actions.cancel');
  }

  await device.updateDevice({ cloudAccount: 'new' });
  await inspectSheet('eraseSheet', 'sync:erase.open');
  await page.getByRole('button', { name: t('actions.delete'), exact: true }).click();
  await inspectStatus('erased');
};

export const linkDevice: Scenario = async ({ device, page, t, inspectState }) => {
  const getButton = (key) => page.getByRole('button', { name: t(key), exact: true });

  await device.launchApp({ path: '/settings/link-device', cloudAccount: 'new' });
  await inspectState('linkWithoutCode');
  await getButton('sync:link.noCode.enable').click();
  await expect(getButton('sync:link.reveal')).toBeVisible();
  await inspectState('linkCodeMasked');
  await getButton('sync:link.reveal').click();
  await expect(getButton('sync:link.copy')).toBeVisible();
  await inspectState('linkCode');

  await page.getByRole('tab', { name: t('sync:link.segments.enterCode') }).click();
  await page.getByRole('textbox').fill('7K2M 9QXA '.repeat(7));
  await getButton('sync:link.submit').click();
  await expect(page.getByText(t('sync:link.mistyped'))).toBeVisible();
  await inspectState('linkCodeMistyped');
};
