import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { lockAsync, OrientationLock } from 'expo-screen-orientation';

import type { ScreenControl } from '@/lib/reading/readerPlatform';

const KEEP_AWAKE_TAG = 'reader';

export const screenControl: ScreenControl = {
  setKeepAwake: (isKeptAwake) =>
    isKeptAwake ? activateKeepAwakeAsync(KEEP_AWAKE_TAG) : deactivateKeepAwake(KEEP_AWAKE_TAG),
  // Unlike `ALL`, `DEFAULT` respects Android's auto-rotate setting.
  setPortraitLock: (isLocked) => lockAsync(isLocked ? OrientationLock.PORTRAIT_UP : OrientationLock.DEFAULT),
};
