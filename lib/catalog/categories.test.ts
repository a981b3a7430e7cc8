import { createLocale } from '@/lib/i18n/createLocale';
import { UI_LANGUAGES } from '@/lib/i18n/languages';
import { RESOURCES } from '@/locales';

import { getCategoryId, translateCategory } from './categories';

const translateToGerman = createLocale('de').i18n.getFixedT(null, 'catalog');

it.each(UI_LANGUAGES)('recognizes every category by its name in %s', (language) => {
  const { categories } = RESOURCES[language].catalog;

  expect(Object.values(categories).map(getCategoryId)).toEqual(Object.keys(categories));
});

it.each([
  ['church_history', 'Kirchengeschichte'],
  ['Patristics', 'Kirchenväter'],
  ['Prayer', 'Agpeya und Gebete'],
  ['Theology', 'Glaubenslehre'],
  ['Bible', 'Heilige Schrift'],
  ['  LITURGY & rites ', 'Liturgie und Riten'],
  ["peres de l'eglise", 'Kirchenväter'],
  ['ابائيات', 'Kirchenväter'],
])('translates %j as %j', (category, expected) => {
  expect(translateCategory(category, translateToGerman)).toBe(expected);
});

it.each(['Format Samples', 'constructor', 'Icons: {{count}}'])(
  'shows the unknown category %j as written',
  (category) => {
    expect(translateCategory(category, translateToGerman)).toBe(category);
  },
);

it('gives spellings of an unknown category one id', () => {
  expect(getCategoryId('Art  & Icônes')).toBe(getCategoryId('art and icones'));
});
