import { describe, expect, it } from 'vitest';
import { findBook, listBooks } from '../../src/catalog/catalogRepository';
import { unpublishBook } from '../../src/curator/library';
import {
  AGPEYA_PDF,
  AGPEYA_ROW,
  createTestCurator,
  HEADER,
  PSALMS_PDF,
  PSALMS_ROW,
  REVISED_PDF,
} from '../support/createTestCurator';

async function publishAgpeya() {
  const curator = await createTestCurator();
  await curator.publishLines([HEADER, AGPEYA_ROW]);
  return { curator, original: await curator.getOnlyBook() };
}

describe('book identity', () => {
  it('survives a corrected title, author and category with the same version and files', async () => {
    const { curator, original } = await publishAgpeya();

    await curator.publishLines([HEADER, 'agpeya.pdf,Hours,Unknown,en,Liturgy']);

    expect(await curator.getOnlyBook()).toEqual({
      ...original,
      title: 'Hours',
      author: 'Unknown',
      category: 'Liturgy',
    });
  });

  it('follows a renamed file', async () => {
    const { curator, original } = await publishAgpeya();
    await curator.writeSourceFiles({ 'prayer/hours.pdf': AGPEYA_PDF });

    await curator.publishLines([HEADER, 'prayer/hours.pdf,The Agpeya,Traditional,en,Prayer']);

    expect(await curator.getOnlyBook()).toEqual({ ...original, sourcePath: 'prayer/hours.pdf' });
  });

  it('survives a changed PDF, with the same addedAt and a higher version', async () => {
    const { curator, original } = await publishAgpeya();
    await curator.writeSourceFiles({ 'agpeya.pdf': REVISED_PDF });

    await curator.publishLines([HEADER, AGPEYA_ROW]);

    const { id, addedAt } = original;
    expect(await curator.getOnlyBook()).toMatchObject({ id, addedAt, version: 2, pageCount: 3 });
  });

  it('follows the id column when everything else changes', async () => {
    const { curator, original } = await publishAgpeya();

    await curator.publishLines([`${HEADER},id`, `${PSALMS_ROW},${original.id}`]);

    expect(await curator.getOnlyBook()).toMatchObject({ id: original.id, title: 'Psalms', version: 2 });
  });

  it('is not passed on when an inserted row renumbers the ids', async () => {
    const curator = await createTestCurator();
    await curator.publishLines([`${HEADER},id`, `${AGPEYA_ROW},1`]);

    const { output } = await curator.publishLines([`${HEADER},id`, `${PSALMS_ROW},1`, `${AGPEYA_ROW},2`]);

    expect(output).toContain('The id "1" belongs to "The Agpeya"');
    expect(await curator.getOnlyBook()).toMatchObject({ id: '1', title: 'The Agpeya', version: 1 });
  });

  it.each(['1', 'b-001'])('is not passed on when a second spreadsheet repeats the serial number %s', async (id) => {
    const curator = await createTestCurator();
    await curator.publishLines([`${HEADER},id`, `${AGPEYA_ROW},${id}`]);

    const { output } = await curator.publishLines([`${HEADER},id`, `${PSALMS_ROW},${id}`]);

    expect(output).toContain(`The id "${id}" belongs to "The Agpeya"`);
    expect(await curator.getOnlyBook()).toMatchObject({ title: 'The Agpeya', version: 1 });
  });

  it('survives a changed PDF and file name under a serial number', async () => {
    const curator = await createTestCurator({ 'revised.pdf': REVISED_PDF });
    await curator.publishLines([`${HEADER},id`, `${AGPEYA_ROW},1`]);

    await curator.publishLines([`${HEADER},id`, 'revised.pdf,The Agpeya,Traditional,en,Prayer,1']);

    expect(await curator.getOnlyBook()).toMatchObject({ id: '1', version: 2 });
  });

  it('is not passed on to a translation with the same title and file name in another directory', async () => {
    const { curator, original } = await publishAgpeya();
    await curator.writeSourceFiles({
      'french/agpeya.pdf': REVISED_PDF,
      'french/books.csv': `${HEADER}\nagpeya.pdf,The Agpeya,Traditional,fr,Prayer`,
    });

    const { output } = await curator.publishFile('french/books.csv');

    expect(output).toContain('If it is another, write a new id.');
    expect(await curator.getOnlyBook()).toEqual(original);
  });

  it('stays with the id and title when two PDFs that were mixed up are exchanged', async () => {
    const curator = await createTestCurator({ 'agpeya.pdf': PSALMS_PDF, 'psalms.pdf': AGPEYA_PDF });
    const lines = [`${HEADER},id`, `${AGPEYA_ROW},agpeya`, `${PSALMS_ROW},psalms`];
    await curator.publishLines(lines);
    await curator.writeSourceFiles({ 'agpeya.pdf': AGPEYA_PDF, 'psalms.pdf': PSALMS_PDF });

    await curator.publishLines(lines);

    expect(await findBook(curator.database, 'agpeya')).toMatchObject({ title: 'The Agpeya', pageCount: 2, version: 2 });
  });

  it('is not inferred from the path alone', async () => {
    const { curator, original } = await publishAgpeya();
    await curator.writeSourceFiles({ 'agpeya.pdf': PSALMS_PDF });

    const { output } = await curator.publishLines([HEADER, 'agpeya.pdf,Psalms,David,en,Bible']);

    expect(output).toContain(`If it is the same book, write the id "${original.id}"`);
    expect(await curator.getOnlyBook()).toEqual(original);
  });

  it('is not inherited by a book with a new id at the same path', async () => {
    const { curator, original } = await publishAgpeya();
    await curator.writeSourceFiles({ 'agpeya.pdf': PSALMS_PDF });

    await curator.publishLines([`${HEADER},id`, 'agpeya.pdf,Psalms,David,en,Bible,psalms']);

    expect(await listBooks(curator.database)).toMatchObject([{ id: 'psalms' }, original]);
  });

  it('stays with the content when a new book takes over its former path', async () => {
    const { curator, original } = await publishAgpeya();
    await curator.writeSourceFiles({ 'agpeya.pdf': REVISED_PDF, 'old.pdf': AGPEYA_PDF });

    const { errors } = await curator.publishLines([HEADER, AGPEYA_ROW, 'old.pdf,First Edition,Traditional,en,Prayer']);

    expect(errors).toEqual([]);
    expect(await findBook(curator.database, original.id)).toMatchObject({ title: 'First Edition', version: 1 });
  });

  it('is not overwritten by a new book that would generate the same id', async () => {
    const { curator, original } = await publishAgpeya();
    await curator.writeSourceFiles({ 'agpeya.pdf': REVISED_PDF, 'old.pdf': AGPEYA_PDF });
    await curator.publishLines([HEADER, AGPEYA_ROW]);

    await curator.publishLines([HEADER, 'old.pdf,The Agpeya,Traditional,en,Prayer']);

    expect(await listBooks(curator.database)).toMatchObject([{ id: original.id }, { id: `${original.id}-2` }]);
  });

  it('cannot be changed through the id column while the book is published', async () => {
    const { curator, original } = await publishAgpeya();

    const { output } = await curator.publishLines([`${HEADER},id`, `${AGPEYA_ROW},hours`]);

    expect(output).toContain(`already published with the id "${original.id}"`);
    expect(await curator.getOnlyBook()).toEqual(original);
  });
});

describe('unpublishing', () => {
  it('does not follow from a missing row', async () => {
    const { curator, original } = await publishAgpeya();

    await curator.publishLines([HEADER, PSALMS_ROW]);

    expect(await findBook(curator.database, original.id)).toEqual(original);
  });

  it('is undone by publishing the book again', async () => {
    const { curator, original } = await publishAgpeya();
    await unpublishBook(curator, original.id);

    await curator.publishLines([HEADER, AGPEYA_ROW]);

    expect(await curator.getOnlyBook()).toEqual(original);
  });

  it('frees the PDF for a book with another id', async () => {
    const { curator, original } = await publishAgpeya();
    await unpublishBook(curator, original.id);

    await curator.publishLines([`${HEADER},id`, `${AGPEYA_ROW},hours`]);

    expect(await findBook(curator.database, 'hours')).toMatchObject({ pdfHash: original.pdfHash, isPublished: true });
  });

  it('rejects an unknown id', async () => {
    const curator = await createTestCurator();

    await expect(unpublishBook(curator, 'missing')).rejects.toThrow('No book has the id "missing"');
  });
});
