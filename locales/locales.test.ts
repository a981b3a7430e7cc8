import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { UI_LANGUAGES } from '@/lib/i18n/languages';
import { listMessages } from '@/test/support/listMessages';

import SHARED_TERMS from './sharedTerms.json';

const SOURCE_DIRECTORIES = ['app', 'components', 'hooks', 'lib'];
/** Arabic spells these counts out as words, so they need no `{{count}}`. */
const SPELLED_OUT_FORMS = ['zero', 'one', 'two'];

const englishMessages = listMessages('en');
const getKeys = (messages) => [...new Set(messages.map((message) => message.key))].sort();
const findEnglishText = (key) => englishMessages.findLast((message) => message.key === key).text;

function getPlaceholders(text, pluralForm) {
  const placeholders = text.match(/\{\{.*?\}\}/g) ?? [];
  return placeholders.filter((name) => name !== '{{count}}' || !SPELLED_OUT_FORMS.includes(pluralForm)).sort();
}

function readSourceFiles() {
  return SOURCE_DIRECTORIES.flatMap((directory) =>
    readdirSync(directory, { recursive: true })
      .filter((fileName) => /(?<!\.test)\.tsx?$/.test(fileName))
      .map((fileName) => readFileSync(path.join(directory, fileName), 'utf8')),
  );
}

/** Returns a pattern for each string in `source` that can be a key. A template's `${…}` matches one key segment. */
function getKeyPatterns(source) {
  const literals = source.replace(/\$\{[^}]*\}/g, '*').matchAll(/['"`]([\w.:*-]*\w[\w.:*-]*)['"`]/g);
  return Array.from(
    literals,
    ([, literal]) => new RegExp(`(^|:)${literal.replaceAll('.', '\\.').replaceAll('*', '[\\w-]+')}$`),
  );
}

it('has no unused key', () => {
  const keyPatterns = readSourceFiles()
    .filter((source) => source.includes('i18next') || source.includes('@/locales'))
    .flatMap(getKeyPatterns);

  const unusedKeys = getKeys(englishMessages).filter((key) => !keyPatterns.some((pattern) => pattern.test(key)));

  expect(unusedKeys).toEqual([]);
});

describe.each(UI_LANGUAGES)('%s', (language) => {
  const messages = listMessages(language);

  it('has the same keys as English', () => {
    expect(getKeys(messages)).toEqual(getKeys(englishMessages));
  });

  it('has each plural form of the language', () => {
    const { pluralCategories } = new Intl.PluralRules(language).resolvedOptions();
    const pluralKeys = getKeys(englishMessages.filter((message) => message.pluralForm));
    const expectedForms = pluralKeys.flatMap((key) => pluralCategories.map((pluralForm) => `${key}_${pluralForm}`));

    const forms = messages.filter((message) => message.pluralForm).map(({ key, pluralForm }) => `${key}_${pluralForm}`);

    expect(forms.sort()).toEqual(expectedForms.sort());
  });

  it('has the same placeholders as English', () => {
    const mismatches = messages.filter(
      ({ key, text, pluralForm }) =>
        getPlaceholders(text, pluralForm).join() !== getPlaceholders(findEnglishText(key), pluralForm).join(),
    );

    expect(mismatches).toEqual([]);
  });

  it('has no empty text', () => {
    expect(messages.filter((message) => message.text.trim() === '')).toEqual([]);
  });
});

it.each(UI_LANGUAGES.filter((language) => language !== 'en'))(
  '%s has no English text but its shared terms',
  (language) => {
    const englishTexts = new Set(englishMessages.map(({ key, text }) => `${key} ${text}`));

    const untranslatedWords = listMessages(language)
      .filter(({ key, text }) => englishTexts.has(`${key} ${text}`))
      .flatMap(({ text }) => text.replace(/\{\{.*?\}\}/g, '').match(/\p{L}+/gu) ?? []);

    expect([...new Set(untranslatedWords)].sort()).toEqual(SHARED_TERMS[language]);
  },
);
