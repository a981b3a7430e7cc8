import { LANGUAGE_PROFILES, type UiLanguage } from '@/lib/i18n/languages';
import { foldText } from '@/lib/search/foldText';

import type { Book } from './book';

/** Longer than any year, psalm or volume number in a title. */
const PADDED_NUMBER_LENGTH = 6;

/** ϣ to ϯ end the Coptic alphabet but have lower code points than the rest, so each gets a prefix that follows ⲱ. */
const DEMOTIC_LETTER_PATTERN = /[\u03E3-\u03EF]/g;
const LETTER_AFTER_COPTIC_OOU = '\u2CB3';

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

/** Returns text whose code units are in alphabetical order within a script, and in which part 2 precedes part 10. */
export function createSortText(text: string): string {
  return foldText(text)
    .replace(/\d+/g, (digits) => digits.padStart(PADDED_NUMBER_LENGTH, '0'))
    .replace(DEMOTIC_LETTER_PATTERN, (letter) => LETTER_AFTER_COPTIC_OOU + letter);
}

function compareCodeUnits(first: string, second: string): number {
  if (first === second) return 0;
  return first < second ? -1 : 1;
}

/**
 * Sorts by `sortText`, a result of `createSortText`. Each collator comparison is a Java call on Android, so the
 * collator of `language` orders only the distinct initials, which puts that language's script first.
 */
export function sortAlphabetically<Item extends { sortText: string }>(items: Item[], language: UiLanguage): Item[] {
  const itemsByInitial = new Map<string, Item[]>();
  for (const item of items) {
    const initial = item.sortText.charAt(0);
    const group = itemsByInitial.get(initial);
    if (group) group.push(item);
    else itemsByInitial.set(initial, [item]);
  }

  const { compare } = new Intl.Collator(LANGUAGE_PROFILES[language].intlLocale);
  return [...itemsByInitial]
    .sort(([firstInitial], [secondInitial]) => compare(firstInitial, secondInitial))
    .flatMap(([, group]) => group.sort((first, second) => compareCodeUnits(first.sortText, second.sortText)));
}
