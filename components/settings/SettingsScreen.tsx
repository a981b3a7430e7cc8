import { router } from 'expo-router';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useTranslation } from 'react-i18next';

import { CatalogInfoRow } from '@/components/catalog/CatalogInfoRow';
import { StorageSettings } from '@/components/downloads/StorageSettings';
import { SyncSettings } from '@/components/sync/SyncSettings';
import { CardList } from '@/components/ui/CardList';
import { ListRow } from '@/components/ui/ListRow';

import { AppVersion } from './AppVersion';
import { ReadingSettings } from './ReadingSettings';
import { SettingsPage, SettingsSection } from './SettingsPage';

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
          <CatalogInfoRow />
          <ListRow
            icon={ShieldCheck}
            title={t('legal.title')}
            hasChevron
            onPress={() => router.navigate('/settings/privacy')}
          />
        </CardList>
      </SettingsSection>
      <AppVersion />
    </SettingsPage>
  );
}
