import { Mutex } from 'async-mutex';
import { getBrightnessAsync, restoreSystemBrightnessAsync, setBrightnessAsync } from 'expo-brightness';
import { Platform } from 'react-native';

import type { BrightnessControl } from '@/lib/reading/readerPlatform';

/** Android overrides the level of the app's own window, which needs no permission. */
const androidBrightness: BrightnessControl = {
  getLevel: getBrightnessAsync,
  overrideLevel: setBrightnessAsync,
  restoreLevel: restoreSystemBrightnessAsync,
};

/** iOS changes the level of the whole device and cannot restore it, so the earlier level is kept here. */
function createIosBrightness(): BrightnessControl {
  // Without the mutex, an override could read the previous override as the system's level.
  const mutex = new Mutex();
  let systemLevel: number | null = null;

  return {
    getLevel: () => mutex.runExclusive(getBrightnessAsync),
    overrideLevel: (level) =>
      mutex.runExclusive(async () => {
        systemLevel ??= await getBrightnessAsync();
        await setBrightnessAsync(level);
      }),
    restoreLevel: () =>
      mutex.runExclusive(async () => {
        if (systemLevel !== null) await setBrightnessAsync(systemLevel);
        systemLevel = null;
      }),
  };
}

export function createBrightnessControl(): BrightnessControl {
  return Platform.OS === 'ios' ? createIosBrightness() : androidBrightness;
}
