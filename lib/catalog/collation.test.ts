import { createSortText, getSortTitle, sortAlphabetically } from './collation';

function sortTexts(texts, language) {
  const items = texts.map((text) => ({ text, sortText: createSortText(text) }));
  return sortAlphabetically(items, language).map(({ text }) => text);
}

afterEach(() => jest.restoreAllMocks());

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
  ['en', ['Saint', 'Saint Zeno', 'Saints']],
  ['en', ['Ⲡⲓⲁⲅⲓⲟⲥ', 'Ⲡⲓⲱⲓⲕ', 'Ⲡⲓϣⲗⲏⲗ', 'Ⲡⲓϫⲱⲙ', 'Ϯⲁⲅⲓⲁ']],
  ['de', ['Abba', 'Ägypten', 'Antonius', 'Buße', 'Bußgebet', 'Butros']],
  ['fr', ['Codex', 'Cœur', 'Copte']],
  ['ar', ['أجبية', 'صوم', 'Agpeya']],
  ['ar', ['إبصلمودية', 'أجبية', 'اعتراف', 'مزمور ٢', 'مَزْمُور 50', 'مزمور ١١٨']],
] as const)('sorts by the rules of %s: %j', (language, expected) => {
  expect(sortTexts(expected.toReversed(), language)).toEqual(expected);
});

it('calls the collator no more often for 5,000 titles than for 500', () => {
  const compare = jest.fn(new Intl.Collator('en').compare);
  jest.spyOn(Intl, 'Collator').mockReturnValue({ compare });

  const [smallCallCount, largeCallCount] = [500, 5000].map((length) => {
    const titles = Array.from({ length }, (_value, index) => `${'ABCDEFG'[index % 7]} ${index}`);
    compare.mockClear();
    sortTexts(titles, 'en');
    return compare.mock.calls.length;
  });

  expect(smallCallCount).toBeGreaterThan(0);
  expect(largeCallCount).toBe(smallCallCount);
});
