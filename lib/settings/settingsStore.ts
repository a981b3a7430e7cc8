import { createStore } from 'zustand/vanilla';

import type { PlatformServices } from '@/lib/platform/platformServices';
import type { ReadonlyStore } from '@/lib/platform/readonlyStore';

import { parseSettings, type Settings } from './settings';

/** The suffix is the version of the stored format. */
export const SETTINGS_KEY = 'settings.v1';

export interface SettingsStore extends ReadonlyStore<Settings> {
  /** Applies `changes` at once and resolves when they are stored. */
  updateSettings(changes: Partial<Settings>): Promise<void>;
}

type SettingsDependencies = Pick<PlatformServices, 'keyValueStore' | 'logger'>;

async function readSettings({ keyValueStore, logger }: SettingsDependencies): Promise<Settings> {
  const json = await keyValueStore.getItem(SETTINGS_KEY);
  try {
    return parseSettings(JSON.parse(json ?? '{}'));
  } catch (error) {
    logger.warn(`Value of ${SETTINGS_KEY} is not a JSON object; using the defaults`, error);
    return parseSettings({});
  }
}

export async function loadSettingsStore(dependencies: SettingsDependencies): Promise<SettingsStore> {
  const storedSettings = await readSettings(dependencies);
  const { setState, ...store } = createStore(() => storedSettings);

  return {
    ...store,
    async updateSettings(changes) {
      setState(changes);
      await dependencies.keyValueStore.setItem(SETTINGS_KEY, JSON.stringify(store.getState()));
    },
  };
}
