import { router } from 'expo-router';
import Settings from 'lucide-react-native/icons/settings';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui/IconButton';

export function SettingsButton() {
  const { t } = useTranslation();

  return <IconButton icon={Settings} label={t('screens.settings')} onPress={() => router.navigate('/settings')} />;
}
