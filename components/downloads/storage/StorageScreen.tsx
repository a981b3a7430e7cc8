import Download from 'lucide-react-native/icons/download';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { BackButton } from '@/components/navigation/BackButton';
import { ScreenHeader } from '@/components/navigation/ScreenHeader';
import { ClearIndexRow } from '@/components/search/ClearIndexRow';
import { CardList } from '@/components/ui/CardList';
import { ListRow } from '@/components/ui/ListRow';
import { Screen, ScreenScrollView } from '@/components/ui/Screen';
import { SPACING } from '@/constants/layout';
import { useInstalledBooks } from '@/hooks/downloads/useInstalledBooks';

import { openDownloads } from '../openDownloads';
import { ClearCacheRow } from './ClearCacheRow';
import { RemoveAllRow } from './RemoveAllRow';
import { StorageSummary } from './StorageSummary';

export function StorageScreen() {
  const { t } = useTranslation(['downloads', 'common']);
  const installedCount = useInstalledBooks().length;

  return (
    <Screen>
      <ScreenHeader title={t('storage.title')} leading={<BackButton />} />
      <ScreenScrollView contentContainerStyle={styles.content}>
        <StorageSummary />
        <CardList>
          <ListRow
            icon={Download}
            title={t('shortage.manage')}
            value={t('common:bookCount', { count: installedCount })}
            hasChevron
            onPress={openDownloads}
          />
        </CardList>
        <CardList>
          <ClearCacheRow />
          <ClearIndexRow />
          <RemoveAllRow />
        </CardList>
      </ScreenScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.lg },
});
