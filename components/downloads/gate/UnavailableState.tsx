import BookX from 'lucide-react-native/icons/book-x';
import { useTranslation } from 'react-i18next';

import { openTab } from '@/components/navigation/routes';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';

export function UnavailableState() {
  const { t } = useTranslation(['downloads', 'common']);

  return (
    <EmptyState icon={BookX} title={t('common:bookUnavailable')} message={t('gate.annotationsSafe')}>
      <Button label={t('common:actions.browseLibrary')} onPress={() => openTab('/library')} />
    </EmptyState>
  );
}
