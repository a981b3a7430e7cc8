import Download from 'lucide-react-native/icons/download';
import FileX from 'lucide-react-native/icons/file-x';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { useBook } from '@/hooks/catalog/useBooks';
import { useQueueCommand } from '@/hooks/downloads/useQueue';

import { GateError } from './GateError';

/** The file of an unpublished book cannot be fetched again, so it is left alone. */
export function UnreadableState({ bookId }: { bookId: string }) {
  const { t } = useTranslation('downloads');
  const { data: book } = useBook(bookId);
  const sendCommand = useQueueCommand();

  return (
    <GateError icon={FileX} title={t('gate.unreadableTitle')} message={t('gate.annotationsSafe')}>
      {book && (
        <Button
          label={t('actions.downloadAgain')}
          icon={Download}
          onPress={() => sendCommand({ type: 'replaceOpenFile', book })}
        />
      )}
    </GateError>
  );
}
