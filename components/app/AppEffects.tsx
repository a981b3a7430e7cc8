import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect } from 'react';

import { useAutomaticCatalogRefresh } from '@/hooks/catalog/useCatalogRefresh';
import { useDownloadNotifications } from '@/hooks/downloads/useDownloadNotifications';
import { useOrientationLock } from '@/hooks/reading/useOrientationLock';
import { useMutationErrorToast } from '@/hooks/useMutationErrorToast';

/** Runs the effects that last as long as the app. It is a leaf, so their state changes re-render nothing else. */
export function AppEffects() {
  useAutomaticCatalogRefresh();
  useOrientationLock();
  useDownloadNotifications();
  useMutationErrorToast();
  useEffect(() => hideSplashScreen(), []);
  return null;
}
