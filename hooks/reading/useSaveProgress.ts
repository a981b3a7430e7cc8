import { useMutation } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';
import { useDebouncedCallback } from 'use-debounce';

import { useOnLeave } from '@/hooks/useOnLeave';
import { useServices } from '@/hooks/useServices';
import type { Book } from '@/lib/catalog/book';
import { recordBookOpened, saveLastPage } from '@/lib/reading/readingStateRepository';
import { MILLISECONDS_PER_SECOND } from '@/lib/units';

/** Pages that are only scrolled past are not written. */
const SAVE_DELAY_MS = MILLISECONDS_PER_SECOND;

/**
 * Records that `book` was opened, and saves `page` shortly after it changes, or at once on exit and in the background.
 * Nothing is saved while `page` stays at `resumePage`, so an idle Reader never overrides progress synced meanwhile.
 */
export function useSaveProgress(book: Book, page: number, resumePage: number): void {
  const { userDatabase } = useServices();
  const { mutate: recordOpened } = useMutation({ mutationFn: () => recordBookOpened(userDatabase, book) });
  const { mutate: savePage } = useMutation({
    mutationFn: (lastPage: number) => saveLastPage(userDatabase, book, lastPage),
  });
  const scheduleSave = useDebouncedCallback(savePage, SAVE_DELAY_MS);
  const previousPageRef = useRef(resumePage);

  useEffect(() => recordOpened(), [recordOpened]);

  useEffect(() => {
    if (page !== previousPageRef.current) scheduleSave(page);
    previousPageRef.current = page;
  }, [page, scheduleSave]);

  useOnLeave(scheduleSave.flush);
}
