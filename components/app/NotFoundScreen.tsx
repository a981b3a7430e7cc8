import Compass from 'lucide-react-native/icons/compass';
import { useTranslation } from 'react-i18next';

import { openTab } from '@/components/navigation/routes';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen, ScreenScrollView } from '@/components/ui/Screen';

export function NotFoundScreen() {
  const { t } = useTranslation();

  return (
    <Screen>
      <ScreenScrollView>
        <EmptyState icon={Compass} title={t('errors.notFoundTitle')} message={t('errors.notFoundMessage')}>
          <Button label={t('actions.browseLibrary')} onPress={() => openTab('/library')} />
        </EmptyState>
      </ScreenScrollView>
    </Screen>
  );
}
