import { listAnnotatedBooks } from '@/lib/annotations/annotatedBookRepository';
import { listBookmarks, toggleBookmark } from '@/lib/annotations/bookmarkRepository';
import { listFavoriteBookIds, setFavorite } from '@/lib/annotations/favoriteRepository';
import { listNotes, saveNote, setNoteDeleted } from '@/lib/annotations/noteRepository';
import { listReadingStates, recordBookOpened, saveLastPage } from '@/lib/reading/readingStateRepository';
import { createBook } from '@/test/factories/book';
import { createTestServices } from '@/test/fakes/platform';
import { createMemorySyncStore, InjectedFaultError } from '@/test/fakes/syncStore';

import { exchangeRecords } from './exchangeRecords';

const book = createBook();
let store, phone, tablet;

beforeEach(async () => {
  let time = 1000;
  jest.spyOn(Date, 'now').mockImplementation(() => (time += 1000));
  store = createMemorySyncStore();
  [phone, tablet] = await Promise.all([createTestServices(), createTestServices()]);
});

afterEach(() => jest.restoreAllMocks());

async function syncInOrder(...devices) {
  for (const device of devices) await exchangeRecords(device.userDatabase, store);
}

function addNote(device, text) {
  return saveNote(device, { book, page: 5, text });
}

async function editNote(device, text) {
  const [baseRevision] = await listNotes(device.userDatabase);
  await saveNote(device, { book, page: 5, text, baseRevision });
}

async function expectNotesOnBothDevices(expectedTexts) {
  for (const device of [phone, tablet]) {
    expect((await listNotes(device.userDatabase)).map((note) => note.text).sort()).toEqual(expectedTexts);
  }
}

it('carries a favorite and its removal', async () => {
  await setFavorite(phone.userDatabase, 'kept', true);
  await setFavorite(phone.userDatabase, 'removed', true);
  await syncInOrder(phone, tablet);

  await setFavorite(phone.userDatabase, 'removed', false);
  await syncInOrder(phone, tablet);

  expect(await listFavoriteBookIds(tablet.userDatabase)).toEqual(['kept']);
});

it("carries an annotated book's latest title and author", async () => {
  await addNote(phone, 'First');
  await syncInOrder(phone, tablet);

  await toggleBookmark(phone, { ...book, title: 'De Incarnatione' }, 1);
  await syncInOrder(phone, tablet);

  expect(await listAnnotatedBooks(tablet.userDatabase)).toEqual([
    { id: book.id, title: 'De Incarnatione', author: book.author },
  ]);
});

it('leaves one bookmark when both devices bookmark a page', async () => {
  await toggleBookmark(phone, book, 12);
  await toggleBookmark(tablet, book, 12);

  await syncInOrder(phone, tablet, phone);

  const bookmarks = await listBookmarks(phone.userDatabase);
  expect(bookmarks).toHaveLength(1);
  expect(await listBookmarks(tablet.userDatabase)).toEqual(bookmarks);
});

it('carries progress without marking the book as opened', async () => {
  await saveLastPage(phone.userDatabase, book, 37);

  await syncInOrder(phone, tablet);

  expect(await listReadingStates(tablet.userDatabase)).toMatchObject([{ lastPage: 37, lastOpenedAt: null }]);
});

it('keeps progress when the other device later opens the book without turning a page', async () => {
  await saveLastPage(phone.userDatabase, book, 37);
  await recordBookOpened(tablet.userDatabase, book);

  await syncInOrder(tablet, phone, tablet);

  expect(await listReadingStates(tablet.userDatabase)).toMatchObject([{ lastPage: 37 }]);
});

it.each([
  [3, 8],
  [8, 3],
])('resolves a tie between pages %d and %d to the same page', async (phonePage, tabletPage) => {
  await saveLastPage(phone.userDatabase, book, phonePage, 5000);
  await saveLastPage(tablet.userDatabase, book, tabletPage, 5000);

  await syncInOrder(phone, tablet, phone);

  expect(await listReadingStates(phone.userDatabase)).toMatchObject([{ lastPage: 8 }]);
  expect(await listReadingStates(tablet.userDatabase)).toMatchObject([{ lastPage: 8 }]);
});

it('pushes nothing back after a pull', async () => {
  await addNote(phone, 'Original');
  await syncInOrder(phone);
  const push = jest.spyOn(store, 'push');

  await syncInOrder(tablet, phone);

  expect(push).not.toHaveBeenCalled();
});

describe('a note that both devices have', () => {
  let note;

  beforeEach(async () => {
    note = await addNote(phone, 'Original');
    await syncInOrder(phone, tablet);
  });

  async function pushAndLoseResponse(device) {
    store.failOnce('pushResponse');
    await expect(syncInOrder(device)).rejects.toThrow(InjectedFaultError);
  }

  it('takes an edit from a device whose clock is behind', async () => {
    Date.now.mockReturnValue(1);

    await editNote(tablet, 'Edited');
    await syncInOrder(tablet, phone);

    await expectNotesOnBothDevices(['Edited']);
  });

  it.each(['earlier', 'later'])('keeps both offline edits when the %s one syncs first', async (firstEdit) => {
    await editNote(phone, 'Earlier');
    await editNote(tablet, 'Later');
    const devices = firstEdit === 'earlier' ? [phone, tablet] : [tablet, phone];

    await syncInOrder(...devices, ...devices);

    await expectNotesOnBothDevices(['Earlier', 'Later']);
    expect(await listNotes(phone.userDatabase)).toContainEqual(expect.objectContaining({ id: note.id, text: 'Later' }));
  });

  it('stays one note when both edits give the same text', async () => {
    await editNote(phone, 'Corrected');
    await editNote(tablet, 'Corrected');

    await syncInOrder(phone, tablet, phone);

    await expectNotesOnBothDevices(['Corrected']);
  });

  it('keeps an edit that the deleting device had not seen', async () => {
    await editNote(phone, 'Edited');
    await setNoteDeleted(tablet.userDatabase, note.id, true);

    await syncInOrder(phone, tablet, phone);

    await expectNotesOnBothDevices(['Edited']);
  });

  it('keeps an edit that reaches the store between a pull and a push', async () => {
    await editNote(tablet, 'Earlier');
    await editNote(phone, 'Later');
    jest.spyOn(store, 'push').mockImplementationOnce(async (records, since) => {
      await syncInOrder(tablet);
      return store.push(records, since);
    });

    await syncInOrder(phone, tablet);

    await expectNotesOnBothDevices(['Earlier', 'Later']);
  });

  it('keeps an edit made during a push', async () => {
    await editNote(phone, 'Before the push');
    jest.spyOn(store, 'push').mockImplementationOnce(async (records, since) => {
      await editNote(phone, 'During the push');
      return store.push(records, since);
    });

    await syncInOrder(phone, tablet);

    await expectNotesOnBothDevices(['During the push']);
  });

  it('is not duplicated by an edit after a lost push response', async () => {
    await editNote(phone, 'First edit');
    await pushAndLoseResponse(phone);

    await editNote(phone, 'Second edit');
    await syncInOrder(phone, tablet);

    await expectNotesOnBothDevices(['Second edit']);
  });

  it("is not duplicated by the other device's edit after a lost push response", async () => {
    await editNote(phone, 'First edit');
    await pushAndLoseResponse(phone);
    await syncInOrder(tablet);

    await editNote(tablet, 'Second edit');
    await syncInOrder(tablet, phone, tablet);

    await expectNotesOnBothDevices(['Second edit']);
  });

  it('is uploaded again, without a duplicate, after the store is restored to an older version', async () => {
    const backupWriteCount = store.listRecords().length;
    await editNote(phone, 'After the backup');
    await syncInOrder(phone);

    store.restoreBackup(backupWriteCount);
    await syncInOrder(phone, tablet);

    await expectNotesOnBothDevices(['After the backup']);
  });
});
