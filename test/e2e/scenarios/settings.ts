import type { Scenario } from './scenario';

export const visitSettings: Scenario = async ({ device, page, t, inspectState }) => {
  await device.launchApp({ path: '/settings' });
  await page.getByText(t('catalog:info.notLoaded')).waitFor({ state: 'hidden' });
  await inspectState('main');

  for (const settingName of ['language', 'readerTheme', 'scrollMode']) {
    await page.getByRole('button', { name: t(`settings:${settingName}`) }).click();
    await inspectState(settingName);
    await page.getByRole('radio', { checked: true }).click();
  }

  const privacyRow = page.getByRole('button', { name: t('settings:legal.title') });
  await privacyRow.evaluate((element) => element.scrollIntoView());
  await inspectState('about');
  await privacyRow.click();
  await page.getByText(t('settings:privacy.account.title')).waitFor();
  await inspectState('privacy');

  await device.relaunchApp('/no-such-page');
  await inspectState('not-found');
};
