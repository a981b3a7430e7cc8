import { useMutation, useQuery } from '@tanstack/react-query';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '@/hooks/useServices';
import { useUndoToast } from '@/hooks/useToast';
import { listNotes, saveNote, setNoteDeleted, type NoteRevision } from '@/lib/annotations/noteRepository';
import type { BookSummary } from '@/lib/catalog/book';

/** Without `bookId`, reads the notes of every book. */
export function useNotes(bookId?: string) {
  const { userDatabase } = useServices();
  return useQuery({ queryKey: ['notes', bookId], queryFn: () => listNotes(userDatabase, bookId) });
}

/** Returns the save function of one editor. Each call replaces what the previous one saved. */
export function useSaveNote(book: BookSummary, page: number, note?: NoteRevision): (text: string) => Promise<void> {
  const services = useServices();
  const revisionRef = useRef(note);

  return async (text) => {
    revisionRef.current = await saveNote(services, { book, page, text, baseRevision: revisionRef.current });
  };
}

export function useDeleteNote(): (noteId: string) => void {
  const { t } = useTranslation('annotations');
  const { userDatabase } = useServices();
  const showUndoToast = useUndoToast();

  return useMutation({
    mutationFn: (noteId: string) => setNoteDeleted(userDatabase, noteId, true),
    onSuccess: (_result, noteId) => showUndoToast(t('note.deleted'), () => setNoteDeleted(userDatabase, noteId, false)),
  }).mutate;
}
