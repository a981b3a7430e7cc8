import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ScreenHeader } from '@/components/navigation/ScreenHeader';
import { SettingsButton } from '@/components/navigation/SettingsButton';
import { Screen } from '@/components/ui/Screen';
import { SPACING } from '@/constants/layout';
import { useSaveRecentSearches } from '@/hooks/search/useRecentSearches';
import { useContentStyle } from '@/hooks/useContentStyle';
import { useDebouncedQuery } from '@/hooks/useDebouncedQuery';

import { QueryField } from './QueryField';
import { SearchContent } from './SearchContent';

export function SearchScreen() {
  const { t } = useTranslation(['search', 'common']);
  const contentStyle = useContentStyle();
  const saveRecentSearches = useSaveRecentSearches();
  const [typedText, setTypedText] = useState('');
  const query = useDebouncedQuery(typedText);

  return (
    <Screen>
      <ScreenHeader title={t('common:screens.search')} trailing={<SettingsButton />} />
      <View style={[contentStyle, styles.field]}>
        <QueryField
          label={t('fieldLabel')}
          value={typedText}
          onChangeText={setTypedText}
          onSubmit={() => saveRecentSearches([typedText])}
        />
      </View>
      <SearchContent query={query} onSelectQuery={setTypedText} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACING.sm, paddingBottom: SPACING.md },
});
