import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import type { SheetBaseProps } from '@/context/SheetContext';
import { useQueueCommand } from '@/hooks/downloads/useQueue';
import { useLocale } from '@/hooks/useLocale';
import type { QueueCommand } from '@/lib/downloads/queue/queueTypes';

interface RemovalSheetProps extends SheetBaseProps {
  command: QueueCommand;
  /** The space that `command` frees. */
  byteCount: number;
  /** Replaces the default message. */
  warning?: string;
}

/** Asks before sending a command that deletes files. */
export function RemovalSheet({ command, byteCount, warning, ...sheetProps }: RemovalSheetProps) {
  const { t } = useTranslation(['downloads', 'common']);
  const { formatSize } = useLocale().formatter;
  const sendCommand = useQueueCommand();

  return (
    <ConfirmSheet
      {...sheetProps}
      message={warning ?? t('remove.message', { size: formatSize(byteCount) })}
      confirmLabel={t('common:actions.remove')}
      isDestructive
      onConfirm={() => sendCommand(command)}
    />
  );
}
