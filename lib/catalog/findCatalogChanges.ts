import { ValidationError } from 'yup';

import type { Logger } from '@/lib/platform/logger';

import type { Book } from './book';
import { bookSchema } from './bookSchema';
import type { CatalogChanges } from './catalogRepository';
import { forEachInBatches } from './forEachInBatches';

function getEntryId(entry: unknown): string | null {
  const id = typeof entry === 'object' && entry !== null && 'id' in entry ? entry.id : null;
  return typeof id === 'string' ? id : null;
}

/**
 * Validates the manifest entries that differ from the cached books. An invalid entry is logged and skipped, but its
 * id still counts as published, so its last valid record stays in the cache.
 */
export async function findCatalogChanges(
  entries: unknown[],
  serializedCachedBooks: string[],
  logger: Logger,
): Promise<CatalogChanges> {
  const cachedEntries = new Set(serializedCachedBooks);
  const publishedIds = new Set<string>();
  const changedBooks: Book[] = [];

  await forEachInBatches(entries, (entry, index) => {
    const id = getEntryId(entry);
    const logSkippedEntry = (reason: string) => logger.warn(`Skipped catalog entry ${index} with id ${id}: ${reason}`);

    if (id === null) return logSkippedEntry('id must be a string');
    if (publishedIds.has(id)) return logSkippedEntry('an earlier entry has the same id');
    publishedIds.add(id);
    if (cachedEntries.has(JSON.stringify(entry))) return;

    try {
      changedBooks.push(bookSchema.validateSync(entry));
    } catch (error) {
      if (!ValidationError.isError(error)) throw error;
      logSkippedEntry(error.message);
    }
  });

  return { changedBooks, publishedIds: [...publishedIds] };
}
