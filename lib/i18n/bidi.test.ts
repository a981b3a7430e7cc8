import { getTextDirection, isolateText } from './bidi';

it.each([
  ['On the Incarnation', 'ltr'],
  ['(١) تجسد الكلمة', 'rtl'],
  ['Ⲡⲓϫⲱⲙ الكتاب', 'ltr'],
  ['\u2068Agpeya\u2069 غير متاح', 'rtl'],
  ['12 / 240', null],
])('gives %j the direction %s', (text, expectedDirection) => {
  expect(getTextDirection(text)).toBe(expectedDirection);
});

it.each([
  ['Psalms (Part 1)', 'rtl'],
  ['المزامير (الجزء الأول)', 'ltr'],
])('isolates %j in a sentence that runs %s', (text, sentenceDirection) => {
  expect(isolateText(text, sentenceDirection)).toBe(`\u2068${text}\u2069`);
});

it('leaves left-to-right text in a left-to-right sentence unchanged', () => {
  expect(isolateText('Psalms (Part 1)', 'ltr')).toBe('Psalms (Part 1)');
});
