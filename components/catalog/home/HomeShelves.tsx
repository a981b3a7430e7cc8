import { useScrollToTop } from 'expo-router';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { OfflineNotice } from '@/components/downloads/OfflineNotice';
import { Button } from '@/components/ui/Button';
import { SPACING } from '@/constants/layout';
import { useHomeShelves } from '@/hooks/catalog/useHomeShelves';
import { useWindowLayout } from '@/hooks/useWindowLayout';

import { CatalogPlaceholder } from '../CatalogPlaceholder';
import { CatalogRefreshControl } from '../CatalogRefreshControl';
import { openLibrary } from '../openLibrary';
import { ContinueReadingCard } from './ContinueReadingCard';
import { FeaturedGrid } from './FeaturedGrid';
import { HomeSection } from './HomeSection';
import { BookShelf, Shelf } from './Shelf';

export function HomeShelves() {
  const { t } = useTranslation('catalog');
  const { gutter } = useWindowLayout();
  const shelves = useHomeShelves();
  const scrollViewRef = useRef<ScrollView>(null);
  useScrollToTop(scrollViewRef);

  if (!shelves) return <CatalogPlaceholder />;
  const { continueReading, newlyAdded, recentlyViewed } = shelves;
  const hasHistory = continueReading.length > 0 || recentlyViewed.length > 0;

  return (
    <ScrollView
      // Returns to the top when the first book is opened, since the shelves then replace a much taller grid.
      key={hasHistory ? 'shelves' : 'grid'}
      ref={scrollViewRef}
      refreshControl={<CatalogRefreshControl />}
      contentContainerStyle={[styles.content, { paddingHorizontal: gutter }]}
    >
      <OfflineNotice />
      {continueReading.length > 0 && (
        <HomeSection title={t('home.continueReading')}>
          <Shelf firstBookId={continueReading[0]?.book.id}>
            {continueReading.map(({ book, position }) => (
              <ContinueReadingCard
                key={book.id}
                book={book}
                position={position}
                isOnlyCard={continueReading.length === 1}
              />
            ))}
          </Shelf>
        </HomeSection>
      )}
      <HomeSection
        title={t('home.newlyAdded')}
        action={<Button variant="text" size="small" label={t('home.seeAll')} onPress={() => openLibrary()} />}
      >
        {hasHistory ? <BookShelf books={newlyAdded} /> : <FeaturedGrid books={newlyAdded} />}
      </HomeSection>
      {recentlyViewed.length > 0 && (
        <HomeSection title={t('home.recentlyViewed')}>
          <BookShelf books={recentlyViewed} />
        </HomeSection>
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.xs, paddingBottom: SPACING.lg },
});
