import Download from 'lucide-react-native/icons/download';
import { useTranslation } from 'react-i18next';

import { ClearIndexRow } from '@/components/search/ClearIndexRow';
import { SettingsPage } from '@/components/settings/SettingsPage';
import { CardList } from '@/components/ui/CardList';
import { ListRow } from '@/components/ui/ListRow';
import { useInstalledBooks } from '@/hooks/downloads/useInstalledBooks';

import { openDownloads } from '../routes';
import { ClearCacheRow } from './ClearCacheRow';
import { RemoveAllRow } from './RemoveAllRow';
import { StorageSummary } from './StorageSummary';

export function StorageScreen() {
  const { t } = useTranslation(['downloads', 'common']);
  const installedCount = useInstalledBooks().length;

  return (
    <SettingsPage title={t('storage.title')}>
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
    </SettingsPage>
  );
}
