import { hide as hideSplashScreen } from 'expo-splash-screen';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen, ScreenScrollView } from '@/components/ui/Screen';

export function ErrorScreen({ onRetry }: { onRetry: () => void }) {
  const { t } = useTranslation();
  useEffect(() => hideSplashScreen(), []);

  return (
    <Screen>
      <ScreenScrollView>
        <EmptyState icon={TriangleAlert} title={t('errors.crashTitle')} message={t('errors.crashMessage')}>
          <Button label={t('actions.retry')} onPress={onRetry} />
        </EmptyState>
      </ScreenScrollView>
    </Screen>
  );
}
