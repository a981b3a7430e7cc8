import { createBook } from '@/test/factories/book';

import { getBindingColor, getPaddingColor, getTintColor, selectCoverFit } from './coverAppearance';

it.each([
  ['an A4 page', 210 / 297, 'crop'],
  ['a US Letter page', 8.5 / 11, 'pad'],
  ['a narrow leaflet', 99 / 210, 'pad'],
  ['a slide', 16 / 9, 'inset'],
])('fits %s without cropping its text', (_description, aspectRatio, expectedFit) => {
  expect(selectCoverFit(aspectRatio)).toBe(expectedFit);
});

it('pads a white page with pure white', () => {
  expect(getPaddingColor(createBook({ coverColor: '#f8f8f8' }))).toBe('#FFFFFF');
});

it('does not typeset gold lettering on a light cover color', () => {
  expect(getBindingColor(createBook({ coverColor: '#e8b848' }))).toBe(getBindingColor(createBook()));
});

it("tints with the cover's color", () => {
  expect(getTintColor(createBook({ coverColor: '#182848' }))).toBe('#182848');
});

it.each(['#f8f8f8', '#080808', undefined])('tints with the binding color when coverColor is %s', (coverColor) => {
  const book = createBook({ coverColor });

  expect(getTintColor(book)).toBe(getBindingColor(book));
});
