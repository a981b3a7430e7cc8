import BookmarkIcon from 'lucide-react-native/icons/bookmark';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ListRow } from '@/components/ui/ListRow';
import { MenuButton } from '@/components/ui/MenuButton';
import { Touchable } from '@/components/ui/Touchable';
import { MIN_TOUCH_SIZE, SPACING } from '@/constants/layout';
import { useDeleteBookmark } from '@/hooks/annotations/useBookmarks';
import { useDeleteNote } from '@/hooks/annotations/useNotes';
import { useLocale } from '@/hooks/useLocale';
import type { Annotation } from '@/lib/annotations/annotation';
import type { BookSummary } from '@/lib/catalog/book';

import { BookmarkLabelSheet } from './BookmarkLabelSheet';
import { NoteEditorSheet } from './NoteEditorSheet';
import { NoteText } from './NoteText';

interface AnnotationRowProps {
  book: BookSummary;
  annotation: Annotation;
  onSelectPage: (page: number) => void;
}

/** A bookmark or note that jumps to its page, with a menu that edits or deletes it. */
export function AnnotationRow({ book, annotation, onSelectPage }: AnnotationRowProps) {
  const { t } = useTranslation(['annotations', 'common']);
  const { formatter } = useLocale();
  const deleteBookmark = useDeleteBookmark();
  const deleteNote = useDeleteNote();
  const [isEditing, setIsEditing] = useState(false);

  const isNote = annotation.kind === 'note';
  const label = isNote ? null : annotation.label;
  const pageLabel = t('common:page', { page: annotation.page });
  const closeEditor = () => setIsEditing(false);
  const actions = [
    { label: t(isNote ? 'note.edit' : 'bookmark.rename'), icon: Pencil, onPress: () => setIsEditing(true) },
    {
      label: t('common:actions.delete'),
      icon: Trash,
      isDestructive: true,
      onPress: () => (isNote ? deleteNote(annotation.id) : deleteBookmark(annotation)),
    },
  ];

  return (
    <View>
      <Touchable onPress={() => onSelectPage(annotation.page)}>
        <View style={styles.summary}>
          <ListRow
            icon={isNote ? NotebookPen : BookmarkIcon}
            title={label ?? pageLabel}
            subtitle={label === null ? formatter.formatRelativeTime(annotation.updatedAt) : pageLabel}
          />
        </View>
        {isNote && <NoteText text={annotation.text} />}
      </Touchable>
      <View style={styles.menu}>
        <MenuButton
          title={t(`${annotation.kind}.name`, { page: annotation.page })}
          subtitle={label ?? book.title}
          actions={actions}
        />
      </View>
      {isEditing && isNote && (
        <NoteEditorSheet book={book} page={annotation.page} note={annotation} onClose={closeEditor} />
      )}
      {isEditing && !isNote && <BookmarkLabelSheet bookmark={annotation} onClose={closeEditor} />}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { paddingEnd: MIN_TOUCH_SIZE },
  menu: { position: 'absolute', top: 6, end: SPACING.xs },
});
