import { useQuery } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';
import { useStore } from 'zustand';

import { useServices } from '@/hooks/useServices';
import { useSetting } from '@/hooks/useSettings';
import { clampNumber } from '@/lib/clampNumber';
import { MAX_BRIGHTNESS, MIN_BRIGHTNESS } from '@/lib/settings/settings';

/** Applies the brightness setting while the calling screen is focused and the app is in the foreground. */
export function useBrightnessOverride(): void {
  const { brightness, lifecycle, logger } = useServices();
  const { isForeground } = useStore(lifecycle);
  const isFocused = useIsFocused();
  const level = useSetting('brightness');
  const isActive = isForeground && isFocused && level !== null;

  useEffect(() => {
    if (!isActive) return;
    brightness.overrideLevel(level).catch((error) => logger.warn(`overrideLevel(${level}) failed`, error));
  }, [brightness, logger, isActive, level]);

  // A separate effect, so that the screen does not flash back to the system's level between two overrides.
  useEffect(() => {
    if (!isActive) return;
    return () => void brightness.restoreLevel().catch((error) => logger.warn('restoreLevel() failed', error));
  }, [brightness, logger, isActive]);
}

/** Returns the brightness setting or, without one, the system's level within the setting's range. */
export function useBrightnessLevel(): number {
  const { brightness, logger } = useServices();
  const level = useSetting('brightness');
  const { data: systemLevel = MAX_BRIGHTNESS } = useQuery({
    queryKey: ['systemBrightness'],
    // The level only positions the slider, so a device that cannot report it keeps a working Reader.
    queryFn: () =>
      brightness.getLevel().catch((error) => {
        logger.warn('getLevel() failed', error);
        return MAX_BRIGHTNESS;
      }),
    enabled: level === null,
    staleTime: 0,
  });
  return level ?? clampNumber(systemLevel, MIN_BRIGHTNESS, MAX_BRIGHTNESS);
}
