import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { useQueueCommand } from '@/hooks/downloads/useQueue';
import type { Book } from '@/lib/catalog/book';

/** Needs a line of its own: on a small phone, its label would leave no room for the reason for the failure. */
export function RetryDownloadButton({ book }: { book: Book }) {
  const { t } = useTranslation(['downloads', 'common']);
  const sendCommand = useQueueCommand();

  return (
    <Button
      label={t('common:actions.retry')}
      aria-label={t('actions.retryBook', { title: book.title })}
      icon={RotateCw}
      variant="outline"
      size="small"
      onPress={() => sendCommand({ type: 'resume', bookId: book.id })}
    />
  );
}
