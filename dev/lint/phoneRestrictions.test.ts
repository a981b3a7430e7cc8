import { Linter } from 'eslint';

import { HERMES_PROPERTY_RESTRICTIONS, SYNTAX_RESTRICTIONS } from './phoneRestrictions';

function getLintMessages(code) {
  const config = {
    languageOptions: { parserOptions: { ecmaFeatures: { jsx: true } } },
    rules: {
      'no-restricted-properties': ['error', ...HERMES_PROPERTY_RESTRICTIONS],
      'no-restricted-syntax': ['error', ...SYNTAX_RESTRICTIONS],
    },
  };
  return new Linter().verify(code, config).map(({ message }) => message);
}

it.each([
  ['<AppText>Library</AppText>', 'Interface text'],
  ['<AppText>{isOn ? "تشغيل" : label}</AppText>', 'Interface text'],
  ['<Button label="Retry" />', 'Interface text'],
  ['<View aria-label={`Page ${page}`} />', 'Interface text'],
  ['showToast({ message: "Saved" })', 'Interface text'],
  ['const style = { marginLeft: 4 }', 'Physical sides'],
  ['const style = { right: 0 }', 'Physical sides'],
  ['const style = { borderTopLeftRadius: 4 }', 'Physical sides'],
  ['const style = { fontWeight: "600" }', 'own family'],
  ['books.toSorted()', 'Hermes lacks'],
  ['Object.groupBy(books, getAuthor)', 'Hermes lacks'],
  ['new Intl.RelativeTimeFormat("ar")', 'Hermes lacks'],
  ['first.localeCompare(second)', 'collator'],
  ['Platform.OS === "web"', 'written for the phone'],
])('rejects %s', (code, expectedMessage) => {
  expect(getLintMessages(code)).toEqual([expect.stringContaining(expectedMessage)]);
});

it.each(['<Button variant="text" label={t("actions.retry")} />', 'const style = { marginStart: 4 }'])(
  'accepts %s',
  (code) => {
    expect(getLintMessages(code)).toEqual([]);
  },
);
