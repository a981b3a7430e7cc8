import BookBookmark from 'lucide-react-native/icons/book-bookmark';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Sheet } from '@/components/ui/Sheet';
import { SheetList } from '@/components/ui/SheetList';
import { useAnnotations } from '@/hooks/annotations/useAnnotations';
import { useWindowLayout } from '@/hooks/useWindowLayout';
import type { BookSummary } from '@/lib/catalog/book';

import { AnnotationRow } from './AnnotationRow';
import { NoteEditorSheet } from './NoteEditorSheet';

const KIND_FILTERS = ['all', 'bookmark', 'note'] as const;

interface AnnotationsSheetProps {
  book: BookSummary;
  /** The Reader's page. With it, the sheet offers to add a note there. */
  currentPage?: number;
  onSelectPage: (page: number) => void;
  onClose: () => void;
}

export function AnnotationsSheet({ book, currentPage, onSelectPage, onClose }: AnnotationsSheetProps) {
  const { t } = useTranslation('annotations');
  const { isShort } = useWindowLayout();
  const [kindFilter, setKindFilter] = useState<(typeof KIND_FILTERS)[number]>('all');
  const [isAddingNote, setIsAddingNote] = useState(false);
  const annotations = useAnnotations(book.id)?.filter(({ kind }) => kindFilter === 'all' || kind === kindFilter);
  const filterOptions = KIND_FILTERS.map((value) => ({ value, label: t(`filters.${value}`) }));

  function selectPage(page: number) {
    onClose();
    onSelectPage(page);
  }

  return (
    <Sheet isTall title={t('title')} subtitle={book.title} onClose={onClose}>
      <SheetList
        header={<SegmentedControl options={filterOptions} value={kindFilter} onChange={setKindFilter} />}
        items={annotations ?? []}
        getItemKey={(annotation) => annotation.id}
        renderItem={(annotation) => <AnnotationRow book={book} annotation={annotation} onSelectPage={selectPage} />}
        emptyState={
          annotations && <EmptyState icon={BookBookmark} title={t(`empty.${kindFilter}`)} message={t('emptyHint')} />
        }
      />
      {currentPage !== undefined && (
        <>
          {/* In a short window the list needs the room, and the top toolbar has the same action. */}
          {!isShort && (
            <Button
              icon={Plus}
              label={t('note.addToPage', { page: currentPage })}
              onPress={() => setIsAddingNote(true)}
            />
          )}
          {isAddingNote && <NoteEditorSheet book={book} page={currentPage} onClose={() => setIsAddingNote(false)} />}
        </>
      )}
    </Sheet>
  );
}
