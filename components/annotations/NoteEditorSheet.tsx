import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Sheet } from '@/components/ui/Sheet';
import { useSaveNote } from '@/hooks/annotations/useNotes';
import { MAX_NOTE_LENGTH, noteTextSchema, type Note } from '@/lib/annotations/annotation';
import type { BookSummary } from '@/lib/catalog/book';

import { AnnotationForm } from './AnnotationForm';

interface NoteEditorSheetProps {
  book: BookSummary;
  page: number;
  /** Without it, the sheet creates a note. */
  note?: Note;
  onClose: () => void;
}

export function NoteEditorSheet({ book, page: initialPage, note, onClose }: NoteEditorSheetProps) {
  const { t } = useTranslation('annotations');
  // A fling or a rotation can change the Reader's page while the user types.
  const [page] = useState(initialPage);
  const saveNote = useSaveNote(book, page, note);

  return (
    <Sheet title={t(note ? 'note.editTitle' : 'note.createTitle')} subtitle={book.title} onClose={onClose}>
      <AnnotationForm
        label={t('note.name', { page })}
        initialText={note?.text ?? ''}
        inputProps={{
          multiline: true,
          maxLength: MAX_NOTE_LENGTH,
          placeholder: t('note.placeholder'),
          style: styles.input,
        }}
        isValid={(text) => noteTextSchema.isValidSync(text)}
        invalidMessage={t('note.emptyError')}
        savedMessage={t('note.saved')}
        saveText={saveNote}
        onSaved={onClose}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  // A fixed height keeps Save above the keyboard on a small phone; longer text scrolls inside the field.
  input: { height: 132 },
});
