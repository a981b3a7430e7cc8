import Download from 'lucide-react-native/icons/download';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionList, StyleSheet } from 'react-native';

import { openTab } from '@/components/navigation/routes';
import { Button } from '@/components/ui/Button';
import { CardListItem } from '@/components/ui/CardList';
import { EmptyState } from '@/components/ui/EmptyState';
import { SPACING } from '@/constants/layout';
import { useBookUpdates } from '@/hooks/downloads/useBookUpdates';
import { useInstalledBooks } from '@/hooks/downloads/useInstalledBooks';
import { usePendingBookIds } from '@/hooks/downloads/useQueue';
import { useContentStyle } from '@/hooks/useContentStyle';

import { InstalledRow } from './list/InstalledRow';
import { PendingRow } from './list/PendingRow';
import { InstalledHeader, PendingHeader } from './list/SectionHeaders';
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
  const { t } = useTranslation(['downloads', 'common']);

  return (
    <EmptyState icon={Download} title={t('list.emptyTitle')} message={t('list.emptyMessage')}>
      <Button label={t('common:actions.browseLibrary')} onPress={() => openTab('/library')} />
    </EmptyState>
  );
}

/** The Downloaded segment of My Books. */
export function DownloadsList() {
  const sections = useSections();
  const contentStyle = useContentStyle();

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
      ListHeaderComponent={StorageSummary}
      ListEmptyComponent={NoDownloads}
      contentContainerStyle={[contentStyle, styles.content]}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingBottom: SPACING.xxl },
});
