import { createStore } from 'zustand/vanilla';

import { DEFAULT_DEVICE_SETTINGS, DEVICE_SETTINGS_KEY, type DeviceSettings } from './deviceSettings';

export const deviceStore = createStore<DeviceSettings>(() => ({
  ...DEFAULT_DEVICE_SETTINGS,
  ...JSON.parse(localStorage.getItem(DEVICE_SETTINGS_KEY) ?? '{}'),
}));

deviceStore.subscribe((settings) => localStorage.setItem(DEVICE_SETTINGS_KEY, JSON.stringify(settings)));
