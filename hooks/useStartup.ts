import { loadAsync } from 'expo-font';
import { useEffect, useState } from 'react';

import { FONT_ASSETS } from '@/constants/fonts';
import { startAppServices, type AppServices } from '@/lib/appServices';
import type { PlatformServices } from '@/lib/platform/platformServices';

type StartupState = { status: 'loading' } | { status: 'failed' } | { status: 'ready'; services: AppServices };

/** When Android recreates the app's root, the new services wait for the old ones, which use the same storage. */
let previousShutdown: Promise<unknown> = Promise.resolve();

/** Opens the databases, starts the services and loads the fonts. The services stop on unmount. */
export function useStartup(platform: PlatformServices): StartupState & { retryStartup: () => void } {
  const [state, setState] = useState<StartupState>({ status: 'loading' });
  const [attemptCount, setAttemptCount] = useState(1);

  useEffect(() => {
    // Text falls back to the system font, so a font failure does not stop the app.
    const fontsLoaded = loadAsync(FONT_ASSETS).catch((error) => platform.logger.warn('Loading fonts failed', error));
    const servicesStarted = previousShutdown.then(() => startAppServices(platform));
    const startup = Promise.all([servicesStarted, fontsLoaded]).then(
      ([services]): StartupState => ({ status: 'ready', services }),
      (error): StartupState => {
        platform.logger.warn(`Startup attempt ${attemptCount} failed`, error);
        return { status: 'failed' };
      },
    );

    void startup.then(setState);
    return () => {
      previousShutdown = startup.then((result) => (result.status === 'ready' ? result.services.stopServices() : null));
    };
  }, [platform, attemptCount]);

  function retryStartup() {
    // Removes the Retry button. A second press would stop the services with which the app is about to render.
    setState({ status: 'loading' });
    setAttemptCount(attemptCount + 1);
  }

  return { ...state, retryStartup };
}
