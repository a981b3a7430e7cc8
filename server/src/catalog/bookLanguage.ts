export const BOOK_LANGUAGES = ['cop', 'ar', 'en', 'de', 'fr', 'it', 'nl', 'other'] as const;

export type BookLanguage = (typeof BOOK_LANGUAGES)[number];
