import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ui/ListRow';
import { useCatalogInfo } from '@/hooks/catalog/useCatalogInfo';
import { useManualCatalogRefresh } from '@/hooks/catalog/useCatalogRefresh';
import { useLocale } from '@/hooks/useLocale';

/** Refreshes the catalog, and shows the time of the last refresh. */
export function CatalogRefreshRow() {
  const { t } = useTranslation('catalog');
  const { formatter } = useLocale();
  const { data: info } = useCatalogInfo();
  const { isRefreshing, requestRefresh } = useManualCatalogRefresh();
  const refreshText = info
    ? t('info.refreshed', { time: formatter.formatRelativeTime(info.fetchedAt) })
    : t('info.notLoaded');

  return (
    <ListRow
      icon={RefreshCw}
      title={t('refresh.action')}
      subtitle={isRefreshing ? t('refresh.running') : refreshText}
      onPress={requestRefresh}
    />
  );
}
