import { LANGUAGE_PROFILES, type UiLanguage } from '@/lib/i18n/languages';

import type { Book } from './book';

const LEADING_PUNCTUATION_PATTERN = /^[^\p{L}\p{N}]+/u;

const ARTICLE_PATTERNS: Partial<Record<Book['language'], RegExp>> = {
  en: /^(the|an?)\s+/i,
  de: /^(der|die|das|eine?)\s+/i,
  fr: /^((les?|la|une?)\s+|l['’])/i,
  it: /^((il?|l[aeo]|gli|un[ao]?)\s+|(l|un)['’])/i,
  nl: /^(de|het|een)\s+/i,
};

/** ال with any tashkeel, except in الله. It applies to every book, since no other book language uses this script. */
const ARABIC_ARTICLE_PATTERN = /^[اٱ]\p{M}*ل(?!\p{M}*ل\p{M}*ه\p{M}*(?![\p{L}\p{M}]))\p{M}*/u;

/** Removes an article of the book's own language, so that "De Incarnatione" in English keeps its first word. */
export function getSortTitle({ title, language }: Pick<Book, 'title' | 'language'>): string {
  const text = title.replace(LEADING_PUNCTUATION_PATTERN, '');
  const [article = ''] = ARTICLE_PATTERNS[language]?.exec(text) ?? ARABIC_ARTICLE_PATTERN.exec(text) ?? [];
  return text.slice(article.length).replace(LEADING_PUNCTUATION_PATTERN, '');
}

/** Sorts with one collator for the interface language. Numbers compare by value, so part 2 precedes part 10. */
export function sortAlphabetically<Item>(items: Item[], getText: (item: Item) => string, language: UiLanguage): Item[] {
  const { compare } = new Intl.Collator(LANGUAGE_PROFILES[language].intlLocale, { numeric: true });
  return items
    .map((item) => ({ item, text: getText(item) }))
    .sort((first, second) => compare(first.text, second.text))
    .map(({ item }) => item);
}
