import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { lockAsync, OrientationLock } from 'expo-screen-orientation';

import { screenControl } from './screenControl';

jest.mock('expo-keep-awake', () => ({ activateKeepAwakeAsync: jest.fn(), deactivateKeepAwake: jest.fn() }));
jest.mock('expo-screen-orientation', () => ({
  ...jest.requireActual('expo-screen-orientation'),
  lockAsync: jest.fn(),
}));

it('releases the wake lock that it acquired', async () => {
  await screenControl.setKeepAwake(true);
  const [[tag]] = activateKeepAwakeAsync.mock.calls;

  await screenControl.setKeepAwake(false);

  expect(deactivateKeepAwake.mock.calls).toEqual([[tag]]);
});

it.each([
  [true, 'PORTRAIT_UP'],
  [false, 'DEFAULT'],
])('setPortraitLock(%s) requests %s', async (isLocked, lockName) => {
  await screenControl.setPortraitLock(isLocked);

  expect(lockAsync).toHaveBeenLastCalledWith(OrientationLock[lockName]);
});
