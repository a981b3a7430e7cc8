import { RefreshControl, type RefreshControlProps } from 'react-native';

import { useManualCatalogRefresh } from '@/hooks/catalog/useCatalogRefresh';
import { useTheme } from '@/hooks/useTheme';

/** Pull-to-refresh for the catalog. On Android, a scroll view passes its refresh control a style and itself as a child. */
export function CatalogRefreshControl(scrollViewProps: Pick<RefreshControlProps, 'style' | 'children'>) {
  const { colors } = useTheme();
  const { isRefreshing, requestRefresh } = useManualCatalogRefresh();

  return (
    <RefreshControl
      {...scrollViewProps}
      refreshing={isRefreshing}
      onRefresh={requestRefresh}
      tintColor={colors.accent}
      colors={[colors.accent]}
      progressBackgroundColor={colors.surface}
    />
  );
}
