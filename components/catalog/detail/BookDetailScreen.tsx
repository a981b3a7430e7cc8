import { useLocalSearchParams } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import { FavoriteButton } from '@/components/annotations/FavoriteButton';
import { ShareBookButton } from '@/components/downloads/ShareBookButton';
import { BackButton } from '@/components/navigation/BackButton';
import { Screen } from '@/components/ui/Screen';
import { SPACING } from '@/constants/layout';
import { useBook } from '@/hooks/catalog/useBooks';
import { useInstalledBook } from '@/hooks/downloads/useInstalledBooks';
import { useWindowLayout } from '@/hooks/useWindowLayout';

import { BookDetails } from './BookDetails';
import { MissingBook } from './MissingBook';
import { TintGradient } from './TintGradient';

export function BookDetailScreen() {
  const { bookId } = useLocalSearchParams<{ bookId: string }>();
  const { gutter } = useWindowLayout();
  const { data: publishedBook } = useBook(bookId);
  const installedBook = useInstalledBook(bookId);
  const isUnpublished = publishedBook === null;
  const book = isUnpublished ? installedBook?.book : publishedBook;

  return (
    <Screen>
      {book && <TintGradient book={book} />}
      <View style={[styles.topBar, { paddingHorizontal: gutter }]}>
        <BackButton />
        {book && (
          <View style={styles.actions}>
            <ShareBookButton book={book} />
            <FavoriteButton book={book} />
          </View>
        )}
      </View>
      {book ? <BookDetails book={book} isUnpublished={isUnpublished} /> : isUnpublished && <MissingBook />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  topBar: { flexDirection: 'row', justifyContent: 'space-between', paddingTop: SPACING.sm, paddingBottom: SPACING.xs },
  actions: { flexDirection: 'row', gap: SPACING.sm },
});
