import BookBookmark from 'lucide-react-native/icons/book-bookmark';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import List from 'lucide-react-native/icons/list';
import SunMoon from 'lucide-react-native/icons/sun-moon';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { OpenBookFile } from '@/components/downloads/BookFileGate';
import { BarButton } from '@/components/ui/BarButton';
import { SPACING } from '@/constants/layout';
import type { PageNavigation } from '@/hooks/reading/usePageNavigation';
import { useWindowLayout } from '@/hooks/useWindowLayout';
import { findChapter, type Chapter } from '@/lib/reading/outline';

import { PageScrubber } from './PageScrubber';
import type { ReaderSheetName } from './ReaderSheet';
import { ScrubPreview } from './ScrubPreview';
import { SuggestionChip } from './SuggestionChip';
import { ThumbnailStrip } from './ThumbnailStrip';
import { Toolbar } from './Toolbar';

interface BottomToolbarProps {
  file: OpenBookFile;
  chapters: Chapter[];
  navigation: PageNavigation;
  onOpenSheet: (name: ReaderSheetName) => void;
}

export function BottomToolbar({ file, chapters, navigation, onOpenSheet }: BottomToolbarProps) {
  const { t } = useTranslation('reader');
  const { width, height, isWide } = useWindowLayout();
  const [isStripVisible, setIsStripVisible] = useState(false);
  const [previewPage, setPreviewPage] = useState<number | null>(null);
  const { page, suggestion, jumpToPage, acceptSuggestion } = navigation;
  const isSingleRow = isWide || width > height;

  return (
    <View style={styles.container}>
      {previewPage !== null && (
        <ScrubPreview file={file} page={previewPage} chapter={findChapter(chapters, previewPage)} />
      )}
      {previewPage === null && suggestion && <SuggestionChip suggestion={suggestion} onPress={acceptSuggestion} />}
      <Toolbar edge="bottom">
        {isStripVisible && <ThumbnailStrip file={file} currentPage={page} onSelectPage={jumpToPage} />}
        <View style={isSingleRow && styles.singleRow}>
          <View style={isSingleRow && styles.scrubber}>
            <PageScrubber
              book={file.book}
              page={page}
              previewPage={previewPage}
              onPreview={setPreviewPage}
              onSelectPage={jumpToPage}
              onIndicatorPress={() => onOpenSheet('goToPage')}
            />
          </View>
          <View style={styles.buttons}>
            {chapters.length > 0 && (
              <BarButton icon={List} isDirectional label={t('contents')} onPress={() => onOpenSheet('contents')} />
            )}
            <BarButton
              icon={LayoutGrid}
              label={t('pages')}
              isActive={isStripVisible}
              aria-expanded={isStripVisible}
              onPress={() => setIsStripVisible(!isStripVisible)}
            />
            <BarButton icon={BookBookmark} label={t('bookmarks')} onPress={() => onOpenSheet('annotations')} />
            <BarButton icon={SunMoon} label={t('display')} onPress={() => onOpenSheet('display')} />
          </View>
        </View>
      </Toolbar>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING.md, pointerEvents: 'box-none' },
  singleRow: { flexDirection: 'row', alignItems: 'center', paddingEnd: SPACING.lg },
  scrubber: { flex: 1 },
  buttons: { flexDirection: 'row', justifyContent: 'space-around', gap: SPACING.md },
});
