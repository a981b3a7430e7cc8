import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import { Screen } from '@/components/ui/Screen';
import { useBook } from '@/hooks/catalog/useBooks';
import { useInstalledBook } from '@/hooks/downloads/useInstalledBooks';

import { BookDetails } from './BookDetails';
import { DetailTopBar } from './DetailTopBar';
import { MissingBook } from './MissingBook';
import { TintGradient } from './TintGradient';

export function BookDetailScreen() {
  const { bookId } = useLocalSearchParams<{ bookId: string }>();
  const [isScrolled, setIsScrolled] = useState(false);
  const { data: publishedBook } = useBook(bookId);
  const installedBook = useInstalledBook(bookId);
  const isUnpublished = publishedBook === null;
  const book = isUnpublished ? installedBook?.book : publishedBook;

  return (
    <Screen>
      {book && <TintGradient book={book} />}
      <DetailTopBar book={book} isScrolled={isScrolled} />
      {book && (
        <BookDetails
          book={book}
          isUnpublished={isUnpublished}
          onScroll={({ nativeEvent }) => setIsScrolled(nativeEvent.contentOffset.y > 0)}
        />
      )}
      {!book && isUnpublished && <MissingBook />}
    </Screen>
  );
}
