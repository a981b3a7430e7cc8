import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { openReader } from '@/components/navigation/routes';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { CardList } from '@/components/ui/CardList';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { useAnnotations } from '@/hooks/annotations/useAnnotations';
import type { BookSummary } from '@/lib/catalog/book';

import { AnnotationRow } from './AnnotationRow';
import { AnnotationsSheet } from './AnnotationsSheet';

/** Book Detail is not virtualized, so the rest are shown in a sheet. */
const MAX_INLINE_COUNT = 10;

/** The "Bookmarks and notes" section of Book Detail. */
export function BookAnnotations({ book }: { book: BookSummary }) {
  const { t } = useTranslation('annotations');
  const annotations = useAnnotations(book.id);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  if (!annotations) return null;

  const openPage = (page: number) => openReader(book.id, page);
  const showAllButton = annotations.length > MAX_INLINE_COUNT && (
    <Button
      variant="text"
      size="small"
      label={t('showAll', { total: annotations.length })}
      onPress={() => setIsSheetOpen(true)}
    />
  );

  return (
    <View>
      <SectionHeader title={t('title')} action={showAllButton} />
      {annotations.length === 0 && <AppText color="textSecondary">{t('emptyHint')}</AppText>}
      <CardList>
        {annotations.slice(0, MAX_INLINE_COUNT).map((annotation) => (
          <AnnotationRow key={annotation.id} book={book} annotation={annotation} onSelectPage={openPage} />
        ))}
      </CardList>
      {isSheetOpen && <AnnotationsSheet book={book} onSelectPage={openPage} onClose={() => setIsSheetOpen(false)} />}
    </View>
  );
}
