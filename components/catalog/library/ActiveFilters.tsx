import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { SPACING } from '@/constants/layout';
import type { Library } from '@/hooks/catalog/useLibrary';
import { useWindowLayout } from '@/hooks/useWindowLayout';
import { FACETS, getOptionLabel, toggleOption, type Facet } from '@/lib/catalog/facets';

/** A removable chip for each selected option. At large text they would push the books off screen, so none shows. */
export function ActiveFilters({ library }: { library: Library }) {
  const { t } = useTranslation('catalog');
  const { isStacked } = useWindowLayout();
  const { selection } = library.filter;

  function renderChip(facet: Facet, optionId: string) {
    // A refresh can remove the last book of a selected option.
    const entry = library.entries.find(({ optionIds }) => optionIds[facet] === optionId);
    const name = entry ? getOptionLabel(facet, entry.book, t) : optionId;

    return (
      <Chip
        key={`${facet}:${optionId}`}
        label={name}
        aria-label={t('filters.remove', { name })}
        trailingIcon={X}
        onPress={() => library.setSelection(toggleOption(selection, facet, optionId))}
      />
    );
  }

  const chips = FACETS.flatMap((facet) => selection[facet].map((optionId) => renderChip(facet, optionId)));
  if (chips.length === 0) return null;

  return (
    <View style={styles.row}>
      {!isStacked && chips}
      {library.matches.length > 0 && (
        <Button variant="text" size="small" label={t('library.clearFilters')} onPress={library.clearFilters} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm },
});
