import { useState } from 'react';

import { AnnotationsSheet } from '@/components/annotations/AnnotationsSheet';
import { NoteEditorSheet } from '@/components/annotations/NoteEditorSheet';
import { BookSearchSheet } from '@/components/search/BookSearchSheet';
import type { Book } from '@/lib/catalog/book';
import type { Chapter } from '@/lib/reading/outline';

import { ContentsSheet } from './ContentsSheet';
import { DisplaySheet } from './DisplaySheet';
import { GoToPageSheet } from './GoToPageSheet';

export type ReaderSheetName = 'annotations' | 'contents' | 'display' | 'goToPage' | 'note' | 'search';

interface ReaderSheetProps {
  name: ReaderSheetName | null;
  book: Book;
  page: number;
  chapters: Chapter[];
  onSelectPage: (page: number) => void;
  onClose: () => void;
}

/** The sheet that a toolbar button opened. Selecting a page in any of them closes it. */
export function ReaderSheet({ name, book, page, chapters, onSelectPage, onClose }: ReaderSheetProps) {
  // The search sheet reopens on its hits, so that the user can visit one after another.
  const [searchQuery, setSearchQuery] = useState('');

  function selectPage(selectedPage: number) {
    onClose();
    onSelectPage(selectedPage);
  }

  function selectSearchHit(selectedPage: number, query: string) {
    setSearchQuery(query);
    selectPage(selectedPage);
  }

  const sheetProps = { book, onSelectPage: selectPage, onClose };

  switch (name) {
    case null:
      return null;
    case 'annotations':
      return <AnnotationsSheet {...sheetProps} currentPage={page} />;
    case 'contents':
      return <ContentsSheet {...sheetProps} currentPage={page} chapters={chapters} />;
    case 'display':
      return <DisplaySheet onClose={onClose} />;
    case 'goToPage':
      return <GoToPageSheet {...sheetProps} currentPage={page} />;
    case 'note':
      return <NoteEditorSheet book={book} page={page} onClose={onClose} />;
    case 'search':
      return <BookSearchSheet {...sheetProps} initialQuery={searchQuery} onSelectPage={selectSearchHit} />;
  }
}
