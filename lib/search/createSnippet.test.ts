import { getTextDirection } from '@/lib/i18n/bidi';

import { createSnippet } from './createSnippet';

it('keeps a short page whole, on one line', () => {
  expect(createSnippet(' Lord,\n have\nMercy on us.\n', 'have mercy')).toEqual({
    before: 'Lord, ',
    match: 'have Mercy',
    after: ' on us.',
  });
});

it('truncates a long page at word boundaries, with an ellipsis at each end', () => {
  expect(createSnippet('a b c d e f g Amen h i j k l m n o, p q', 'amen')).toEqual({
    before: '…c d e f g ',
    match: 'Amen',
    after: ' h i j k l m n o…',
  });
});

it('bounds the context of a text without spaces', () => {
  const { before, after } = createSnippet(`${'ⲁ'.repeat(900)}ⲛⲟⲩϯ${'ⲱ'.repeat(900)}`, 'ⲛⲟⲩϯ');

  expect(before.length + after.length).toBeLessThan(300);
});

it('removes a bidi override that would reverse the rest of the snippet', () => {
  expect(createSnippet('\u202Ethe good shepherd', 'good').before).toBe('the ');
});

it.each([
  ['Our Father أبانا الذي', 'ابانا', 'rtl'],
  ['أبانا الذي Our Father', 'father', 'ltr'],
])('gives "%s" the direction of the match "%s"', (pageText, query, expectedDirection) => {
  expect(getTextDirection(createSnippet(pageText, query).before)).toBe(expectedDirection);
});

it('shortens the dot leader of a table of contents', () => {
  expect(createSnippet(`Psalm 118${'.'.repeat(80)}42`, 'psalm').after).toBe(' 118… 42');
});
