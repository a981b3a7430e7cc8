import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { useLocale } from '@/hooks/useLocale';
import { createSortText, sortAlphabetically } from '@/lib/catalog/collation';
import { getOptionLabel, type Facet } from '@/lib/catalog/facets';
import { countOptionMatches } from '@/lib/catalog/libraryFilter';

import type { Library } from './useLibrary';

interface FacetOption {
  id: string;
  label: string;
  bookCount: number;
}

/** The options of `facet` in alphabetical order. Those that the other filters leave without books come last. */
export function useFacetOptions({ entries, filter }: Library, facet: Facet): FacetOption[] {
  const { t } = useTranslation('catalog');
  const { language } = useLocale();

  const sortedOptions = useMemo(() => {
    const booksByOptionId = new Map(entries.map(({ book, optionIds }) => [optionIds[facet], book]));
    const options = Array.from(booksByOptionId, ([id, book]) => {
      const label = getOptionLabel(facet, book, t);
      return { id, label, sortText: createSortText(label) };
    });
    return sortAlphabetically(options, language);
  }, [entries, facet, language, t]);

  return useMemo(() => {
    const bookCounts = countOptionMatches(entries, filter, facet);
    const options = sortedOptions.map((option) => ({ ...option, bookCount: bookCounts.get(option.id) ?? 0 }));
    return [...options.filter(({ bookCount }) => bookCount > 0), ...options.filter(({ bookCount }) => bookCount === 0)];
  }, [entries, facet, filter, sortedOptions]);
}
