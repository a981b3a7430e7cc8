import type { ComponentProps, ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { useDownloadRequest } from '@/hooks/downloads/useDownloadRequest';
import type { Book } from '@/lib/catalog/book';

import { StorageShortageSheet } from './storage/StorageShortageSheet';

interface DownloadRequestProps {
  books: Book[];
  /** Renders the control that sends the request. */
  children: (sendRequest: () => void) => ReactNode;
}

/** Queues downloads or updates of `books`, or explains why they do not fit. */
export function DownloadRequest({ books, children }: DownloadRequestProps) {
  const { mutate, data: shortage, reset } = useDownloadRequest();

  return (
    <>
      {children(() => mutate(books))}
      {shortage && <StorageShortageSheet books={books} shortage={shortage} onClose={reset} />}
    </>
  );
}

export function DownloadButton({ books, ...buttonProps }: { books: Book[] } & ComponentProps<typeof Button>) {
  return (
    <DownloadRequest books={books}>
      {(sendRequest) => <Button {...buttonProps} onPress={sendRequest} />}
    </DownloadRequest>
  );
}
