import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { TextField } from '@/components/ui/TextField';
import type { Book } from '@/lib/catalog/book';
import { parseIntegerInput } from '@/lib/i18n/digits';

interface GoToPageSheetProps {
  book: Book;
  currentPage: number;
  onSelectPage: (page: number) => void;
  onClose: () => void;
}

function PageForm({ pageCount, onSubmit }: { pageCount: number; onSubmit: (page: number) => void }) {
  const { t } = useTranslation('reader');
  const [input, setInput] = useState('');
  const [hasError, setHasError] = useState(false);

  function changeInput(text: string) {
    setInput(text);
    setHasError(false);
  }

  function submitPage() {
    const page = parseIntegerInput(input);
    if (page !== null && page >= 1 && page <= pageCount) onSubmit(page);
    else setHasError(true);
  }

  return (
    <>
      <TextField
        autoFocus
        label={t('goToPage.field')}
        value={input}
        inputMode="numeric"
        errorMessage={hasError ? t('goToPage.rangeError', { firstPage: 1, lastPage: pageCount }) : undefined}
        submitBehavior="submit"
        onChangeText={changeInput}
        onSubmitEditing={submitPage}
      />
      <Button label={t('goToPage.submit')} onPress={submitPage} />
    </>
  );
}

export function GoToPageSheet({ book: { pageCount }, currentPage, onSelectPage, onClose }: GoToPageSheetProps) {
  const { t } = useTranslation('reader');

  return (
    <Sheet title={t('goToPage.title')} subtitle={t('pageOfTotal', { page: currentPage, pageCount })} onClose={onClose}>
      <PageForm pageCount={pageCount} onSubmit={onSelectPage} />
    </Sheet>
  );
}
