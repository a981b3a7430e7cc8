import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import { Sheet } from '@/components/ui/Sheet';
import type { Library } from '@/hooks/catalog/useLibrary';
import type { Facet } from '@/lib/catalog/facets';

import { FacetOptionList } from './FacetOptionList';

/** Opens the filter sheet of one facet. */
export function FacetChip({ facet, library }: { facet: Facet; library: Library }) {
  const { t } = useTranslation('catalog');
  const [isOpen, setIsOpen] = useState(false);
  const name = t(`filters.${facet}`);
  const selectedCount = library.filter.selection[facet].length;
  const isActive = selectedCount > 0;
  const closeSheet = () => setIsOpen(false);

  function openSheet() {
    Keyboard.dismiss();
    setIsOpen(true);
  }

  return (
    <>
      <Chip
        label={isActive ? t('filters.activeLabel', { name, selectedCount }) : name}
        isActive={isActive}
        trailingIcon={isActive ? undefined : ChevronDown}
        onPress={openSheet}
      />
      {isOpen && (
        <Sheet title={name} isTall onClose={closeSheet}>
          <FacetOptionList facet={facet} library={library} onDone={closeSheet} />
        </Sheet>
      )}
    </>
  );
}
