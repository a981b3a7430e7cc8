import type { BrightnessControl, InversionViewProps, ReaderPlatform } from '@/lib/reading/readerPlatform';

import { PdfViewer } from './pdf/PdfViewer';

/** Applies the same filter as Android. */
function InversionView({ isInverted, children }: InversionViewProps) {
  const filter = isInverted ? 'invert(1) hue-rotate(180deg)' : 'none';
  return <div style={{ display: 'flex', flexDirection: 'column', flex: 1, minHeight: 0, filter }}>{children}</div>;
}

/** A page cannot set the monitor's brightness, so the app's frame is dimmed instead. */
function createBrightnessControl(): BrightnessControl {
  let currentLevel = 1;

  async function setLevel(level: number) {
    currentLevel = level;
    // The square root approximates how bright a backlight at `level` looks.
    document.getElementById('root')?.style.setProperty('filter', level < 1 ? `brightness(${Math.sqrt(level)})` : null);
  }

  return { getLevel: async () => currentLevel, overrideLevel: setLevel, restoreLevel: () => setLevel(1) };
}

export function createReaderPlatform(): ReaderPlatform {
  return {
    PdfViewer,
    InversionView,
    brightness: createBrightnessControl(),
    // A browser window neither sleeps nor rotates.
    screen: { setKeepAwake: async () => undefined, setPortraitLock: async () => undefined },
  };
}
