import * as fc from 'fast-check';

import { convertDigits } from '@/lib/i18n/digits';

import { formatLinkCode, parseLinkCode } from './linkCode';

const syncKey = Uint8Array.from({ length: 32 }, (_, index) => index);
const code = formatLinkCode(syncKey);

it('formats a key as 14 groups of four characters', () => {
  expect(code).toMatch(/^([0-9A-Z]{4} ){13}[0-9A-Z]{4}$/);
});

it('parses the code of any key', () => {
  const property = fc.property(fc.uint8Array({ minLength: 32, maxLength: 32 }), (key) => {
    expect(parseLinkCode(formatLinkCode(key))).toEqual({ syncKey: key });
  });

  fc.assert(property, { seed: 8 });
});

it.each([
  ['in lower case', code.toLowerCase()],
  ['without spaces', code.replaceAll(' ', '')],
  ['with dashes', code.replaceAll(' ', '\u2013')],
  ['with line breaks and direction marks', `\u200F${code.replaceAll(' ', '\u00A0\n')}\u200E `],
  ['with Arabic-Indic digits', convertDigits(code, 'arabicIndic')],
  ['with letters for zero and one', code.replaceAll('0', 'O').replaceAll('1', 'l')],
])('accepts a code %s', (_description, input) => {
  expect(parseLinkCode(input)).toEqual({ syncKey });
});

it('refuses one wrong character at any position', () => {
  const characters = [...code.replaceAll(' ', '')];

  const results = characters.map((character, index) =>
    parseLinkCode(characters.with(index, character === 'A' ? 'B' : 'A').join('')),
  );

  expect(results).toEqual(characters.map(() => ({ problem: { code: 'mistyped' } })));
});

it.each(['U', '?', 'ß', 'ع'])('refuses %s, which is not in the alphabet', (character) => {
  expect(parseLinkCode(character + code.slice(1))).toEqual({ problem: { code: 'mistyped' } });
});

it('reports the length of an incomplete code', () => {
  expect(parseLinkCode('ABCD EF')).toEqual({ problem: { code: 'wrongLength', length: 6 } });
});
