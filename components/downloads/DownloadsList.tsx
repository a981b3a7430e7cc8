import Download from 'lucide-react-native/icons/download';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionList } from 'react-native';

import { BrowseLibraryButton } from '@/components/navigation/BrowseLibraryButton';
import { CardListItem } from '@/components/ui/CardList';
import { EmptyState } from '@/components/ui/EmptyState';
import { Touchable } from '@/components/ui/Touchable';
import { useBookUpdates } from '@/hooks/downloads/useBookUpdates';
import { useInstalledBooks } from '@/hooks/downloads/useInstalledBooks';
import { usePendingBookIds } from '@/hooks/downloads/useQueue';
import { useListContentStyle } from '@/hooks/useContentStyle';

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

/** The Downloaded segment of My Books. */
export function DownloadsList() {
  const sections = useSections();
  const contentStyle = useListContentStyle();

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
      ListHeaderComponent={
        <Touchable onPress={openStorage}>
          <StorageSummary hasChevron />
        </Touchable>
      }
      ListEmptyComponent={NoDownloads}
      contentContainerStyle={contentStyle}
    />
  );
}
