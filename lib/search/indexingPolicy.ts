import type { Book } from '@/lib/catalog/book';
import { STORAGE_MARGIN_BYTES } from '@/lib/downloads/storageRules';
import type { NetworkState } from '@/lib/platform/deviceState';
import type { Settings } from '@/lib/settings/settings';
import { sumBytes } from '@/lib/sumBytes';
import { BYTES_PER_MEGABYTE } from '@/lib/units';

import type { IndexTarget } from './indexTargets';

/** Above this size, the index grows only with the reader's consent. */
export const INDEX_SIZE_LIMIT_BYTES = 500 * BYTES_PER_MEGABYTE;

/** Below this free space, the index grows only with the reader's consent. */
const LOW_STORAGE_BYTES = 500 * BYTES_PER_MEGABYTE;

/** For a manifest without `textFileSize`: between a page of English and a page of Arabic. */
const ESTIMATED_PAGE_BYTES = 2500;
/** Size of a compressed text file, relative to the text. */
const DOWNLOAD_SIZE_RATIO = 0.3;
/** Size of the stored text with its trigram index, relative to the text. */
const INDEX_SIZE_RATIO = 2.7;

/** The limits that the reader can lift. */
export type IndexingLimit = 'cellular' | 'indexSize' | 'lowStorage';

export type StopReason = IndexingLimit | 'offline' | 'unreachable' | 'paused' | 'storageFull' | 'downloading';

export const INDEXING_SETTING_KEYS = ['wifiOnly', 'indexingPaused', 'largeIndexAllowed'] as const;

export interface IndexingConditions extends NetworkState, Pick<Settings, (typeof INDEXING_SETTING_KEYS)[number]> {
  /** True after a series of connection, server or write errors. */
  hasRepeatedErrors: boolean;
  /** True while a PDF is being downloaded. */
  isTransferring: boolean;
  indexByteCount: number;
  freeByteCount: number;
  liftedLimits: ReadonlySet<IndexingLimit>;
  /** The book that the reader is searching in, if any. */
  requestedBookId: string | null;
}

/** Returns why `target` may not be indexed now, or null if it may. The order of the checks is their precedence. */
export function getStopReason(target: IndexTarget, conditions: IndexingConditions): StopReason | null {
  const { indexByteCount, freeByteCount, liftedLimits } = conditions;
  const needsCellularConsent = conditions.isCellular && !liftedLimits.has('cellular');
  const isStorageFull = freeByteCount < STORAGE_MARGIN_BYTES;

  if (!conditions.isConnected) return 'offline';
  if (target.book.id === conditions.requestedBookId) return null;
  if (conditions.hasRepeatedErrors) return isStorageFull ? 'storageFull' : 'unreachable';
  if (target.isDownloaded) return conditions.wifiOnly && needsCellularConsent ? 'cellular' : null;

  if (conditions.indexingPaused) return 'paused';
  if (isStorageFull) return 'storageFull';
  if (needsCellularConsent) return 'cellular';
  if (indexByteCount > INDEX_SIZE_LIMIT_BYTES && !conditions.largeIndexAllowed) return 'indexSize';
  if (freeByteCount < LOW_STORAGE_BYTES && !liftedLimits.has('lowStorage')) return 'lowStorage';
  return conditions.isTransferring ? 'downloading' : null;
}

/** Returns the `pendingTargets` that may be indexed now, with the requested book first. */
export function selectQueue(pendingTargets: IndexTarget[], conditions: IndexingConditions): IndexTarget[] {
  const isRequested = ({ book }: IndexTarget) => book.id === conditions.requestedBookId;
  const allowedTargets = pendingTargets.filter((target) => getStopReason(target, conditions) === null);
  return [...allowedTargets.filter(isRequested), ...allowedTargets.filter((target) => !isRequested(target))];
}

export interface IndexingCost {
  downloadByteCount: number;
  storageByteCount: number;
}

export function estimateIndexingCost(books: Book[]): IndexingCost {
  const textByteCount = sumBytes(books, (book) => book.textFileSize ?? book.pageCount * ESTIMATED_PAGE_BYTES);
  return { downloadByteCount: textByteCount * DOWNLOAD_SIZE_RATIO, storageByteCount: textByteCount * INDEX_SIZE_RATIO };
}
