import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { OfflineNotice } from '@/components/downloads/OfflineNotice';
import { AppText } from '@/components/ui/AppText';
import { SearchField } from '@/components/ui/SearchField';
import { SPACING } from '@/constants/layout';
import type { Library } from '@/hooks/catalog/useLibrary';
import { useWindowLayout } from '@/hooks/useWindowLayout';
import { FACETS } from '@/lib/catalog/facets';

import { ActiveFilters } from './ActiveFilters';
import { FacetChip } from './FacetChip';
import { SortButton } from './SortButton';

/** The chips share the search field's row only if it keeps this width, in dp of unscaled text. */
const MIN_SEARCH_FIELD_WIDTH = 260;

export function LibraryToolbar({ library }: { library: Library }) {
  const { t } = useTranslation(['catalog', 'common']);
  const { fontScale } = useWindowLayout();

  return (
    <View style={styles.toolbar}>
      <OfflineNotice />
      <View>
        <View style={[styles.row, styles.controls]}>
          <View style={[styles.searchField, { flexBasis: MIN_SEARCH_FIELD_WIDTH * fontScale }]}>
            <SearchField
              label={t('library.searchLabel')}
              value={library.searchText}
              onChangeText={library.setSearchText}
            />
          </View>
          <View style={styles.row}>
            {FACETS.map((facet) => (
              <FacetChip key={facet} facet={facet} library={library} />
            ))}
          </View>
        </View>
        <ActiveFilters library={library} />
        {library.matches.length > 0 && (
          <View style={[styles.row, styles.summary]}>
            <AppText variant="secondary" color="textSecondary" accessibilityLiveRegion="polite">
              {t('common:bookCount', { count: library.matches.length })}
            </AppText>
            <SortButton value={library.sortOrder} onChange={library.setSortOrder} />
          </View>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: { gap: SPACING.md },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.sm, maxWidth: '100%' },
  controls: { rowGap: SPACING.sm },
  searchField: { flexGrow: 1, flexShrink: 1 },
  summary: { justifyContent: 'space-between' },
});
