import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ui/ListRow';
import { useCatalogInfo } from '@/hooks/catalog/useCatalogInfo';
import { useManualCatalogRefresh } from '@/hooks/catalog/useCatalogRefresh';
import { useLocale } from '@/hooks/useLocale';

/** The catalog's version and last refresh. Pressing it refreshes the catalog. */
export function CatalogInfoRow() {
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
      title={info ? t('info.version', { version: formatter.formatDigits(String(info.version)) }) : t('info.title')}
      subtitle={isRefreshing ? t('refresh.running') : refreshText}
      accessibilityHint={t('refresh.action')}
      onPress={requestRefresh}
    />
  );
}
