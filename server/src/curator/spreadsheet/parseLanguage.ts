import { BOOK_LANGUAGES, type BookLanguage } from '../../catalog/bookLanguage';

/** The languages in which a curator may write a language's name. */
const NAME_LOCALES = ['en', 'ar', 'de', 'fr', 'it', 'nl'];

/** Three-letter codes, and names that `Intl.DisplayNames` does not give. */
const ALIASES: Record<BookLanguage, string[]> = {
  cop: ['قبطي', 'ⲙⲉⲧⲣⲉⲙⲛⲭⲏⲙⲓ', 'ϯⲙⲉⲧⲣⲉⲙⲛⲭⲏⲙⲓ'],
  ar: ['ara', 'عربي'],
  en: ['eng', 'إنجليزي'],
  de: ['deu', 'ger', 'ألماني'],
  fr: ['fra', 'fre', 'فرنسي'],
  it: ['ita', 'إيطالي'],
  nl: ['nld', 'dut', 'هولندي'],
  other: ['أخرى', 'andere', 'sonstige', 'autre', 'altro', 'overig'],
};

const REGIONAL_CODE_PATTERN = /^([a-z]{2,3})[-_][a-z]{2}$/i;

const languageByKey = new Map(
  BOOK_LANGUAGES.flatMap((language) => listNames(language).map((name) => [getNameKey(name), language] as const)),
);

/** Accepts a code ("ar", "ar-EG") or a name ("Arabic", "العربية"). */
export function parseLanguage(text: string): BookLanguage | undefined {
  return languageByKey.get(getNameKey(text.replace(REGIONAL_CODE_PATTERN, '$1')));
}

function listNames(language: BookLanguage): string[] {
  const names = NAME_LOCALES.flatMap(
    (locale) => new Intl.DisplayNames(locale, { type: 'language' }).of(language) ?? [],
  );
  return [language, ...ALIASES[language], ...names];
}

/** Ignores case, accents, hamza, the Arabic article, and the dots that Egyptian spelling omits from final letters. */
function getNameKey(name: string): string {
  return name
    .normalize('NFD')
    .replace(/\p{M}|^ال/gu, '')
    .replace(/ى$/, 'ي')
    .replace(/ة$/, 'ه')
    .toLowerCase();
}
