import { createTestPlatform } from '@/test/fakes/platform';

import { loadSettingsStore, SETTINGS_KEY } from './settingsStore';

async function loadStoredJson(json) {
  const platform = createTestPlatform();
  await platform.keyValueStore.setItem(SETTINGS_KEY, json);
  return (await loadSettingsStore(platform)).getState();
}

it('starts with the device language, the system brightness and sync off', async () => {
  const settings = await loadSettingsStore(createTestPlatform());

  expect(settings.getState()).toMatchObject({ uiLanguage: 'device', brightness: null, syncEnabled: false });
});

it('restores a change at the next launch', async () => {
  const platform = createTestPlatform();
  await (await loadSettingsStore(platform)).updateSettings({ theme: 'night', brightness: 0.4 });

  const settings = await loadSettingsStore(platform);

  expect(settings.getState()).toMatchObject({ theme: 'night', brightness: 0.4 });
});

it('replaces only the invalid values', async () => {
  const settings = await loadStoredJson('{"uiLanguage":"ar","theme":"neon","brightness":7}');

  expect(settings).toMatchObject({ uiLanguage: 'ar', theme: 'light', brightness: null });
});

it.each(['{"theme":', 'null'])('uses the defaults for the stored value %s', async (json) => {
  expect(await loadStoredJson(json)).toMatchObject({ theme: 'light' });
});
