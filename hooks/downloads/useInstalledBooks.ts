import { useMemo } from 'react';

import { useServices } from '@/hooks/useServices';
import type { Book } from '@/lib/catalog/book';
import { findInstalledFile, isInstalled } from '@/lib/downloads/bookFile';
import { getLocalBook, type LocalBook } from '@/lib/downloads/localBook';

import { useQueueSelector } from './useQueue';

export function useInstalledBook(bookId: string): LocalBook | undefined {
  const { fileStore } = useServices();
  const installedFile = useQueueSelector(({ files }) => findInstalledFile(files, bookId));
  return useMemo(() => installedFile && getLocalBook(fileStore, installedFile), [fileStore, installedFile]);
}

/** Returns the manifest entries as installed, the most recent download first. */
export function useInstalledBooks(): Book[] {
  return useQueueSelector(({ files }) =>
    files
      .filter(isInstalled)
      .map((file) => file.book)
      .reverse(),
  );
}
