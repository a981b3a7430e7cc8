import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';

import { useServices } from '@/hooks/useServices';

/** Keeps the display on while the calling screen is focused. */
export function useKeepAwake(): void {
  const { screen, logger } = useServices();

  useFocusEffect(
    useCallback(() => {
      function setKeepAwake(isKeptAwake: boolean) {
        screen.setKeepAwake(isKeptAwake).catch((error) => logger.warn(`setKeepAwake(${isKeptAwake}) failed`, error));
      }

      setKeepAwake(true);
      return () => setKeepAwake(false);
    }, [screen, logger]),
  );
}
