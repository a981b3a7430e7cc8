import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { SPACING } from '@/constants/layout';
import type { SheetBaseProps } from '@/context/SheetContext';

import { AppText } from './AppText';
import { Button } from './Button';
import { Sheet } from './Sheet';

interface ConfirmSheetProps extends SheetBaseProps {
  message: string;
  confirmLabel: string;
  isDestructive?: boolean;
  /** Called after `onClose`. */
  onConfirm: () => void;
}

export function ConfirmSheet({ message, confirmLabel, isDestructive, onConfirm, ...sheetProps }: ConfirmSheetProps) {
  const { t } = useTranslation();

  function confirmAction() {
    sheetProps.onClose();
    onConfirm();
  }

  return (
    <Sheet {...sheetProps}>
      <AppText color="textSecondary" style={styles.message}>
        {message}
      </AppText>
      <Button label={confirmLabel} variant={isDestructive ? 'destructive' : 'primary'} onPress={confirmAction} />
      <Button label={t('actions.cancel')} variant="outline" onPress={sheetProps.onClose} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  message: { marginBottom: SPACING.sm },
});
