import { useMutation } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useRef } from 'react';
import { useDebouncedCallback } from 'use-debounce';

import { useOnLeave } from '@/hooks/useOnLeave';
import { useServices } from '@/hooks/useServices';
import type { Book } from '@/lib/catalog/book';
import { readResumePage, recordBookOpened, saveLastPage } from '@/lib/reading/readingStateRepository';
import { MILLISECONDS_PER_SECOND } from '@/lib/units';

/** Pages that are only scrolled past are not written. */
const SAVE_DELAY_MS = MILLISECONDS_PER_SECOND;

interface SaveProgressOptions {
  book: Book;
  page: number;
  /** The stored page at mount. */
  resumePage: number;
  /** Called when sync replaces the stored page. */
  onPageSynced: (page: number) => void;
}

/**
 * Records that `book` was opened, and saves `page` shortly after it changes, or at once on exit and in the background.
 * The first `page` is saved only for an unread book, so neither an idle Reader nor a search hit overwrites progress.
 */
export function useSaveProgress({ book, page, resumePage, onPageSynced }: SaveProgressOptions): void {
  const { userDatabase, lifecycle, logger } = useServices();
  const previousPageRef = useRef(resumePage === 1 ? resumePage : page);
  const storedPageRef = useRef(resumePage);

  const { mutate: recordOpened } = useMutation({ mutationFn: () => recordBookOpened(userDatabase, book) });
  const { mutate: savePage } = useMutation({
    async mutationFn(lastPage: number) {
      await saveLastPage(userDatabase, book, lastPage);
      storedPageRef.current = lastPage;
    },
  });
  const scheduleSave = useDebouncedCallback(savePage, SAVE_DELAY_MS);

  const detectSyncedPage = useEffectEvent(async () => {
    const storedPage = await readResumePage(userDatabase, book);
    if (storedPage !== storedPageRef.current) onPageSynced(storedPage);
    storedPageRef.current = storedPage;
  });

  useEffect(() => recordOpened(), [recordOpened]);

  useEffect(() => {
    if (page === previousPageRef.current) return;
    previousPageRef.current = page;
    scheduleSave(page);
    // A swipe can end after the app has left the foreground, where timers do not run.
    if (!lifecycle.getState().isForeground) scheduleSave.flush();
  }, [page, scheduleSave, lifecycle]);

  useOnLeave(scheduleSave.flush);

  useEffect(() => {
    return userDatabase.subscribe((resource) => {
      if (resource !== 'readingStates') return;
      detectSyncedPage().catch((error) => logger.warn('detectSyncedPage() failed', error));
    });
  }, [userDatabase, logger]);
}
