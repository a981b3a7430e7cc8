import { getBrightnessAsync, restoreSystemBrightnessAsync, setBrightnessAsync } from 'expo-brightness';
import { Platform } from 'react-native';

import { createBrightnessControl } from './brightness';

jest.mock('expo-brightness', () => ({
  getBrightnessAsync: jest.fn(),
  setBrightnessAsync: jest.fn(),
  restoreSystemBrightnessAsync: jest.fn(),
}));

let device;
let brightness;

// iOS sets the system's level, and restoring does nothing there. Android overrides the level of the app's window.
beforeEach(() => {
  device = { systemLevel: 0.7, windowLevel: null };
  getBrightnessAsync.mockImplementation(async () => device.windowLevel ?? device.systemLevel);
  setBrightnessAsync.mockImplementation(async (level) => {
    device[Platform.select({ ios: 'systemLevel', android: 'windowLevel' })] = level;
  });
  restoreSystemBrightnessAsync.mockImplementation(async () => void (device.windowLevel = null));
  brightness = createBrightnessControl();
});

it('overrides the level', async () => {
  await brightness.overrideLevel(0.3);

  expect(await brightness.getLevel()).toBe(0.3);
});

it("restores the system's level after overlapping overrides", async () => {
  await Promise.all([brightness.overrideLevel(0.3), brightness.overrideLevel(0.4), brightness.restoreLevel()]);

  expect(device).toEqual({ systemLevel: 0.7, windowLevel: null });
});

it('restores a level that the user chose while the app was in the background', async () => {
  await brightness.overrideLevel(0.3);
  await brightness.restoreLevel();
  device.systemLevel = 0.9;

  await brightness.overrideLevel(0.3);
  await brightness.restoreLevel();

  expect(await brightness.getLevel()).toBe(0.9);
});

it('sets no level when there is no override to restore', async () => {
  await brightness.restoreLevel();

  expect(device).toEqual({ systemLevel: 0.7, windowLevel: null });
});
