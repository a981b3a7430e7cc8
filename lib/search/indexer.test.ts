import { createIndexingHarness } from '@/test/support/indexingHarness';
import { seedInstalledBook } from '@/test/support/searchIndex';

import { searchLibrary } from './searchLibrary';

const SECOND_VERSION = { id: 'book', fileSize: 2000, pageTexts: ['Preface', 'Grace'] };
const CORRECTED_TEXT = { id: 'book', pageTexts: ['Grace, corrected'] };

let harness;

beforeEach(async () => {
  harness = await createIndexingHarness(['book']);
  await harness.startIndexing();
});

afterEach(() => harness.close());

const installPublishedBook = () => seedInstalledBook(harness.libraryDatabase, harness.server.books[0]);

it('follows a new version', async () => {
  harness.server.publishBook(SECOND_VERSION);

  await harness.refreshCatalog();
  await harness.waitForHit('preface');

  expect(await harness.listHits('grace')).toEqual(['book:2']);
});

it('raises the revision for a new version, although the number of books is unchanged', async () => {
  const { revision } = harness.getStatus();
  harness.server.publishBook(SECOND_VERSION);

  await harness.refreshCatalog();
  await harness.waitForHit('preface');
  await harness.waitForPhase('idle');

  expect(harness.getStatus().revision).toBeGreaterThan(revision);
});

it('follows a new textPath of the installed version', async () => {
  await installPublishedBook();
  harness.server.publishBook(CORRECTED_TEXT);

  await harness.startIndexing();

  expect(await harness.listHits('corrected')).toEqual(['book:1']);
});

it.each([
  ['drops the hits of an old version', SECOND_VERSION, []],
  ['keeps the hits of an old text file', CORRECTED_TEXT, ['book:1']],
])('%s while the new text waits for Wi-Fi', async (_name, publication, expectedHits) => {
  harness.network.setState({ isCellular: true });
  harness.server.publishBook(publication);

  await harness.startIndexing('cellular');

  expect(await harness.listHits('grace')).toEqual(expectedHits);
});

it('keeps the pages of the installed version when the catalog has a newer one', async () => {
  await installPublishedBook();
  harness.server.publishBook(SECOND_VERSION);

  await harness.startIndexing();

  expect(await harness.listHits('grace')).toEqual(['book:1']);
});

it('keeps corrected text of the installed version when the catalog has a newer one', async () => {
  await installPublishedBook();
  harness.server.publishBook(CORRECTED_TEXT);
  await harness.startIndexing();
  harness.server.publishBook(SECOND_VERSION);

  await harness.startIndexing();

  expect(await harness.listHits('corrected')).toEqual(['book:1']);
});

it('follows a download when it is updated', async () => {
  await installPublishedBook();
  harness.server.publishBook(SECOND_VERSION);
  await harness.startIndexing();

  await installPublishedBook();
  await harness.waitForHit('preface');

  expect(await harness.listHits('grace')).toEqual(['book:2']);
});

it('drops an unpublished book', async () => {
  harness.server.unpublishBook('book');

  await harness.startIndexing();

  expect(await harness.listHits('grace')).toEqual([]);
});

it('still finds an unpublished book that is downloaded', async () => {
  await installPublishedBook();
  harness.server.unpublishBook('book');

  await harness.startIndexing();

  expect((await searchLibrary(harness, 'grace')).books).toMatchObject([{ book: { id: 'book' }, isPublished: false }]);
});

it('excludes a book without searchable text', async () => {
  harness.server.publishBook({ id: 'scan', pageTexts: [''] });

  await harness.startIndexing();

  expect(harness.getStatus().bookCount).toBe(1);
  expect(harness.getRequestedBookIds()).toEqual(['book']);
});

it('indexes a book whose manifest entry has no optional fields', async () => {
  harness.server.publishBook({ id: 'plain', pageTexts: ['Peace'], omitOptionalFields: true });

  await harness.startIndexing();

  expect(await harness.listHits('peace')).toEqual(['plain:1']);
});
