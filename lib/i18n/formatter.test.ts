import { stripIsolates } from '@/test/support/stripIsolates';

import { createLocale } from './createLocale';

const english = createLocale('en').formatter;

it.each([
  ['en', 'arabicIndic', '18.4\u00A0MB'],
  ['de', 'arabicIndic', '18,4\u00A0MB'],
  ['fr', 'arabicIndic', '18,4\u00A0Mo'],
  ['ar', 'arabicIndic', '١٨٫٤\u00A0م.ب'],
  ['ar', 'western', '18.4\u00A0م.ب'],
])('formats a size in %s with the digit setting %s', (language, digitStyle, expectedText) => {
  expect(stripIsolates(createLocale(language, digitStyle).formatter.formatSize(18_400_000))).toBe(expectedText);
});

it.each([
  [0, '0\u00A0KB'],
  [999_700, '1\u00A0MB'],
  [412_300_000, '412\u00A0MB'],
  [3_140_000_000, '3.1\u00A0GB'],
])('formats %d bytes as %s', (byteCount, expectedText) => {
  expect(english.formatSize(byteCount)).toBe(expectedText);
});

it('formats progress in the unit of the total', () => {
  expect(english.formatSizeProgress(400_000, 18_400_000)).toBe('0.4 of 18.4\u00A0MB');
});

it.each([
  [0.154, '15%'],
  [0.999, '99%'],
  [1, '100%'],
])('formats the fraction %d as %s', (fraction, expectedText) => {
  expect(english.formatPercent(fraction)).toBe(expectedText);
});

it.each([
  [100, '1 sec'],
  [59_700, '1 min'],
  [5_400_000, '1.5 hr'],
])('formats %d ms as %s', (durationMs, expectedText) => {
  expect(english.formatDuration(durationMs)).toBe(expectedText);
});

it.each([
  ['en', 'arabicIndic', 'Jan 4, 2027'],
  ['ar', 'arabicIndic', '٤ يناير ٢٠٢٧'],
  ['ar', 'western', '4 يناير 2027'],
])('formats a date in %s with the digit setting %s', (language, digitStyle, expectedText) => {
  expect(createLocale(language, digitStyle).formatter.formatDate('2027-01-04T00:00:00Z')).toBe(expectedText);
});

it.each([
  ['2027-01-08T11:59:30', 'Gerade eben'],
  ['2027-01-08T11:58:00', 'Vor 2 Minuten'],
  ['2027-01-08T10:41:00', 'Heute, 10:41'],
  ['2027-01-07T23:10:00', 'Gestern, 23:10'],
  ['2027-01-04T10:00:00', '4. Jan. 2027'],
])('formats %s relative to noon on 8 January as %s', (localTime, expectedText) => {
  const now = Date.parse('2027-01-08T12:00:00');

  expect(createLocale('de').formatter.formatRelativeTime(Date.parse(localTime), now)).toBe(expectedText);
});
