import { useMutation } from '@tanstack/react-query';
import { useSelector } from '@xstate/react';
import { shallow } from 'zustand/shallow';

import { useServices } from '@/hooks/useServices';
import { findPendingDownload, isPendingDownload, type BookFile } from '@/lib/downloads/bookFile';
import type { QueueCommand, QueueState } from '@/lib/downloads/queue/queueTypes';

/** Renders again only when the selected value, or one of its direct members, changes. */
export function useQueueSelector<Value>(selectValue: (state: QueueState) => Value): Value {
  return useSelector(useServices().downloads.queue, (snapshot) => selectValue(snapshot.context), shallow);
}

export function useQueueCommand(): (command: QueueCommand) => void {
  return useMutation({ mutationFn: useServices().downloads.sendCommand }).mutate;
}

/** Returns the book's unfinished download or update. The caller renders again with each progress report. */
export function usePendingDownload(bookId: string): BookFile | undefined {
  return useQueueSelector(({ files }) => findPendingDownload(files, bookId));
}

/** Returns the ids of the books with an unfinished download, in queue order. Progress does not change them. */
export function usePendingBookIds(): string[] {
  return useQueueSelector(({ files }) => files.filter(isPendingDownload).map((file) => file.book.id));
}
