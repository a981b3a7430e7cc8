import { expect, it } from 'vitest';
import { createGlyph, createGlyphs, joinGlyphs } from '../../../test/support/createGlyphs';
import { convertLegacyCoptic } from './legacyCoptic';
import { buildLines, joinLines } from './textLines';

function convertText(keys: string, fontName: string) {
  return joinGlyphs(createGlyphs(keys, { fontName }).map(convertLegacyCoptic));
}

it.each([
  ['ABCDEE+CSAvvaShenouda', '<ere Mi,ayl@ Pen[oic', 'Ⲭⲉⲣⲉ Ⲙⲓⲭⲁⲏⲗ: Ⲡⲉⲛϭⲟⲓⲥ'],
  ['CS New Athanasius', ';eotokoc', 'ⲑⲉⲟⲧⲟⲕⲟⲥ'],
  ['ABCDEE+Athanasius Plain', "'en ;ekklhcia>", 'ϧⲉⲛ ϯⲉⲕⲕⲗⲏⲥⲓⲁ:'],
  ['AntoniousNormal', 'Yeoc ele/con', 'Ⲑⲉⲟⲥ ⲉⲗⲉⲏⲥⲟⲛ'],
])('converts the layout of %s', (fontName, keys, expected) => {
  expect(convertText(keys, fontName)).toBe(expected);
});

it('converts the private-use codes of a symbol encoding', () => {
  expect(convertText('\uf06a\uf065\uf020', 'CSPishoi')).toBe('ϫⲉ ');
});

it.each(['TimesNewRomanPSMT', 'NotoSansCoptic', 'ArialCoptic'])('leaves Latin text in %s alone', (fontName) => {
  expect(convertText('Amen', fontName)).toBe('Amen');
});

it.each([
  ['jinkim', '`', 'ⲛ\u0300ϫⲉ'],
  ['overline', '=', 'ⲛ\u0305ϫⲉ'],
])('moves the %s, which is typed first, after its letter', (_name, key, expected) => {
  const font = { fontName: 'CSAvvaShenouda' };

  const lines = buildLines([createGlyph(key, font), ...createGlyphs('nje', font)]);

  expect(joinLines(lines)).toBe(expected);
});
