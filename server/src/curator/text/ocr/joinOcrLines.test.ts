import { expect, it } from 'vitest';
import { joinOcrLines } from './joinOcrLines';

function createOcrLine(line: string, confidence: number) {
  return line.split(' ').map((text) => ({ text, confidence, box: { left: 0, right: 0, bottom: 0, top: 0 } }));
}

it.each([
  ['a doubtful line', createOcrLine('wvnm', 0.2)],
  ['a line of specks', createOcrLine('| a ~', 0.9)],
])('omits %s', (_name, noise) => {
  expect(joinOcrLines([createOcrLine('Lord have mercy', 0.9), noise])).toBe('Lord have mercy');
});

it('omits a confident line on a page that is mostly noise', () => {
  expect(joinOcrLines([createOcrLine('oll', 0.9), createOcrLine('wvnm iiil nnrn', 0.2)])).toBe('');
});

it.each([
  ['a Latin comma', 'رجاء, محبة', 'رجاء، محبة'],
  ['a guillemet', 'رجاء» محبة', 'رجاء، محبة'],
  ['a guillemet after a quotation', '«سلام» رجاء» محبة', '«سلام» رجاء، محبة'],
])('restores an Arabic comma that was read as %s', (_name, line, expected) => {
  expect(joinOcrLines([createOcrLine(line, 0.9)])).toBe(expected);
});
