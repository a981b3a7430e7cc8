import { createPdf } from './createPdf';
import type { BookInput } from './library';

const SAMPLE_BOOKS: (BookInput & { pageTexts: string[] })[] = [
  {
    id: 'hours-of-prayer',
    title: 'The Hours of Prayer',
    language: 'en',
    category: 'Agpeya and Prayers',
    addedAt: '2026-11-02T09:00:00.000Z',
    pageTexts: [
      'The Hours of Prayer',
      'The first hour is prayed at dawn and recalls the Resurrection.',
      'The eleventh hour is prayed at sunset, in thanksgiving for the day.',
    ],
  },
  {
    id: 'wuestenkloester',
    title: 'Die Klöster der Wüste',
    author: 'Edition Nitria',
    language: 'de',
    category: 'Monasticism',
    pageTexts: ['Die Klöster der Wüste', 'Im Wadi an-Natrun sind bis heute vier alte Klöster bewohnt.'],
    omitOptionalFields: true,
  },
];

/** Returns two books with valid PDFs. The second has only the manifest's required fields. */
export function createSampleBooks(): Promise<BookInput[]> {
  return Promise.all(SAMPLE_BOOKS.map(async (book) => ({ ...book, pdfBytes: await createPdf(book.pageTexts) })));
}
