import { screen } from '@testing-library/react-native';
import { useLocales } from 'expo-localization';

import { pressButton, pressControl } from '@/test/support/pressControl';
import { renderApp } from '@/test/support/renderApp';

async function selectOption(settingName, optionName) {
  await pressButton(settingName);
  await pressControl('radio', optionName);
}

beforeEach(() => useLocales.mockReturnValue([{ languageCode: 'en' }]));

it("starts in the device's first supported language", async () => {
  useLocales.mockReturnValue([{ languageCode: 'sv' }, { languageCode: 'de' }]);

  await renderApp({ path: '/settings' });

  expect(screen.getByRole('heading', { name: 'Einstellungen' })).toBeVisible();
});

it.each([
  ['العربية', 'الإعدادات'],
  ['Deutsch', 'Einstellungen'],
  ['Français', 'Paramètres'],
  ['Italiano', 'Impostazioni'],
  ['Nederlands', 'Instellingen'],
])('applies %s on the same screen', async (nativeName, expectedTitle) => {
  await renderApp({ path: '/settings' });

  await selectOption(/^Language/, nativeName);

  expect(await screen.findByRole('heading', { name: expectedTitle })).toBeVisible();
});

it('hides the digit setting outside Arabic', async () => {
  await renderApp({ path: '/settings' });

  expect(screen.queryByRole('button', { name: /^Digits/ })).toBeNull();
});

it('rewrites the numbers on screen when Western digits are chosen', async () => {
  await renderApp({ path: '/settings', settings: { uiLanguage: 'ar' } });
  await screen.findByText(/[٠-٩].* ك\.ب/);

  await selectOption(/^الأرقام/, /^غربية/);

  expect(await screen.findByText(/[0-9].* ك\.ب/)).toBeVisible();
});

it.each([
  [/^Reader theme/, 'Sepia'],
  [/^Scroll mode/, 'Continuous'],
])('keeps %s set to %s after a relaunch', async (settingName, optionName) => {
  const platform = await renderApp({ path: '/settings' });
  await selectOption(settingName, optionName);
  await screen.findByRole('button', { name: new RegExp(optionName) });
  screen.unmount();

  await renderApp({ ...platform, path: '/settings' });

  expect(screen.getByRole('button', { name: settingName })).toHaveTextContent(optionName, { exact: false });
});
