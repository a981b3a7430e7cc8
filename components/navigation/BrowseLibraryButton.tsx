import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';

import { openTab } from './routes';

export function BrowseLibraryButton() {
  const { t } = useTranslation();

  return <Button label={t('actions.browseLibrary')} onPress={() => openTab('/library')} />;
}
