import { ExpoRoot } from 'expo-router';
import type { ComponentProps } from 'react';

import { ServicesContext } from '@/context/ServicesContext';
import { useStartup } from '@/hooks/useStartup';
import type { PlatformServices } from '@/lib/platform/platformServices';

import { AppProviders } from './AppProviders';
import { StartupErrorScreen } from './StartupErrorScreen';

interface AppRootProps {
  platform: PlatformServices;
  routes: ComponentProps<typeof ExpoRoot>['context'];
  initialPath?: string;
}

export function AppRoot({ platform, routes, initialPath }: AppRootProps) {
  const startup = useStartup(platform);

  if (startup.status === 'loading') return null;
  if (startup.status === 'failed') return <StartupErrorScreen onRetry={startup.retryStartup} />;
  return (
    <ServicesContext value={startup.services}>
      <ExpoRoot context={routes} location={initialPath} wrapper={AppProviders} />
    </ServicesContext>
  );
}
