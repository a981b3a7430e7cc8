import { render, screen } from '@testing-library/react-native';
// The public entry point, expo-router/testing-library, would also replace Reanimated with its partial mock.
import { getMockContext } from 'expo-router/build/testing-library/mock-config';
import { Dimensions } from 'react-native';

import { AppRoot } from '@/components/app/AppRoot';
import { SCREEN_SIZES } from '@/dev/preview/deviceSettings';
import { SETTINGS_KEY } from '@/lib/settings/settingsStore';
import { DirectionView } from '@/native/DirectionView';
import { createFakePdfViewer } from '@/test/fakes/pdfViewer';
import { createTestPlatform } from '@/test/fakes/platform';

/**
 * Renders the whole app at `path` on a phone-sized test platform, and returns that platform.
 * Further options replace platform services; passing a returned platform relaunches on the same storage.
 */
export async function renderApp({ path = '/', settings, window, ...platformOverrides } = {}) {
  const platform = createTestPlatform({ PdfViewer: createFakePdfViewer(), ...platformOverrides, DirectionView });
  if (settings) await platform.keyValueStore.setItem(SETTINGS_KEY, JSON.stringify(settings));
  Dimensions.set({ window: { ...SCREEN_SIZES.phone, scale: 2, fontScale: 1, ...window } });

  render(<AppRoot platform={platform} routes={getMockContext('./app')} initialPath={path} />);
  await screen.findAllByRole('button');
  return platform;
}
