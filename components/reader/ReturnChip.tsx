import RotateCcwClock from 'lucide-react-native/icons/rotate-ccw-clock';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { SHADOW } from '@/constants/layout';

/** Floats above the toolbar after a jump, and returns to `page`. */
export function ReturnChip({ page, onPress }: { page: number; onPress: () => void }) {
  const { t } = useTranslation('reader');

  return (
    <Button
      variant="outline"
      size="small"
      icon={RotateCcwClock}
      label={t('returnToPage', { page })}
      onPress={onPress}
      style={styles.chip}
    />
  );
}

const styles = StyleSheet.create({
  chip: { alignSelf: 'center', boxShadow: SHADOW.raised },
});
