import { foldText } from './foldText';

const ALL_CODE_UNITS = Array.from({ length: 0x10000 }, (_, codeUnit) => String.fromCharCode(codeUnit)).join('');

it.each([
  ['a hyphen before a Windows line break', 'resur-\r\nrection', 'resurrection'],
  ['a soft hyphen before a line break', 'Auf\u00AD\nerstehung', 'auferstehung'],
  ['a dash between words at a line end', 'faith -\nand hope', 'faith and hope'],
  ['a capital sharp s', 'GROẞE', 'grosse'],
  ['Persian digits', '۱۵۰', '150'],
  ['letters of another script', 'Молитва, ጸሎት', 'молитва ጸሎት'],
])('folds %s', (_name, text, expectedText) => {
  expect(foldText(text)).toBe(expectedText);
});

it('produces only letters, digits and single spaces, so a quoted query holds no FTS5 syntax', () => {
  expect(foldText(ALL_CODE_UNITS).match(/[^\p{L}\p{N} ]| {2}/gu)).toBeNull();
});

it('leaves folded text unchanged', () => {
  const foldedCharacters = [...new Set(foldText(ALL_CODE_UNITS).replaceAll(' ', ''))];

  expect(foldedCharacters.filter((character) => foldText(character) !== character)).toEqual([]);
});
