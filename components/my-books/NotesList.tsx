import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Share2 from 'lucide-react-native/icons/share-2';
import { useTranslation } from 'react-i18next';
import { SectionList, StyleSheet, View } from 'react-native';

import { AnnotationRow } from '@/components/annotations/AnnotationRow';
import { BrowseLibraryButton } from '@/components/navigation/BrowseLibraryButton';
import { openReader } from '@/components/navigation/routes';
import { Button } from '@/components/ui/Button';
import { CardListItem } from '@/components/ui/CardList';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListSkeleton } from '@/components/ui/Skeleton';
import { SPACING } from '@/constants/layout';
import { useAnnotationGroups, useShareAnnotations } from '@/hooks/annotations/useAnnotationGroups';
import { useListContentStyle } from '@/hooks/useContentStyle';

import { AnnotatedBookRow } from './AnnotatedBookRow';

/** One card for each book: its row, then its bookmarks and notes. */
export function NotesList() {
  const { t } = useTranslation('annotations');
  const contentStyle = useListContentStyle();
  const groups = useAnnotationGroups();
  const shareAnnotations = useShareAnnotations();
  if (!groups) return <ListSkeleton />;

  const shareAllButton = (
    <Button variant="outline" icon={Share2} label={t('export.shareAll')} onPress={() => shareAnnotations(groups)} />
  );

  return (
    <SectionList
      sections={groups.map((group) => ({ key: group.book.id, data: group.annotations, group }))}
      keyExtractor={(annotation) => annotation.id}
      stickySectionHeadersEnabled={false}
      contentContainerStyle={contentStyle}
      renderSectionHeader={({ section }) => (
        <CardListItem index={0} itemCount={section.data.length + 1}>
          <AnnotatedBookRow group={section.group} onShare={() => shareAnnotations([section.group])} />
        </CardListItem>
      )}
      renderItem={({ item, index, section }) => (
        <CardListItem index={index + 1} itemCount={section.data.length + 1}>
          <AnnotationRow
            book={section.group.book}
            annotation={item}
            onSelectPage={(page) => openReader(item.bookId, page)}
          />
        </CardListItem>
      )}
      renderSectionFooter={() => <View style={styles.separator} />}
      ListFooterComponent={groups.length > 1 ? shareAllButton : null}
      ListEmptyComponent={
        <EmptyState icon={NotebookPen} title={t('empty.all')} message={t('emptyHint')}>
          <BrowseLibraryButton />
        </EmptyState>
      }
    />
  );
}

const styles = StyleSheet.create({
  separator: { height: SPACING.md },
});
