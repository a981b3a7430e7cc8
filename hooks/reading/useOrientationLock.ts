import { useSegments } from 'expo-router';
import { useEffect } from 'react';
import { useWindowDimensions } from 'react-native';

import { useServices } from '@/hooks/useServices';

/** Android's threshold for a tablet, in dp of the shorter side. Both systems ignore a lock in split screen. */
const TABLET_MIN_SIDE = 600;

/** Keeps a phone in portrait outside the Reader. A tablet rotates on every screen. */
export function useOrientationLock(): void {
  const { screen, logger } = useServices();
  const { width, height } = useWindowDimensions();
  const [rootSegment] = useSegments();
  const isLocked = Math.min(width, height) < TABLET_MIN_SIDE && rootSegment !== 'reader';

  useEffect(() => {
    screen.setPortraitLock(isLocked).catch((error) => logger.warn(`setPortraitLock(${isLocked}) failed`, error));
  }, [screen, logger, isLocked]);
}
