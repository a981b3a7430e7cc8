import BookOpen from 'lucide-react-native/icons/book-open';
import Download from 'lucide-react-native/icons/download';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { openReader } from '@/components/navigation/routes';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { SPACING } from '@/constants/layout';
import { useBookUpdates } from '@/hooks/downloads/useBookUpdates';
import { useInstalledBook } from '@/hooks/downloads/useInstalledBooks';
import { usePendingBookIds } from '@/hooks/downloads/useQueue';
import type { Book } from '@/lib/catalog/book';

import { DownloadButton } from './DownloadButton';
import { DownloadCard } from './DownloadCard';
import { RemoveDownloadSheet } from './RemoveDownloadSheet';

/** Book Detail's Read and Download buttons, with the progress of a download and the offer of an update. */
export function BookActions({ book }: { book: Book }) {
  const { t } = useTranslation('downloads');
  const installedBook = useInstalledBook(book.id)?.book;
  const isPending = usePendingBookIds().includes(book.id);
  const updates = useBookUpdates([book]);
  const [isConfirmingRemoval, setIsConfirmingRemoval] = useState(false);

  return (
    <View style={styles.container}>
      <View style={styles.buttons}>
        <Button
          label={t('actions.read')}
          icon={BookOpen}
          onPress={() => openReader(book.id)}
          style={styles.readButton}
        />
        {installedBook && (
          <Button
            label={t('actions.removeDownload')}
            variant="outline"
            onPress={() => setIsConfirmingRemoval(true)}
            style={styles.button}
          />
        )}
        {!installedBook && !isPending && (
          <DownloadButton
            books={[book]}
            label={t('actions.download')}
            icon={Download}
            variant="outline"
            style={styles.button}
          />
        )}
      </View>
      <DownloadCard bookId={book.id} />
      {updates.length > 0 && (
        <Notice
          icon={RefreshCw}
          title={t('update.available')}
          message={t('update.message')}
          action={<DownloadButton books={updates} label={t('actions.update')} size="small" />}
        />
      )}
      {installedBook && isConfirmingRemoval && (
        <RemoveDownloadSheet book={installedBook} onClose={() => setIsConfirmingRemoval(false)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING.md },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  readButton: { flexGrow: 4 },
  button: { flexGrow: 1 },
});
