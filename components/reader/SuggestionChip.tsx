import RotateCcwClock from 'lucide-react-native/icons/rotate-ccw-clock';
import TabletSmartphone from 'lucide-react-native/icons/tablet-smartphone';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { SHADOW } from '@/constants/layout';
import type { PageSuggestion } from '@/lib/reading/pagePosition';

interface SuggestionChipProps {
  suggestion: PageSuggestion;
  onPress: () => void;
}

/** Floats above the toolbar, and opens the suggested page. */
export function SuggestionChip({ suggestion: { source, page }, onPress }: SuggestionChipProps) {
  const { t } = useTranslation('reader');

  return (
    <Button
      variant="outline"
      size="small"
      icon={source === 'sync' ? TabletSmartphone : RotateCcwClock}
      label={t(source === 'sync' ? 'continueAtPage' : 'returnToPage', { page })}
      onPress={onPress}
      style={styles.chip}
    />
  );
}

const styles = StyleSheet.create({
  chip: { alignSelf: 'center', boxShadow: SHADOW.raised },
});
