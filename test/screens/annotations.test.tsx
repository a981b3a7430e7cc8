import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { startFaultServer } from '@/dev/fault-server';
import { MAX_BOOKMARKS_PER_BOOK } from '@/lib/annotations/annotation';
import { toggleBookmark } from '@/lib/annotations/bookmarkRepository';
import { setFavorite } from '@/lib/annotations/favoriteRepository';
import { listNotes, saveNote } from '@/lib/annotations/noteRepository';
import { createCoreServices } from '@/lib/coreServices';
import { createTestPlatform } from '@/test/fakes/platform';
import { pressButton } from '@/test/support/pressControl';
import { renderApp } from '@/test/support/renderApp';
import { seedCatalog } from '@/test/support/seedCatalog';
import { stripIsolates } from '@/test/support/stripIsolates';

const NOTES_PATH = '/my-books?segment=notes';

let server;
let platform;
let services;
let book;

beforeEach(async () => {
  server = await startFaultServer({ books: [] });
  book = server.publishBook({ id: 'psalms', title: 'The Psalms', fileSize: 1000, pageCount: 600 });
  platform = createTestPlatform({ serverUrl: server.url });
  services = await createCoreServices(platform);
  await seedCatalog(services.libraryDatabase, [book]);
});

afterEach(() => server.close());

const renderPath = (path, settings?) =>
  renderApp({
    serverUrl: server.url,
    openDatabase: platform.openDatabase,
    lifecycle: platform.lifecycle,
    path,
    settings,
  });
const listNoteTexts = async () => (await listNotes(services.userDatabase)).map((note) => note.text);

describe('the note editor', () => {
  async function typeNote(text) {
    await renderPath('/reader/psalms?page=37');
    await pressButton('Add note');
    fireEvent.changeText(await screen.findByLabelText('Note on page 37'), text);
  }

  it('counts characters', async () => {
    await typeNote('Selah');

    expect(await screen.findByText('5 / 2000')).toBeVisible();
  });

  it('shows a validation error for blank text', async () => {
    await typeNote('  ');

    await pressButton('Save');

    expect(await screen.findByText('Write something before saving.')).toBeVisible();
  });

  it('saves when the sheet is dismissed', async () => {
    await typeNote('Selah');

    await pressButton('Close');

    await waitFor(async () => expect(await listNoteTexts()).toEqual(['Selah']));
  });

  it('saves when the app leaves the foreground', async () => {
    await typeNote('Selah');

    act(() => platform.lifecycle.setState({ isForeground: false }));

    await waitFor(async () => expect(await listNoteTexts()).toEqual(['Selah']));
  });

  it('continues the same note after a save in the background', async () => {
    await typeNote('Sel');
    act(() => platform.lifecycle.setState({ isForeground: false }));

    fireEvent.changeText(screen.getByDisplayValue('Sel'), 'Selah');
    await pressButton('Save');

    await waitFor(async () => expect(await listNoteTexts()).toEqual(['Selah']));
  });

  it('offers Retry when the save of a dismissed sheet fails', async () => {
    await typeNote('Selah');
    await services.userDatabase.runScript('PRAGMA query_only = ON');
    await pressButton('Close');
    await screen.findByText("Your text couldn't be saved.");
    await services.userDatabase.runScript('PRAGMA query_only = OFF');

    await pressButton('Retry');

    await waitFor(async () => expect(await listNoteTexts()).toEqual(['Selah']));
  });
});

describe('bookmarks', () => {
  it('shows a toast at the limit', async () => {
    for (let page = 1; page <= MAX_BOOKMARKS_PER_BOOK; page++) await toggleBookmark(services, book, page);
    await renderPath('/reader/psalms?page=600');

    await pressButton('Bookmark this page');

    expect(await screen.findByText('A book holds up to 500 bookmarks. Delete one to add another.')).toBeVisible();
  });

  it('shows the default label in the interface language', async () => {
    await toggleBookmark(services, book, 37);

    await renderPath(NOTES_PATH, { uiLanguage: 'ar' });

    expect(await screen.findByText('صفحة ٣٧', { normalizer: stripIsolates })).toBeVisible();
  });

  it('renames a bookmark on Book Detail', async () => {
    await toggleBookmark(services, book, 50);
    await renderPath('/book/psalms');
    await pressButton('More options for Bookmark on page 50');
    await pressButton('Rename');

    fireEvent.changeText(await screen.findByLabelText('Label'), 'Have mercy');
    await pressButton('Save');

    expect(await screen.findByRole('button', { name: /Have mercy/ })).toBeVisible();
  });

  it('opens the last page for a bookmark beyond the end of a shortened book', async () => {
    await toggleBookmark(services, book, 650);
    await renderPath('/book/psalms');

    await pressButton(/^Page 650/);

    expect(await screen.findByText('600 / 600')).toBeVisible();
  });
});

it('shows an error toast when a favorite cannot be stored', async () => {
  await renderPath('/book/psalms');
  await services.userDatabase.runScript('PRAGMA query_only = ON');

  await pressButton('Add to Favorites');

  expect(await screen.findByText("That didn't work. Please try again.")).toBeVisible();
});

describe('My Books', () => {
  it('restores a deleted note with Undo', async () => {
    await saveNote(services, { book, page: 37, text: 'Selah' });
    await renderPath(NOTES_PATH);
    await pressButton('More options for Note on page 37');
    await pressButton('Delete');
    await screen.findByText('No bookmarks or notes yet');

    await pressButton('Undo');

    expect(await screen.findByText('Selah')).toBeVisible();
  });

  it('keeps the notes of an unpublished book under its title', async () => {
    await saveNote(services, { book, page: 37, text: 'Selah' });
    server.unpublishBook(book.id);

    await renderPath(NOTES_PATH);

    expect(await screen.findByText('Book no longer available')).toBeVisible();
    expect(screen.getByText('The Psalms')).toBeVisible();
    expect(screen.getByText('Selah')).toBeVisible();
  });

  it('restores a removed favorite with Undo', async () => {
    await setFavorite(services.userDatabase, book.id, true);
    await renderPath('/my-books');
    await pressButton('More options for The Psalms');
    await pressButton('Remove from Favorites');
    await screen.findByText('Tap the heart on a book to keep it here');

    await pressButton('Undo');

    expect(await screen.findByRole('button', { name: /^The Psalms/ })).toBeVisible();
  });
});
