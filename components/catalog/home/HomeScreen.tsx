import { useTranslation } from 'react-i18next';

import { ScreenHeader } from '@/components/navigation/ScreenHeader';
import { SettingsButton } from '@/components/navigation/SettingsButton';
import { Mark } from '@/components/ui/Mark';
import { Screen } from '@/components/ui/Screen';
import { useTheme } from '@/hooks/useTheme';

import { HomeShelves } from './HomeShelves';

export function HomeScreen() {
  const { t } = useTranslation();
  const { colors } = useTheme();

  return (
    <Screen>
      <ScreenHeader
        title={t('app.name')}
        subtitle={t('app.subtitle')}
        leading={<Mark size={36} color={colors.accent} />}
        trailing={<SettingsButton />}
        isFullWidth
      />
      <HomeShelves />
    </Screen>
  );
}
