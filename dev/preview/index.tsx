import { registerRootComponent } from 'expo';
import { createRoot } from 'react-dom/client';

import { AppRoot } from '@/components/app/AppRoot';
import { APP_ROUTES } from '@/components/app/appRoutes';

import { DeviceControls } from './DeviceControls';
import { deviceStore } from './deviceStore';
import { emulatePhoneInput } from './emulatePhoneInput';
import { emulatePhoneText } from './emulatePhoneText';
import { emulatePhoneWindow } from './emulatePhoneWindow';
import { createPreviewPlatform } from './platform';

function getElement(id: string): HTMLElement {
  const element = document.getElementById(id);
  if (!element) throw new Error(`index.html has no element with id "${id}"`);
  return element;
}

emulatePhoneInput();
emulatePhoneText();
emulatePhoneWindow(getElement('root'));
createRoot(getElement('device-controls')).render(<DeviceControls />);

// End-to-end tests change the simulated device through this global.
Object.assign(window, { deviceStore });

void createPreviewPlatform().then((platform) => {
  registerRootComponent(() => <AppRoot platform={platform} routes={APP_ROUTES} />);
});
