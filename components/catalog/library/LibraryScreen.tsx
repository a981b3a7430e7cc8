import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { ScreenHeader } from '@/components/navigation/ScreenHeader';
import { SettingsButton } from '@/components/navigation/SettingsButton';
import { Screen } from '@/components/ui/Screen';
import { createSelection, type Facet } from '@/lib/catalog/facets';

import { LibraryGrid } from './LibraryGrid';

export function LibraryScreen() {
  const { t } = useTranslation();
  const parameters = useLocalSearchParams<Partial<Record<Facet, string>>>();

  return (
    <Screen>
      <ScreenHeader title={t('screens.library')} trailing={<SettingsButton />} isFullWidth />
      <LibraryGrid key={JSON.stringify(parameters)} initialSelection={createSelection(parameters)} />
    </Screen>
  );
}
