import { useEffect, useEffectEvent } from 'react';

import { useServices } from '@/hooks/useServices';
import type { Book } from '@/lib/catalog/book';
import { findOpenFile, type BookFile } from '@/lib/downloads/bookFile';

import { useQueueSelector } from './useQueue';

/** Holds the book open while mounted. A later version of `book` does not replace a file that is being read. */
export function useOpenFile(book: Book): BookFile | undefined {
  const { downloads } = useServices();
  const openBook = useEffectEvent(() => downloads.openBook(book));

  useEffect(() => openBook(), [book.id]);
  return useQueueSelector(({ files }) => findOpenFile(files, book.id));
}
