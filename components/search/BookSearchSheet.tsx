import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { Sheet } from '@/components/ui/Sheet';
import { useDebouncedQuery } from '@/hooks/useDebouncedQuery';
import type { BookSummary } from '@/lib/catalog/book';

import { BookHitList } from './BookHitList';
import { QueryField } from './QueryField';

interface BookSearchProps {
  book: BookSummary;
  initialQuery?: string;
  /** Called after `onClose`. Passing `query` back as `initialQuery` reopens the sheet on the same hits. */
  onSelectPage: (page: number, query: string) => void;
}

function BookSearch({ book, initialQuery = '', onSelectPage }: BookSearchProps) {
  const { t } = useTranslation('search');
  const [typedText, setTypedText] = useState(initialQuery);
  const query = useDebouncedQuery(typedText);

  return (
    <>
      <QueryField
        label={t('inBook.fieldLabel')}
        value={typedText}
        onChangeText={setTypedText}
        autoFocus={initialQuery === '' && book.isSearchable !== false}
      />
      <BookHitList book={book} query={query} onSelectQuery={setTypedText} onSelectPage={onSelectPage} />
    </>
  );
}

/** Searches within one book, and indexes it first if that has not happened yet. */
export function BookSearchSheet({ onSelectPage, onClose, ...searchProps }: BookSearchProps & { onClose: () => void }) {
  const { t } = useTranslation('search');

  function selectPage(page: number, query: string) {
    Keyboard.dismiss();
    onClose();
    onSelectPage(page, query);
  }

  return (
    <Sheet isTall title={t('inBook.title')} subtitle={searchProps.book.title} onClose={onClose}>
      <BookSearch {...searchProps} onSelectPage={selectPage} />
    </Sheet>
  );
}
