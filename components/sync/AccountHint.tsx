import Info from 'lucide-react-native/icons/info';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';

import { Notice } from '@/components/ui/Notice';
import { SPACING } from '@/constants/layout';

/** Explains why sync needs a cloud account. It is outside the switch, which is dimmed while disabled. */
export function AccountHint() {
  const { t } = useTranslation('sync');

  return (
    <View style={styles.hint}>
      <Notice
        icon={Info}
        title={Platform.OS === 'ios' ? t('accountHint.ios') : t('accountHint.android')}
        message={t('accountHint.reason')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  hint: { paddingHorizontal: SPACING.md, paddingTop: SPACING.xs, paddingBottom: SPACING.md },
});
