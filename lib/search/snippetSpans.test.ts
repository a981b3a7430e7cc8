import { createSnippet } from './createSnippet';
import { splitSnippetSpans } from './snippetSpans';

const getSpans = (text, query) => splitSnippetSpans(createSnippet(text, query));

it.each([
  ['joins both edges inside a word', 'بالصلاتين', 'صلات', ['بال\u200D', '\u200Dصلات\u200D', '\u200Dين']],
  ['joins across tashkeel', 'لِلرَّبِّ', 'رب', ['لِل\u200D', '\u200Dرَّبِّ']],
  ['does not join after a letter that never connects forward', 'ورب', 'رب', ['و', 'رب']],
  ['does not join before hamza', 'شيء', 'شي', ['شي', 'ء']],
  ['does not join at the edges of a word', 'في بيت لحم', 'بيت', ['في ', 'بيت', ' لحم']],
  ['keeps a lam-alef at the start whole', 'الأرض', 'ارض', ['ا', 'لأرض']],
  ['keeps a lam-alef at the end whole', 'سلام', 'سل', ['سلا', 'م']],
  ['adds nothing to Latin text', 'Erbsünde', 'sunde', ['Erb', 'sünde']],
])('%s', (_name, text, query, expectedTexts) => {
  expect(getSpans(text, query).map((span) => span.text)).toEqual(expectedTexts);
});

it('sets a joiner in the Arabic font', () => {
  expect(getSpans('بالصلاتين', 'صلات').map((span) => span.script)).toEqual(['arabic', 'arabic', 'arabic']);
});

it('splits a highlight that spans two scripts', () => {
  expect(getSpans('say Amen ⲁⲙⲏⲛ', 'amen ⲁⲙ')).toEqual([
    { text: 'say ', script: 'latin', isHighlighted: false },
    { text: 'Amen ', script: 'latin', isHighlighted: true },
    { text: 'ⲁⲙ', script: 'coptic', isHighlighted: true },
    { text: 'ⲏⲛ', script: 'coptic', isHighlighted: false },
  ]);
});
