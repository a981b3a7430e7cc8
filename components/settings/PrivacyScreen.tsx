import Lock from 'lucide-react-native/icons/lock';
import Search from 'lucide-react-native/icons/search';
import Smartphone from 'lucide-react-native/icons/smartphone';
import UserX from 'lucide-react-native/icons/user-x';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/AppText';
import { CardList } from '@/components/ui/CardList';
import { ListRow } from '@/components/ui/ListRow';
import { LICENSES } from '@/constants/licenses';

import { SettingsPage, SettingsSection } from './SettingsPage';

const PRIVACY_TOPICS = [
  { name: 'account', icon: UserX },
  { name: 'storage', icon: Smartphone },
  { name: 'search', icon: Search },
  { name: 'sync', icon: Lock },
] as const;

export function PrivacyScreen() {
  const { t } = useTranslation('settings');

  return (
    <SettingsPage title={t('legal.privacy')}>
      <CardList>
        {PRIVACY_TOPICS.map(({ name, icon }) => (
          <ListRow key={name} icon={icon} title={t(`privacy.${name}.title`)} subtitle={t(`privacy.${name}.text`)} />
        ))}
      </CardList>
      <SettingsSection title={t('legal.licenses')}>
        <AppText variant="secondary" color="textSecondary">
          {t('legal.credit')}
        </AppText>
        <CardList>
          {LICENSES.map(({ name, works }) => (
            <ListRow key={name} title={name} subtitle={works} />
          ))}
        </CardList>
      </SettingsSection>
    </SettingsPage>
  );
}
