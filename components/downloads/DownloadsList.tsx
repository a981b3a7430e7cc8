import Download from 'lucide-react-native/icons/download';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionList, StyleSheet } from 'react-native';

import { BrowseLibraryButton } from '@/components/navigation/BrowseLibraryButton';
import { CardListItem } from '@/components/ui/CardList';
import { EmptyState } from '@/components/ui/EmptyState';
import { Touchable } from '@/components/ui/Touchable';
import { SPACING } from '@/constants/layout';
import { useBookUpdates } from '@/hooks/downloads/useBookUpdates';
import { useInstalledBooks } from '@/hooks/downloads/useInstalledBooks';
import { usePendingBookIds } from '@/hooks/downloads/useQueue';
import { useListContentStyle } from '@/hooks/useContentStyle';
import { useWindowLayout } from '@/hooks/useWindowLayout';

import { InstalledRow } from './list/InstalledRow';
import { PendingRow } from './list/PendingRow';
import { InstalledHeader, PendingHeader } from './list/SectionHeaders';
import { openStorage } from './routes';
import { StorageSummary } from './storage/StorageSummary';

interface Section {
  key: string;
  /** Book ids. */
  data: string[];
  header: ReactElement;
  renderRow: (bookId: string) => ReactElement;
}

function useSections(): Section[] {
  const pendingBookIds = usePendingBookIds();
  const installedBooks = useInstalledBooks();
  const updates = useBookUpdates(installedBooks);

  const sections: Section[] = [
    {
      key: 'pending',
      data: pendingBookIds,
      header: <PendingHeader />,
      renderRow: (bookId) => <PendingRow bookId={bookId} />,
    },
    {
      key: 'installed',
      data: installedBooks.map((book) => book.id),
      header: <InstalledHeader updates={updates} />,
      renderRow: (bookId) => <InstalledRow bookId={bookId} update={updates.find(({ id }) => id === bookId)} />,
    },
  ];
  return sections.filter((section) => section.data.length > 0);
}

function NoDownloads() {
  const { t } = useTranslation('downloads');

  return (
    <EmptyState icon={Download} title={t('list.emptyTitle')} message={t('list.emptyMessage')}>
      <BrowseLibraryButton />
    </EmptyState>
  );
}

function StorageLink() {
  return (
    <Touchable onPress={openStorage}>
      <StorageSummary hasChevron />
    </Touchable>
  );
}

/** The Downloaded segment of My Books. At large text the storage summary fills the screen, so it follows the books. */
export function DownloadsList() {
  const sections = useSections();
  const contentStyle = useListContentStyle();
  const { isStacked } = useWindowLayout();

  return (
    <SectionList<string, Section>
      sections={sections}
      keyExtractor={(bookId) => bookId}
      renderSectionHeader={({ section }) => section.header}
      renderItem={({ item: bookId, index, section }) => (
        <CardListItem index={index} itemCount={section.data.length}>
          {section.renderRow(bookId)}
        </CardListItem>
      )}
      stickySectionHeadersEnabled={false}
      ListHeaderComponent={isStacked ? null : StorageLink}
      ListFooterComponent={isStacked ? StorageLink : null}
      ListFooterComponentStyle={styles.footer}
      ListEmptyComponent={NoDownloads}
      contentContainerStyle={contentStyle}
    />
  );
}

const styles = StyleSheet.create({
  footer: { marginTop: SPACING.lg },
});
