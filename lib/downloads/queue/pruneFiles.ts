import { getUsedBytes, isInstalled, isOpen, type BookFile } from '../bookFile';
import { getCacheBytes, MAX_CACHE_BYTES } from '../storageRules';
import { updateFiles } from './fileList';

function isEvictable(file: BookFile): boolean {
  return !file.isDownload && !isOpen(file);
}

/** When an update is done, the version that it replaces moves to the cache. */
function uninstallReplacedVersions(files: BookFile[]): BookFile[] {
  const latestByBookId = new Map(files.filter(isInstalled).map((file) => [file.book.id, file]));
  const isReplaced = (file: BookFile) => isInstalled(file) && latestByBookId.get(file.book.id) !== file;
  return updateFiles(files, isReplaced, { isDownload: false });
}

/** Drops a cached version of a book that has another version downloaded or open. */
function evictOutdatedVersions(files: BookFile[]): BookFile[] {
  const retainedBookIds = new Set(files.filter((file) => !isEvictable(file)).map((file) => file.book.id));
  return files.filter((file) => !(isEvictable(file) && retainedBookIds.has(file.book.id)));
}

/** A single book above the limit stays, or a Download after reading it would fetch it again. */
function evictLeastRecentlyUsed(files: BookFile[]): BookFile[] {
  const remainingFiles: BookFile[] = [];
  let cacheBytes = getCacheBytes(files);
  for (const file of files) {
    const isOnlyCachedFile = getUsedBytes(file) === cacheBytes;
    if (cacheBytes > MAX_CACHE_BYTES && isEvictable(file) && !isOnlyCachedFile) cacheBytes -= getUsedBytes(file);
    else remainingFiles.push(file);
  }
  return remainingFiles;
}

/** Drops the files that are no longer needed. An open file is never one of them. */
export function pruneFiles(files: BookFile[]): BookFile[] {
  return evictLeastRecentlyUsed(evictOutdatedVersions(uninstallReplacedVersions(files)));
}
