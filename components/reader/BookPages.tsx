import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, Linking, StyleSheet } from 'react-native';

import type { OpenBookFile } from '@/components/downloads/BookFileGate';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { Screen } from '@/components/ui/Screen';
import { VIEWER_BACKGROUND_COLOR } from '@/constants/reader';
import { useServices } from '@/hooks/useServices';
import { useSetting } from '@/hooks/useSettings';
import { useTheme } from '@/hooks/useTheme';
import { useWindowLayout } from '@/hooks/useWindowLayout';
import { getPageDirection } from '@/lib/catalog/book';
import type { PdfViewerProps } from '@/lib/reading/readerPlatform';
import { parseWebLink, type WebLink } from '@/lib/reading/webLink';

import { PageTint } from './PageTint';

interface BookPagesProps extends Pick<PdfViewerProps, 'onLoad' | 'onPageChange' | 'onTap'> {
  viewerRef: PdfViewerProps['ref'];
  file: OpenBookFile;
  page: number;
}

/** The tinted viewer. Its size depends only on the window, never on the toolbars. */
export function BookPages({ viewerRef, file, page, onLoad, onPageChange, onTap }: BookPagesProps) {
  const { t } = useTranslation(['reader', 'common']);
  const { DirectionView, PdfViewer, logger } = useServices();
  const { colors } = useTheme();
  const { insets } = useWindowLayout();
  const scrollMode = useSetting('scrollMode');
  const [isLoaded, setIsLoaded] = useState(false);
  const [webLink, setWebLink] = useState<WebLink | null>(null);
  const { mutate: openUrl } = useMutation({ mutationFn: (url: string) => Linking.openURL(url) });

  return (
    <>
      <PageTint>
        <Screen style={[styles.background, { paddingBottom: insets.bottom }]}>
          <DirectionView direction="ltr" style={styles.viewer}>
            <PdfViewer
              key={scrollMode}
              ref={viewerRef}
              uri={file.pdfUri}
              initialPage={page}
              scrollMode={scrollMode}
              pageDirection={getPageDirection(file.book)}
              onLoad={(outline) => {
                setIsLoaded(true);
                onLoad(outline);
              }}
              onPageChange={onPageChange}
              onTap={onTap}
              onLinkPress={(url) => setWebLink(parseWebLink(url))}
              onError={(error) => {
                logger.warn(`Opening the PDF of book ${file.book.id} failed`, error);
                file.reportUnreadable();
              }}
            />
          </DirectionView>
        </Screen>
      </PageTint>
      {!isLoaded && (
        <ActivityIndicator aria-label={t('common:loading')} color={colors.accent} style={StyleSheet.absoluteFill} />
      )}
      {webLink && (
        <ConfirmSheet
          title={t('link.title')}
          message={t('link.message', { host: webLink.host })}
          confirmLabel={t('link.open')}
          onConfirm={() => openUrl(webLink.url)}
          onClose={() => setWebLink(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  background: { backgroundColor: VIEWER_BACKGROUND_COLOR },
  viewer: { flex: 1 },
});
