import { expect, it } from 'vitest';
import { cleanText } from './cleanText';

it.each([
  ['collapses whitespace', ' Our \u00a0 Father \r\n\n who ', 'Our Father\nwho'],
  ['removes control and private-use characters', '\uf0b7 A\u0000m\u200fen', 'Amen'],
  ['shows a soft hyphen at the end of a line', 'what\u00ad\never', 'what-\never'],
  ['composes accents', 'Gesu\u0300', 'Ges\u00f9'],
  ['removes a repeated mark', 'م\u0650\u0651\u0650', 'م\u0650\u0651'],
  ['removes an Arabic word with an unmapped letter', 'كان \ufffdعيش هناك', 'كان هناك'],
  ['removes a Latin word with an unmapped letter inside', 'they cruci\ufffded Him', 'they Him'],
  ['keeps a Latin word after an unmapped bullet', '\ufffdPrayer', 'Prayer'],
])('%s', (_name, text, expected) => {
  expect(cleanText(text)).toBe(expected);
});
