import type { TFunction } from 'i18next';

import { foldText } from '@/lib/search/foldText';

import type { Book } from './book';
import { getCategoryId, translateCategory } from './categories';

/** The fields by which the library is filtered. */
export const FACETS = ['category', 'language', 'author'] as const;
export type Facet = (typeof FACETS)[number];

/** The selected option ids of each facet. Options of one facet combine with OR, and facets with AND. */
export type FacetSelection = Record<Facet, string[]>;

/** Returns the same id for every spelling of a facet's `value`. */
export function getOptionId(facet: Facet, value: string): string {
  return facet === 'category' ? getCategoryId(value) : foldText(value);
}

export function getOptionLabel(facet: Facet, book: Book, t: TFunction<'catalog'>): string {
  if (facet === 'category') return translateCategory(book.category, t);
  return facet === 'language' ? t(`languages.${book.language}`) : book.author;
}

/** Selects the given value of each facet, as a manifest spells it. */
export function createSelection(values: Partial<Record<Facet, string>> = {}): FacetSelection {
  const getOptionIds = (facet: Facet) => (typeof values[facet] === 'string' ? [getOptionId(facet, values[facet])] : []);
  return { category: getOptionIds('category'), language: getOptionIds('language'), author: getOptionIds('author') };
}

export function toggleOption(selection: FacetSelection, facet: Facet, optionId: string): FacetSelection {
  const ids = selection[facet];
  return { ...selection, [facet]: ids.includes(optionId) ? ids.filter((id) => id !== optionId) : [...ids, optionId] };
}
