import { expect, it } from 'vitest';
import { reverseText } from '../../../test/support/createGlyphs';
import { selectReadableLines } from './textQuality';

const ARABIC_PAGE = Array<string>(20).fill('فيه كانت الحياة والحياة كانت نور الناس');

function selectTexts(texts: string[]) {
  return selectReadableLines(texts.map((text) => ({ text, glyphs: [] }))).map(({ text }) => text);
}

it('keeps a page of real Arabic', () => {
  expect(selectTexts(ARABIC_PAGE)).toEqual(ARABIC_PAGE);
});

it('omits a page of Arabic that has none of the common words, and keeps its other lines', () => {
  expect(selectTexts(['John 1', ...ARABIC_PAGE.map(reverseText)])).toEqual(['John 1']);
});

it.each(['بطرس يعقوب يوحنا', 'été', 'Il a été créé à côté'])('keeps the short line %s', (text) => {
  expect(selectTexts([text])).toEqual([text]);
});

it.each(['ÇáßÊÇÈ ÇáãÞÏÓ', '\ufffd\ufffd\ufffda\ufffd\ufffd'])('omits the garbled line %s', (text) => {
  expect(selectTexts([text])).toEqual([]);
});
