import { getCivilDate, getDayIndex, getFastingRule, getLitany, getMovableFeast } from './liturgicalYear';

it.each([
  { feast: 'Nayrouz', month: 1, day: 1, expected: '2026-09-11' },
  { feast: 'the Nativity', month: 4, day: 29, expected: '2027-01-07' },
  { feast: 'the Feast of the Apostles', month: 11, day: 5, expected: '2027-07-12' },
])('puts $feast on $expected', ({ month, day, expected }) => {
  expect(getCivilDate(getDayIndex(month, day))).toEqual(new Date(expected));
});

it('puts Pentecost on 13 Paoni', () => {
  expect(getMovableFeast(getDayIndex(10, 13))).toBe('Pentecost');
});

it.each([
  ['Nativity Fast', 43],
  ['Fast of Jonah', 3],
  ['Holy Fifty Days', 50],
  ['Fast of the Virgin', 15],
])('gives the %s %i days', (period, expectedDayCount) => {
  const rules = Array.from({ length: 366 }, (_, dayIndex) => getFastingRule(dayIndex));

  expect(rules.filter((rule) => rule === period)).toHaveLength(expectedDayCount);
});

it('starts the litany of the waters on 12 Paoni', () => {
  expect([getLitany(getDayIndex(10, 11)), getLitany(getDayIndex(10, 12))]).toEqual(['fruits', 'waters']);
});
