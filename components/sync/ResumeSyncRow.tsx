import KeyRound from 'lucide-react-native/icons/key-round';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { ListRow } from '@/components/ui/ListRow';
import { useSyncCommand } from '@/hooks/sync/useSync';
import type { KeyProblem } from '@/lib/sync/syncStatus';

/** Asks before this device's records are synced with a key other than the one that the reader agreed to. */
export function ResumeSyncRow({ problem }: { problem: KeyProblem }) {
  const { t } = useTranslation('sync');
  const [isConfirming, setIsConfirming] = useState(false);
  const acceptCommand = useSyncCommand('acceptAccountKey');

  return (
    <>
      <ListRow icon={KeyRound} title={t('resume.open')} hasChevron onPress={() => setIsConfirming(true)} />
      {isConfirming && (
        <ConfirmSheet
          title={t(`resume.title.${problem}`)}
          message={t(`resume.message.${problem}`)}
          confirmLabel={t(`resume.confirm.${problem}`)}
          onConfirm={() => acceptCommand.mutate()}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
