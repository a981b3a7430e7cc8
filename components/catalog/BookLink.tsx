import { useTranslation } from 'react-i18next';

import { openBookDetail } from '@/components/navigation/routes';
import { Touchable, type TouchableProps } from '@/components/ui/Touchable';
import { useInstalledBook } from '@/hooks/downloads/useInstalledBooks';
import type { Book } from '@/lib/catalog/book';

/** Opens Book Detail. Its label also says what the cover's download badge shows. */
export function BookLink({ book, ...touchableProps }: TouchableProps & { book: Book }) {
  const { t } = useTranslation('catalog');
  const isDownloaded = useInstalledBook(book.id) !== undefined;
  const names = { title: book.title, author: book.author };

  return (
    <Touchable
      {...touchableProps}
      aria-label={isDownloaded ? t('book.downloadedLabel', names) : t('book.label', names)}
      onPress={() => openBookDetail(book.id)}
    />
  );
}
