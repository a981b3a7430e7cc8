import SearchX from 'lucide-react-native/icons/search-x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { ChoiceRow } from '@/components/ui/ChoiceRow';
import { EmptyState } from '@/components/ui/EmptyState';
import { SearchField } from '@/components/ui/SearchField';
import { SheetList } from '@/components/ui/SheetList';
import { SPACING } from '@/constants/layout';
import { useFacetOptions } from '@/hooks/catalog/useFacetOptions';
import type { Library } from '@/hooks/catalog/useLibrary';
import { useWindowLayout } from '@/hooks/useWindowLayout';
import { toggleOption, type Facet } from '@/lib/catalog/facets';
import { createQueryMatcher } from '@/lib/catalog/libraryFilter';

interface FacetOptionListProps {
  facet: Facet;
  library: Library;
  onDone: () => void;
}

/** The content of a filter sheet. A selection applies at once. */
export function FacetOptionList({ facet, library, onDone }: FacetOptionListProps) {
  const { t } = useTranslation(['catalog', 'common']);
  const { isStacked } = useWindowLayout();
  const [authorQuery, setAuthorQuery] = useState('');
  const { selection } = library.filter;
  const matchCount = library.matches.length;

  // The id of an author option is the folded name.
  const matchesQuery = createQueryMatcher(authorQuery);
  const options = useFacetOptions(library, facet).filter(({ id }) => matchesQuery(id));

  return (
    <>
      {facet === 'author' && (
        <SearchField label={t('filters.searchAuthors')} value={authorQuery} onChangeText={setAuthorQuery} />
      )}
      <SheetList
        items={options}
        getItemKey={({ id }) => id}
        emptyState={
          <EmptyState icon={SearchX} title={t('filters.noAuthorTitle')} message={t('filters.noAuthorMessage')} />
        }
        renderItem={({ id, label, bookCount }) => (
          <ChoiceRow
            role="checkbox"
            title={label}
            value={t('common:bookCount', { count: bookCount })}
            isChecked={selection[facet].includes(id)}
            onPress={() => library.setSelection((current) => toggleOption(current, facet, id))}
          />
        )}
      />
      <View style={styles.actions}>
        {selection[facet].length > 0 && !isStacked && (
          <Button
            variant="outline"
            label={t('filters.clear')}
            onPress={() => library.setSelection({ ...selection, [facet]: [] })}
          />
        )}
        <Button
          label={matchCount > 0 ? t('filters.showBooks', { count: matchCount }) : t('filters.done')}
          onPress={onDone}
          style={styles.doneButton}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', gap: SPACING.sm },
  doneButton: { flex: 1 },
});
