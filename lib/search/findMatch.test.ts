import matchingCases from '@/test/fixtures/matchingCases.json';

import { findMatch } from './findMatch';

function getHighlight(text, query) {
  const range = findMatch(text, query);
  return range && text.slice(range.start, range.end);
}

it.each(matchingCases)('$name', ({ text, query, expectedHighlight }) => {
  expect(getHighlight(text, query)).toBe(expectedHighlight);
});

it.each([
  ['ارحمنا يارب', 'يا رب', 'يارب'],
  ['ارْحَمْنَا يَا رَبُّ', 'يارب', 'يَا رَبُّ'],
  ['فيا رب ارحم', 'يا رب', 'يا رب'],
  ['قال إرميا ربنا', 'يارب', null],
])('treats only the space after the vocative as optional: "%s" searched for "%s"', (text, query, expectedHighlight) => {
  expect(getHighlight(text, query)).toBe(expectedHighlight);
});
