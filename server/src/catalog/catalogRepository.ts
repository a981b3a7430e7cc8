import { eq, sql } from 'drizzle-orm';
import { runInTransaction, type Database, type QueryExecutor } from '../database/connection';
import { books, catalog, type BookRecord } from './catalogTables';

const MISSING_ROW_MESSAGE = 'Expected one row in table "catalog", found none';

export async function getCatalogVersion(database: Database): Promise<number> {
  const [row] = await database.select({ version: catalog.version }).from(catalog);
  if (!row) throw new Error(MISSING_ROW_MESSAGE);
  return row.version;
}

/** Reads the version and its books in one statement, so that both come from the same snapshot. */
export async function getPublishedCatalog(database: Database): Promise<{ version: number; books: BookRecord[] }> {
  const rows = await database.select().from(catalog).leftJoin(books, eq(books.isPublished, true)).orderBy(books.id);
  if (!rows[0]) throw new Error(MISSING_ROW_MESSAGE);
  return { version: rows[0].catalog.version, books: rows.flatMap((row) => row.books ?? []) };
}

/** Lists published and unpublished books. */
export async function listBooks(database: Database): Promise<BookRecord[]> {
  return database.select().from(books).orderBy(books.title, books.id);
}

export async function findBook(database: Database, bookId: string): Promise<BookRecord | undefined> {
  const [book] = await database.select().from(books).where(eq(books.id, bookId));
  return book;
}

export async function saveBook(database: Database, book: BookRecord): Promise<void> {
  await runInTransaction(database, async (transaction) => {
    await raiseCatalogVersion(transaction);
    await transaction.insert(books).values(book).onConflictDoUpdate({ target: books.id, set: book });
  });
}

export async function markBookUnpublished(database: Database, bookId: string): Promise<void> {
  await runInTransaction(database, async (transaction) => {
    await raiseCatalogVersion(transaction);
    await transaction.update(books).set({ isPublished: false }).where(eq(books.id, bookId));
  });
}

/** Follows the clock, so that a rebuilt or restored database overtakes the version that apps have cached. */
export async function raiseCatalogVersion(executor: QueryExecutor): Promise<void> {
  await executor
    .update(catalog)
    .set({ version: sql`greatest(${catalog.version} + 1, floor(extract(epoch from now())))` });
}
