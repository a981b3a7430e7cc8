import Compass from 'lucide-react-native/icons/compass';
import { useTranslation } from 'react-i18next';

import { BrowseLibraryButton } from '@/components/navigation/BrowseLibraryButton';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen, ScreenScrollView } from '@/components/ui/Screen';

export function NotFoundScreen() {
  const { t } = useTranslation();

  return (
    <Screen>
      <ScreenScrollView>
        <EmptyState icon={Compass} title={t('errors.notFoundTitle')} message={t('errors.notFoundMessage')}>
          <BrowseLibraryButton />
        </EmptyState>
      </ScreenScrollView>
    </Screen>
  );
}
