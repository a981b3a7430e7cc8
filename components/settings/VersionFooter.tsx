import Constants from 'expo-constants';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Mark } from '@/components/ui/Mark';
import { SPACING } from '@/constants/layout';
import { useCatalogInfo } from '@/hooks/catalog/useCatalogInfo';
import { useLocale } from '@/hooks/useLocale';
import { useTheme } from '@/hooks/useTheme';

export function VersionFooter() {
  const { t } = useTranslation(['settings', 'catalog']);
  const { formatter } = useLocale();
  const { colors } = useTheme();
  const { data: catalogInfo } = useCatalogInfo();

  return (
    <View style={styles.container}>
      <Mark size={28} color={colors.accent} />
      <AppText variant="secondary" color="textSecondary" align="center">
        {t('appVersion', { version: formatter.formatDigits(Constants.expoConfig?.version ?? '') })}
      </AppText>
      {catalogInfo && (
        <AppText variant="caption" color="textSecondary" align="center">
          {t('catalog:info.version', { version: formatter.formatDigits(String(catalogInfo.version)) })}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', gap: SPACING.xs, paddingTop: SPACING.sm },
});
