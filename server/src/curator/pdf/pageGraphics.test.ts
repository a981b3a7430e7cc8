import { expect, it } from 'vitest';
import { runWithTestPage } from '../../../test/support/testPdfs';
import { listRuledLines } from './pageGraphics';

it.each([
  ['a horizontal border', 200, 0.5, 1],
  ['a vertical border', 0.5, 20, 1],
  ['a cell background', 200, 20, 0],
  ['the outline of a narrow letter', 0.9, 8, 0],
])('counts the ruled lines of %s', async (_name, width, height, expectedCount) => {
  const ruledLines = await runWithTestPage((document) => document.rect(50, 50, width, height).fill(), listRuledLines);

  expect(ruledLines).toHaveLength(expectedCount);
});
