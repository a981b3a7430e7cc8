import { getSortTitle, sortAlphabetically } from './collation';

it.each([
  ['en', 'The Coptic Year', 'Coptic Year'],
  ['en', '“A Life of Prayer”', 'Life of Prayer”'],
  ['en', 'The "Our Father"', 'Our Father"'],
  ['de', 'Die rettende Botschaft', 'rettende Botschaft'],
  ['fr', 'L’École d’Alexandrie', 'École d’Alexandrie'],
  ['fr', 'Le Désert', 'Désert'],
  ['it', 'Il ritorno a Dio', 'ritorno a Dio'],
  ['it', "L'anima", 'anima'],
  ['nl', 'De woestijn', 'woestijn'],
  ['ar', 'الأجبية', 'أجبية'],
  ['ar', 'اَلْكِتَاب', 'كِتَاب'],
  ['cop', 'الإبصلمودية', 'إبصلمودية'],
] as const)('ignores the article of the %s title %j', (language, title, expected) => {
  expect(getSortTitle({ title, language })).toBe(expected);
});

it.each([
  ['en', 'De Incarnatione'],
  ['en', 'Die Daily'],
  ['en', 'Theotokia'],
  ['en', 'I Believe'],
  ['de', 'An die Mönche'],
  ['ar', 'الله محبة'],
  ['ar', 'ألحان كيهك'],
] as const)('keeps the first word of the %s title %j', (language, title) => {
  expect(getSortTitle({ title, language })).toBe(title);
});

it.each([
  ['en', ['agpeya', 'Église', 'Psalm 2', 'Psalm 118', 'Zion', 'صوم']],
  ['ar', ['أجبية', 'صوم', 'Agpeya']],
] as const)('sorts by the rules of %s', (language, expected) => {
  expect(sortAlphabetically(expected.toReversed(), String, language)).toEqual(expected);
});
