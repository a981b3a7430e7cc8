import { useTranslation } from 'react-i18next';

import { Sheet } from '@/components/ui/Sheet';
import { useServices } from '@/hooks/useServices';
import { labelSchema, MAX_LABEL_LENGTH, type Bookmark } from '@/lib/annotations/annotation';
import { renameBookmark } from '@/lib/annotations/bookmarkRepository';

import { AnnotationForm } from './AnnotationForm';

export function BookmarkLabelSheet({ bookmark, onClose }: { bookmark: Bookmark; onClose: () => void }) {
  const { t } = useTranslation(['annotations', 'common']);
  const { userDatabase } = useServices();
  const defaultLabel = t('common:page', { page: bookmark.page });

  return (
    <Sheet title={t('bookmark.renameTitle')} subtitle={defaultLabel} onClose={onClose}>
      <AnnotationForm
        label={t('bookmark.fieldLabel')}
        initialText={bookmark.label ?? ''}
        inputProps={{ maxLength: MAX_LABEL_LENGTH, placeholder: defaultLabel }}
        isValid={(label) => labelSchema.isValidSync(label)}
        savedMessage={t('bookmark.renamed')}
        saveText={(label) => renameBookmark(userDatabase, bookmark, label)}
        onSaved={onClose}
      />
    </Sheet>
  );
}
