import Share2 from 'lucide-react-native/icons/share-2';
import { useTranslation } from 'react-i18next';

import { BookRow } from '@/components/catalog/BookRow';
import { openBookDetail } from '@/components/navigation/routes';
import { AppText } from '@/components/ui/AppText';
import { IconButton } from '@/components/ui/IconButton';
import type { AnnotationGroup } from '@/lib/annotations/annotationGroups';

interface AnnotatedBookRowProps {
  group: AnnotationGroup;
  onShare: () => void;
}

export function AnnotatedBookRow({ group: { book, isPublished }, onShare }: AnnotatedBookRowProps) {
  const { t } = useTranslation(['annotations', 'common']);
  const shareLabel = t('export.shareBook', { title: book.title });

  return (
    <BookRow
      book={book}
      onPress={isPublished ? () => openBookDetail(book.id) : undefined}
      trailing={<IconButton icon={Share2} variant="plain" color="textSecondary" label={shareLabel} onPress={onShare} />}
    >
      <AppText variant="secondary" color={isPublished ? 'textSecondary' : 'error'}>
        {isPublished ? book.author : t('common:bookUnavailable')}
      </AppText>
    </BookRow>
  );
}
