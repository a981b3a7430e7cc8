import { stripIsolates } from '@/test/support/stripIsolates';

// Hermes has no Intl.PluralRules, so the module is loaded without it.
delete Intl.PluralRules;
const { createLocale } = jest.requireActual('./createLocale');

it.each([
  ['ar', 0, 'لا كتب'],
  ['ar', 1, 'كتاب واحد'],
  ['ar', 2, 'كتابان'],
  ['ar', 3, '٣ كتب'],
  ['ar', 48, '٤٨ كتابًا'],
  ['ar', 100, '١٠٠ كتاب'],
  ['ar', 1003, '١٠٠٣ كتب'],
  ['en', 0, '0 books'],
  ['en', 1, '1 book'],
  ['fr', 0, '0 livre'],
  ['de', 2, '2 Bücher'],
])('selects the %s plural form for %d', (language, count, expectedText) => {
  expect(stripIsolates(createLocale(language).i18n.t('bookCount', { count }))).toBe(expectedText);
});

it('isolates an English title in an Arabic sentence', () => {
  const text = createLocale('ar').i18n.t('actions.moreOptions', { name: 'Psalms (Part 1)' });

  expect(text).toContain('\u2068Psalms (Part 1)\u2069');
});

it('inserts a title as plain text', () => {
  const title = '<b>{{name}} & $t(app.name) $&';

  expect(createLocale('en').i18n.t('actions.moreOptions', { name: title })).toBe(`More options for ${title}`);
});
