import BookX from 'lucide-react-native/icons/book-x';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { BrowseLibraryButton } from '@/components/navigation/BrowseLibraryButton';
import { EmptyState } from '@/components/ui/EmptyState';
import { ScreenScrollView } from '@/components/ui/Screen';
import { Skeleton, SkeletonBlock } from '@/components/ui/Skeleton';
import { SPACING } from '@/constants/layout';
import { useCatalogStatus } from '@/hooks/catalog/useCatalogInfo';
import { useCatalogRefresh } from '@/hooks/catalog/useCatalogRefresh';

import { CatalogPlaceholder } from '../CatalogPlaceholder';

/** For a book that is neither cached nor downloaded. A link can name one that a running refresh is about to add. */
export function MissingBook() {
  const { t } = useTranslation(['catalog', 'common']);
  const status = useCatalogStatus();
  const { isFetching } = useCatalogRefresh();

  if (status === 'offline' || status === 'failed') return <CatalogPlaceholder />;
  if (status === 'loading' || isFetching) {
    return (
      <Skeleton style={styles.skeleton}>
        <SkeletonBlock width={160} height={240} />
        <SkeletonBlock width={240} height={24} />
        <SkeletonBlock width={140} height={14} />
      </Skeleton>
    );
  }
  return (
    <ScreenScrollView>
      <EmptyState icon={BookX} title={t('common:bookUnavailable')} message={t('detail.unpublishedMessage')}>
        <BrowseLibraryButton />
      </EmptyState>
    </ScreenScrollView>
  );
}

const styles = StyleSheet.create({
  skeleton: { alignItems: 'center', gap: SPACING.xl },
});
