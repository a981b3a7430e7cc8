import type { BookRecord } from '../../catalog/catalogTables';
import { groupByKey } from '../groupByKey';
import { RowError } from '../RowError';
import { getSpellingKey } from '../spreadsheet/cellText';
import { generateBookId } from './generateBookId';
import type { SourceBook } from './loadSourceBooks';

export interface BookMatch {
  id: string;
  source: SourceBook;
  /** Absent if the row is a new book. */
  existingBook?: BookRecord;
}

type Identity = Pick<BookRecord, 'pdfHash' | 'sourcePath' | 'title' | 'language'> & { id?: string };

/** Such as "7" or "b-007". Another spreadsheet, or a renumbered one, repeats these ids by accident. */
const SERIAL_NUMBER_PATTERN = /^[a-z]{0,2}-?\d+$/;

/** In order of precedence. An unchanged PDF and title outrank the id, so that renumbered rows cannot swap books. */
const IDENTITY_KEY_GETTERS: ((identity: Identity) => string | undefined)[] = [
  ({ id, pdfHash }) => id && `${id}\n${pdfHash}`,
  ({ pdfHash, title }) => `${pdfHash}\n${getSpellingKey(title)}`,
  ({ id }) => id,
  ({ pdfHash }) => pdfHash,
  // A path is relative to its spreadsheet, so translations in two directories can share both path and title.
  ({ sourcePath, title, language }) => `${getPathKey(sourcePath)}\n${getSpellingKey(title)}\n${language}`,
];

/**
 * Decides which book a row is. Readers' notes belong to a book's id, so a book must keep its id through every
 * correction, and another book must never receive it.
 */
export class BookMatcher {
  private readonly bookBySource = new Map<SourceBook, BookRecord>();
  private readonly unmatchedBooksByPath: Map<string, BookRecord[]>;
  private readonly bookById: Map<string, BookRecord>;
  private readonly usedIds: Set<string>;

  constructor(sources: SourceBook[], books: BookRecord[]) {
    const publishedFirst = books.toSorted((first, second) => Number(second.isPublished) - Number(first.isPublished));
    const unmatchedBooks = new Set(publishedFirst);
    for (const getKey of IDENTITY_KEY_GETTERS) {
      const booksByKey = groupByKey([...unmatchedBooks], getKey);
      for (const source of sources.filter((candidate) => !this.bookBySource.has(candidate))) {
        const candidates = booksByKey.get(getKey(getIdentity(source)));
        const book = candidates?.find((candidate) => unmatchedBooks.has(candidate) && !isReplacing(source, candidate));
        if (!book) continue;
        this.bookBySource.set(source, book);
        unmatchedBooks.delete(book);
      }
    }
    this.unmatchedBooksByPath = groupByKey([...unmatchedBooks], ({ sourcePath }) => getPathKey(sourcePath));
    this.bookById = new Map(books.map((book) => [book.id, book]));
    this.usedIds = new Set([...books, ...sources].flatMap(({ id }) => id ?? []));
  }

  /** Throws a `RowError` if only the curator can tell which book the row is. */
  matchBook(source: SourceBook): BookMatch {
    const existingBook = this.bookBySource.get(source);
    if (!existingBook) return { id: source.id ? this.checkNewId(source, source.id) : this.createId(source), source };

    if (source.id && source.id !== existingBook.id) {
      const remedy = "Write that id, because readers' notes depend on it.";
      throw new RowError(source, 'id', `This book is already published with the id "${existingBook.id}". ${remedy}`);
    }
    if (SERIAL_NUMBER_PATTERN.test(existingBook.id) && hasOnlyIdInCommon(source, existingBook)) {
      const cause = `The id "${existingBook.id}" belongs to "${existingBook.title}", which has another PDF and file name.`;
      const remedy = 'Write another id. If it is the same book, publish the new PDF first and change the title after.';
      throw new RowError(source, 'id', `${cause} ${remedy}`);
    }
    return { id: existingBook.id, source, existingBook };
  }

  private checkNewId(source: SourceBook, id: string): string {
    const owner = this.bookById.get(id);
    if (owner) throw new RowError(source, 'id', `The id "${id}" belongs to "${owner.title}". Write another id.`);
    return id;
  }

  private createId(source: SourceBook): string {
    const [bookAtPath] = this.unmatchedBooksByPath.get(getPathKey(source.file)) ?? [];
    if (bookAtPath) {
      const cause = `"${bookAtPath.title}" has this file name too, but another PDF and another title or language.`;
      const remedy = `If it is the same book, write the id "${bookAtPath.id}". If it is another, write a new id.`;
      throw new RowError(source, 'id', `${cause} ${remedy}`);
    }
    const id = generateBookId(source.title, source.pdfFile.hash, this.usedIds);
    this.usedIds.add(id);
    return id;
  }
}

function getIdentity({ id, pdfFile, file, title, language }: SourceBook): Identity {
  return { id, pdfHash: pdfFile.hash, sourcePath: file, title, language };
}

function getPathKey(sourcePath: string): string {
  return sourcePath.toLowerCase();
}

function hasOnlyIdInCommon(source: SourceBook, book: BookRecord): boolean {
  return (
    source.pdfFile.hash !== book.pdfHash &&
    getPathKey(source.file) !== getPathKey(book.sourcePath) &&
    getSpellingKey(source.title) !== getSpellingKey(book.title)
  );
}

/** Unpublishing a book and giving its row another id is how a curator starts over with a new book. */
function isReplacing(source: SourceBook, book: BookRecord): boolean {
  return !book.isPublished && source.id !== undefined && source.id !== book.id;
}
