import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/AppText';
import { CardList } from '@/components/ui/CardList';
import { ListRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';
import type { ColorName } from '@/constants/colors';
import { useLocale } from '@/hooks/useLocale';
import { useWindowLayout } from '@/hooks/useWindowLayout';
import type { Book } from '@/lib/catalog/book';
import { STORAGE_MARGIN_BYTES, type StorageShortage } from '@/lib/downloads/storageRules';

import { ManageDownloadsButton } from './ManageDownloadsButton';

interface SizeRowProps {
  title: string;
  subtitle?: string;
  byteCount: number;
  color?: ColorName;
}

function SizeRow({ byteCount, color, ...rowProps }: SizeRowProps) {
  const size = useLocale().formatter.formatSize(byteCount);
  const { isStacked } = useWindowLayout();

  if (isStacked) return <ListRow {...rowProps} value={size} />;
  return (
    <ListRow
      {...rowProps}
      trailing={
        <AppText variant="bodyStrong" color={color}>
          {size}
        </AppText>
      }
    />
  );
}

interface StorageShortageSheetProps {
  books: Book[];
  shortage: StorageShortage;
  onClose: () => void;
}

export function StorageShortageSheet({ books, shortage, onClose }: StorageShortageSheetProps) {
  const { t } = useTranslation(['downloads', 'common']);
  const { formatSize } = useLocale().formatter;
  const { requiredBytes, freeBytes } = shortage;
  const subtitle = books.length === 1 ? books[0]?.title : t('common:bookCount', { count: books.length });

  return (
    <Sheet title={t('error.notEnoughStorage')} subtitle={subtitle} onClose={onClose}>
      <CardList>
        <SizeRow
          title={t('shortage.required')}
          subtitle={t('shortage.explanation', { size: formatSize(STORAGE_MARGIN_BYTES) })}
          byteCount={requiredBytes}
        />
        <SizeRow title={t('shortage.free')} byteCount={freeBytes} color="error" />
      </CardList>
      <AppText color="textSecondary">{t('shortage.message', { size: formatSize(requiredBytes - freeBytes) })}</AppText>
      <ManageDownloadsButton onNavigate={onClose} />
    </Sheet>
  );
}
