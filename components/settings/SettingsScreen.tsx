import { router } from 'expo-router';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useTranslation } from 'react-i18next';

import { CatalogRefreshRow } from '@/components/catalog/CatalogRefreshRow';
import { StorageSettings } from '@/components/downloads/StorageSettings';
import { SyncSettings } from '@/components/sync/SyncSettings';
import { CardList } from '@/components/ui/CardList';
import { ListRow } from '@/components/ui/ListRow';

import { ReadingSettings } from './ReadingSettings';
import { SettingsPage, SettingsSection } from './SettingsPage';
import { VersionFooter } from './VersionFooter';

export function SettingsScreen() {
  const { t } = useTranslation(['settings', 'common']);

  return (
    <SettingsPage title={t('common:screens.settings')}>
      <SettingsSection title={t('sections.reading')}>
        <ReadingSettings />
      </SettingsSection>
      <SettingsSection title={t('sections.storage')}>
        <StorageSettings />
      </SettingsSection>
      <SettingsSection title={t('sections.sync')}>
        <SyncSettings />
      </SettingsSection>
      <SettingsSection title={t('sections.about')}>
        <CardList>
          <CatalogRefreshRow />
          <ListRow
            icon={ShieldCheck}
            title={t('legal.title')}
            hasChevron
            onPress={() => router.navigate('/settings/privacy')}
          />
        </CardList>
      </SettingsSection>
      <VersionFooter />
    </SettingsPage>
  );
}
