import type { ReaderPlatform } from '@/lib/reading/readerPlatform';

export const SYSTEM_BRIGHTNESS = 0.7;

/** Draws nothing. `screenState` holds what a device's screen would be set to. */
export function createReaderPlatform() {
  const screenState = { brightness: SYSTEM_BRIGHTNESS, isKeptAwake: false, isPortraitLocked: false };
  const readerPlatform: ReaderPlatform = {
    PdfViewer: () => null,
    InversionView: ({ children }) => children,
    brightness: {
      getLevel: async () => screenState.brightness,
      overrideLevel: async (level) => void (screenState.brightness = level),
      restoreLevel: async () => void (screenState.brightness = SYSTEM_BRIGHTNESS),
    },
    screen: {
      setKeepAwake: async (isKeptAwake) => void (screenState.isKeptAwake = isKeptAwake),
      setPortraitLock: async (isLocked) => void (screenState.isPortraitLocked = isLocked),
    },
  };
  return { ...readerPlatform, screenState };
}
