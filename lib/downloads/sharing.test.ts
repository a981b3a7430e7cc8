import { createSharedFileName } from './sharing';

it.each([
  ['On the Incarnation', 'On the Incarnation.pdf'],
  ['L’École d’Alexandrie', 'L’École d’Alexandrie.pdf'],
  ['بُستان الرهبان', 'بُستان الرهبان.pdf'],
  ['Ⲡⲓϫⲱⲙ ⲛ̀ⲧⲉ Ⲛⲓⲉⲩⲭⲏ', 'Ⲡⲓϫⲱⲙ ⲛ̀ⲧⲉ Ⲛⲓⲉⲩⲭⲏ.pdf'],
  ['Faith/Works: 100% "true"?', 'Faith Works 100 true.pdf'],
  ['../../library', 'library.pdf'],
  ['???', 'Pijom.pdf'],
  ['ⲁ'.repeat(200), `${'ⲁ'.repeat(60)}.pdf`],
])('names the file of "%s"', (title, expectedName) => {
  expect(createSharedFileName(title, 'pdf')).toBe(expectedName);
});
