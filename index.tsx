import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';

import { AppRoot } from '@/components/app/AppRoot';
import { APP_ROUTES } from '@/components/app/appRoutes';
import { createNativePlatform } from '@/native/platform';

void preventAutoHideAsync();

const platform = createNativePlatform();

registerRootComponent(() => <AppRoot platform={platform} routes={APP_ROUTES} />);
