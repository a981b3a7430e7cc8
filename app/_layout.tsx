import type { ErrorBoundaryProps } from 'expo-router';

import { ErrorScreen } from '@/components/app/ErrorScreen';

export { RootNavigator as default } from '@/components/app/RootNavigator';

/** Puts the tabs under a screen that a link opens, so that Back leads somewhere. */
export const unstable_settings = { anchor: '(tabs)' };

export function ErrorBoundary({ retry }: ErrorBoundaryProps) {
  return <ErrorScreen onRetry={() => void retry()} />;
}
