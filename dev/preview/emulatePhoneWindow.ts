import { Dimensions } from 'react-native';

import { SCREEN_SIZES } from './deviceSettings';
import { deviceStore } from './deviceStore';

/** Sizes the app's frame, and makes `Dimensions` report that frame and the simulated text size. */
export function emulatePhoneWindow(frame: HTMLElement): void {
  // This is the first listener, so every other one receives the corrected object.
  Dimensions.addEventListener('change', () => {
    const { fontScale } = deviceStore.getState();
    Object.assign(Dimensions.get('window'), { width: frame.clientWidth, height: frame.clientHeight, fontScale });
  });

  function resizeFrame() {
    const { width, height } = SCREEN_SIZES[deviceStore.getState().screen];
    frame.style.setProperty('--frame-width', `${width}px`);
    frame.style.setProperty('--frame-height', `${height}px`);
    window.visualViewport?.dispatchEvent(new Event('resize'));
  }

  deviceStore.subscribe(resizeFrame);
  resizeFrame();
}
