import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { useStorageUsage } from '@/hooks/downloads/useStorageUsage';

import { openDownloads, openStorage } from '../routes';

interface ManageDownloadsButtonProps extends Pick<ComponentProps<typeof Button>, 'variant'> {
  onNavigate?: () => void;
}

/** Opens the screen that can free the most space. Only Storage can clear the reading cache. */
export function ManageDownloadsButton({ variant, onNavigate }: ManageDownloadsButtonProps) {
  const { t } = useTranslation('downloads');
  const { books, cache } = useStorageUsage();

  function openScreen() {
    onNavigate?.();
    if (cache > books) openStorage();
    else openDownloads();
  }

  return <Button label={t('shortage.manage')} variant={variant} onPress={openScreen} />;
}
