import { describe, expect, it } from 'vitest';
import { createPdf, type TestPage } from '../../../test/createPdf';
import { reverseText } from '../../../test/support/createGlyphs';
import { ARABIC_FONT_PATH, drawArabicLines, processTestPdf, scanPage } from '../../../test/support/testPdfs';

const ENGLISH_TEXT = 'In the beginning was the Word,\nand the Word was with God.';
const ARABIC_LINES = [
  'في البدء كان الكلمة والكلمة كان عند الله',
  'فيه كانت الحياة والحياة كانت نور الناس',
  'والنور يضيء في الظلمة والظلمة لم تدركه',
  'كان النور الحقيقي الذي ينير كل العالم',
];
const ARABIC_TEXT = ARABIC_LINES.join('\n');

function createArabicPage(getStoredWord?: (word: string) => string, heading = ''): TestPage {
  return (document) => {
    drawArabicLines(document.text(heading), ARABIC_LINES, getStoredWord);
  };
}

async function extractText(page: TestPage) {
  const { pages } = await processTestPdf(await createPdf({ pages: [page] }));
  return pages[0]?.text;
}

describe('text layer', () => {
  it('gives Arabic words in reading order', async () => {
    const text = await extractText((document) =>
      document.font(ARABIC_FONT_PATH).text('سلام الله معكم', { features: [] }),
    );

    expect(text).toBe('سلام الله معكم');
  });

  it('prefers ActualText to the characters of its glyphs', async () => {
    expect(await extractText(createArabicPage())).toBe(ARABIC_TEXT);
  });

  it('converts a legacy Coptic font, which it recognizes by name', async () => {
    const pdf = await createPdf({ pages: ['pijwm'] });
    pdf.write('CS-Pishoi', pdf.indexOf('Helvetica'));

    const { pages } = await processTestPdf(pdf);

    expect(pages[0]?.text).toBe('ⲡⲓϫⲱⲙ');
  });

  it.each([90, 180, 270])('keeps the line order of text rotated by %i degrees', async (angle) => {
    const text = await extractText((document) =>
      document.rotate(angle, { origin: [210, 300] }).text(ENGLISH_TEXT, 60, 280),
    );

    expect(text).toBe(ENGLISH_TEXT);
  });

  it('keeps each column together', async () => {
    const text = await extractText((document) => document.text('Our\nFather', 36, 36).text('Padre\nnostro', 200, 36));

    expect(text).toBe('Our\nFather\nPadre\nnostro');
  });

  it('keeps a line-end hyphen, so that search can join the word', async () => {
    expect(await extractText('what-\never')).toBe('what-\never');
  });
});

describe('scanned pages', () => {
  it.each([
    ['en', ENGLISH_TEXT],
    ['de', 'Im Anfang war das Wort'],
    ['fr', 'Au commencement était la Parole'],
    ['it', 'In principio era il Verbo'],
    ['nl', 'In het begin was het Woord'],
  ] as const)('are recognized with the model for %s', async (language, text) => {
    const pdf = await createPdf({ pages: [await scanPage(text)] });

    const result = await processTestPdf(pdf, { language, ocrMode: 'auto' });

    expect(result).toMatchObject({ pages: [{ text }], ocrPageCount: 1 });
  });

  it('are recognized in spite of a stamp in the text layer', async () => {
    const pdf = await createPdf({ pages: [await scanPage(createArabicPage(), 'library.example')] });

    const { pages } = await processTestPdf(pdf, { language: 'ar', ocrMode: 'auto' });

    expect(pages[0]?.text).toContain('كانت نور الناس');
  });

  it.each([
    ['OCR is off', { ocrMode: 'off' }],
    ['the language has no model', { ocrMode: 'auto', language: 'cop' }],
  ] as const)('leave a stamped book without text when %s', async (_name, options) => {
    const page = await scanPage(ENGLISH_TEXT, 'library.example');

    const result = await processTestPdf(await createPdf({ pages: [page, page, page] }), options);

    expect(result).toMatchObject({ pages: [], textStatus: 'no-text', ocrPageCount: 0 });
  });

  it('give no text in a script that the model does not know', async () => {
    const pdf = await createPdf({ pages: [await scanPage(createArabicPage())] });

    expect(await processTestPdf(pdf, { language: 'en', ocrMode: 'auto' })).toMatchObject({
      pages: [],
      textStatus: 'no-text',
    });
  });
});

describe('Arabic text layer checked against OCR', () => {
  const options = { language: 'ar', ocrMode: 'auto' } as const;

  it('is published as it is when it is sound', async () => {
    const pdf = await createPdf({ pages: [createArabicPage()] });

    expect(await processTestPdf(pdf, options)).toMatchObject({ pages: [{ text: ARABIC_TEXT }], ocrPageCount: 0 });
  });

  it('has its wrong words corrected when most are right', async () => {
    const pdf = await createPdf({ pages: [createArabicPage((word) => word.replace('ح', 'ع'))] });

    expect(await processTestPdf(pdf, options)).toMatchObject({ pages: [{ text: ARABIC_TEXT }], ocrPageCount: 1 });
  });

  it('is replaced when most words are wrong, and the Latin text beside it is kept', async () => {
    const pdf = await createPdf({ pages: [createArabicPage(reverseText, 'John 1'), ENGLISH_TEXT] });

    const { pages } = await processTestPdf(pdf, options);

    expect(pages).toMatchObject([{ text: `John 1\n${ARABIC_TEXT}` }, { text: ENGLISH_TEXT }]);
  });

  it('is replaced when it stores Arabic under Latin codes', async () => {
    const pdf = await createPdf({ pages: [createArabicPage((word) => 'x'.repeat(word.length))] });

    expect(await processTestPdf(pdf, options)).toMatchObject({ pages: [{ text: ARABIC_TEXT }] });
  });
});
