import { listFavoriteBookIds } from '@/lib/annotations/favoriteRepository';
import { hasSamePdf, type Book } from '@/lib/catalog/book';
import { listBooks } from '@/lib/catalog/catalogRepository';
import type { CoreServices } from '@/lib/coreServices';
import { listInstalledBooks } from '@/lib/downloads/installedBookRepository';
import { listReadingStates } from '@/lib/reading/readingStateRepository';

import type { IndexEntry } from './indexRepository';

/** A book that belongs in the index, in the version that the Reader opens. */
export interface IndexTarget {
  book: Book;
  isDownloaded: boolean;
  /** False for a download that the catalog has updated or unpublished. */
  isPublishedVersion: boolean;
}

interface IndexChanges {
  /** Books whose entry is unneeded or has the page numbers of another version. */
  obsoleteBookIds: string[];
  /** Books that can be searched, including those whose text is about to be replaced. */
  indexedBooksById: Map<string, Book>;
  pendingTargets: IndexTarget[];
}

function matchesVersion({ bookId, version, sha256 }: IndexEntry, book: Book): boolean {
  return hasSamePdf({ id: bookId, version, sha256: sha256 ?? undefined }, book);
}

function createDownloadedTarget(installedBook: Book, publishedBook?: Book): IndexTarget {
  const isPublishedVersion = publishedBook !== undefined && hasSamePdf(installedBook, publishedBook);
  // For the same PDF, the catalog may have better text than it had at the time of the download.
  return { book: isPublishedVersion ? publishedBook : installedBook, isDownloaded: true, isPublishedVersion };
}

/** Returns the searchable books in indexing order: downloads, then opened books and favorites, then the newest. */
export async function loadIndexTargets({
  libraryDatabase,
  userDatabase,
}: Pick<CoreServices, 'libraryDatabase' | 'userDatabase'>): Promise<IndexTarget[]> {
  const [installedBooks, publishedBooks, readingStates, favoriteIds] = await Promise.all([
    listInstalledBooks(libraryDatabase),
    listBooks(libraryDatabase),
    listReadingStates(userDatabase),
    listFavoriteBookIds(userDatabase),
  ]);
  const publishedById = new Map(publishedBooks.map((book) => [book.id, book]));
  const targetsById = new Map(
    installedBooks.map((book) => [book.id, createDownloadedTarget(book, publishedById.get(book.id))]),
  );

  for (const bookId of [...readingStates.map((state) => state.bookId), ...favoriteIds, ...publishedById.keys()]) {
    const book = publishedById.get(bookId);
    if (!book || targetsById.has(bookId)) continue;
    targetsById.set(bookId, { book, isDownloaded: false, isPublishedVersion: true });
  }
  return [...targetsById.values()].filter(({ book }) => book.isSearchable !== false);
}

/** Compares the index's `entries` with `targets`. `pendingTargets` keeps the order of `targets`. */
export function findIndexChanges(targets: IndexTarget[], entries: IndexEntry[]): IndexChanges {
  const entriesById = new Map(entries.map((entry) => [entry.bookId, entry]));
  const indexedBooksById = new Map<string, Book>();
  const pendingTargets: IndexTarget[] = [];

  for (const target of targets) {
    const { book, isPublishedVersion } = target;
    const entry = entriesById.get(book.id);
    const isIndexed = entry !== undefined && matchesVersion(entry, book);
    if (isIndexed) indexedBooksById.set(book.id, book);
    // The entry of a version that left the catalog may have a newer `textPath` than its download.
    if (!isIndexed || (isPublishedVersion && entry.textPath !== book.textPath)) pendingTargets.push(target);
  }
  const obsoleteBookIds = [...entriesById.keys()].filter((bookId) => !indexedBooksById.has(bookId));
  return { obsoleteBookIds, indexedBooksById, pendingTargets };
}
