import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import LibraryBig from 'lucide-react-native/icons/library-big';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { ScreenScrollView } from '@/components/ui/Screen';
import { useCatalogStatus } from '@/hooks/catalog/useCatalogInfo';
import { useManualCatalogRefresh } from '@/hooks/catalog/useCatalogRefresh';

import { BookGridSkeleton } from './BookGridSkeleton';

const STATUS_ICONS = { offline: WifiOff, failed: CloudAlert, empty: LibraryBig };

/** Fills a screen that has no books to show: with a skeleton while they load, and otherwise with the reason. */
export function CatalogPlaceholder() {
  const { t } = useTranslation(['catalog', 'common']);
  const status = useCatalogStatus();
  const { isRefreshing, requestRefresh } = useManualCatalogRefresh();

  if (status === 'loading' || status === 'ready') return <BookGridSkeleton />;
  return (
    <ScreenScrollView>
      <EmptyState
        icon={STATUS_ICONS[status]}
        title={t(`status.${status}.title`)}
        message={t(`status.${status}.message`)}
      >
        <Button
          label={status === 'empty' ? t('refresh.action') : t('common:actions.retry')}
          isLoading={isRefreshing}
          onPress={requestRefresh}
        />
      </EmptyState>
    </ScreenScrollView>
  );
}
