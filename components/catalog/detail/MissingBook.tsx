import BookX from 'lucide-react-native/icons/book-x';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { ScreenScrollView } from '@/components/ui/Screen';
import { Skeleton, SkeletonBlock } from '@/components/ui/Skeleton';
import { SPACING } from '@/constants/layout';
import { useCatalogStatus } from '@/hooks/catalog/useCatalogInfo';
import { useCatalogRefresh } from '@/hooks/catalog/useCatalogRefresh';
import { getCoverHeight } from '@/lib/catalog/coverAppearance';

import { CatalogPlaceholder } from '../CatalogPlaceholder';
import { openLibrary } from '../openLibrary';
import { COVER_WIDTH } from './BookDetails';

/** For a book that is neither cached nor downloaded. A link can name one that a running refresh is about to add. */
export function MissingBook() {
  const { t } = useTranslation(['catalog', 'common']);
  const status = useCatalogStatus();
  const { isFetching } = useCatalogRefresh();

  if (status === 'offline' || status === 'failed') return <CatalogPlaceholder />;
  if (status === 'loading' || isFetching) {
    return (
      <Skeleton style={styles.skeleton}>
        <SkeletonBlock width={COVER_WIDTH} height={getCoverHeight(COVER_WIDTH)} />
        <SkeletonBlock width={240} height={24} />
        <SkeletonBlock width={140} height={14} />
      </Skeleton>
    );
  }
  return (
    <ScreenScrollView>
      <EmptyState icon={BookX} title={t('common:bookUnavailable')} message={t('detail.unpublishedMessage')}>
        <Button label={t('common:actions.browseLibrary')} onPress={() => openLibrary()} />
      </EmptyState>
    </ScreenScrollView>
  );
}

const styles = StyleSheet.create({
  skeleton: { alignItems: 'center', gap: SPACING.xl },
});
