import { router, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { DownloadsList } from '@/components/downloads/DownloadsList';
import { ScreenHeader } from '@/components/navigation/ScreenHeader';
import { SettingsButton } from '@/components/navigation/SettingsButton';
import { Screen } from '@/components/ui/Screen';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { SPACING } from '@/constants/layout';
import { useContentStyle } from '@/hooks/useContentStyle';

import { FavoritesList } from './FavoritesList';
import { NotesList } from './NotesList';

const SEGMENTS = [
  { name: 'favorites', List: FavoritesList },
  { name: 'downloaded', List: DownloadsList },
  { name: 'notes', List: NotesList },
] as const;

export function MyBooksScreen() {
  const { t } = useTranslation(['annotations', 'common']);
  const contentStyle = useContentStyle();
  const parameters = useLocalSearchParams<{ segment?: string }>();
  const segment = SEGMENTS.find(({ name }) => name === parameters.segment) ?? SEGMENTS[0];

  return (
    <Screen>
      <ScreenHeader title={t('common:screens.myBooks')} trailing={<SettingsButton />} />
      <View style={[contentStyle, styles.segments]}>
        <SegmentedControl
          options={SEGMENTS.map(({ name }) => ({ value: name, label: t(`segments.${name}`) }))}
          value={segment.name}
          onChange={(name) => router.setParams({ segment: name })}
        />
      </View>
      <segment.List />
    </Screen>
  );
}

const styles = StyleSheet.create({
  segments: { paddingBottom: SPACING.md },
});
