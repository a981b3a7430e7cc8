import { useState, type ReactNode } from 'react';

import { MissingBook } from '@/components/catalog/detail/MissingBook';
import { ScreenScrollView } from '@/components/ui/Screen';
import { useBook } from '@/hooks/catalog/useBooks';
import { useOpenFile } from '@/hooks/downloads/useOpenFile';
import { useQueueSelector } from '@/hooks/downloads/useQueue';
import { useNetworkState } from '@/hooks/useNetworkState';
import { useServices } from '@/hooks/useServices';
import type { Book } from '@/lib/catalog/book';
import type { BookFile } from '@/lib/downloads/bookFile';
import { getLocalBook, type LocalBook } from '@/lib/downloads/localBook';

import { FailedState } from './gate/FailedState';
import { FetchingState } from './gate/FetchingState';
import { GateScreen } from './gate/GateScreen';
import { NotDownloadedState } from './gate/NotDownloadedState';
import { UnreadableState } from './gate/UnreadableState';

export interface OpenBookFile extends LocalBook {
  /** Call it when the viewer rejects the PDF. */
  reportUnreadable: () => void;
}

type RenderFile = (file: OpenBookFile) => ReactNode;

function TransferState({ file }: { file: BookFile }) {
  const { isConnected } = useNetworkState();

  if (!isConnected) return <NotDownloadedState file={file} />;
  if (file.errorCode) return <FailedState bookId={file.book.id} errorCode={file.errorCode} />;
  return <FetchingState file={file} />;
}

function OpenFileGate({ book, children }: { book: Book; children: RenderFile }) {
  const { fileStore } = useServices();
  const file = useOpenFile(book);
  const [rejectedFileId, setRejectedFileId] = useState<string | null>(null);

  if (!file) return <GateScreen />;
  const isRejected = file.id === rejectedFileId;
  if (file.isReadable && !isRejected) {
    return children({ ...getLocalBook(fileStore, file), reportUnreadable: () => setRejectedFileId(file.id) });
  }
  return (
    <GateScreen>
      <ScreenScrollView>
        {isRejected ? <UnreadableState bookId={book.id} /> : <TransferState file={file} />}
      </ScreenScrollView>
    </GateScreen>
  );
}

/** Holds a book's file open, fetching it first if necessary, and renders `children` once it can be read. */
export function BookFileGate({ bookId, children }: { bookId: string; children: RenderFile }) {
  const { data: publishedBook, isPending } = useBook(bookId);
  const storedBook = useQueueSelector(
    ({ files }) => files.find((file) => file.book.id === bookId && file.isReadable)?.book,
  );
  const book = publishedBook ?? storedBook;

  if (isPending) return <GateScreen />;
  if (book) return <OpenFileGate book={book}>{children}</OpenFileGate>;
  return (
    <GateScreen>
      <MissingBook />
    </GateScreen>
  );
}
