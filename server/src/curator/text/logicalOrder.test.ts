import { expect, it } from 'vitest';
import { reverseText } from '../../../test/support/createGlyphs';
import { restoreLogicalOrder } from './logicalOrder';

const FIRST_WORD = 'الكتاب';
const LAST_WORD = 'المقدس';

function reorderText(visualText: string) {
  return restoreLogicalOrder(Array.from(visualText)).join('');
}

it('reads an Arabic line from the right, with its punctuation', () => {
  expect(reorderText(reverseText('قال: آمين.'))).toBe('قال: آمين.');
});

it.each(['1743', '١٧٤٣', '3:16', '1,000.5', 'Holy Bible', 'Psalm 23', 'Bible (KJV)', '2nd', 'ⲡⲓϫⲱⲙ ⲉⲑⲟⲩⲁⲃ'])(
  'keeps %s in its own order inside an Arabic line',
  (run) => {
    const visualText = `${reverseText(LAST_WORD)} ${run} ${reverseText(FIRST_WORD)}`;

    expect(reorderText(visualText)).toBe(`${FIRST_WORD} ${run} ${LAST_WORD}`);
  },
);

it('reads the numbers of a verse reference from the right', () => {
  expect(reorderText(`18-16 :3 ${reverseText('يو')}`)).toBe('يو 3: 16-18');
});

it('reverses only the Arabic phrase inside an English line', () => {
  const phrase = `${FIRST_WORD} ${LAST_WORD}`;

  expect(reorderText(`We say ${reverseText(phrase)} too.`)).toBe(`We say ${phrase} too.`);
});

it('follows the majority of letters when the ends of the line differ', () => {
  expect(reorderText(`KJV ${reverseText(FIRST_WORD)}`)).toBe(`${FIRST_WORD} KJV`);
});
