import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import { useTranslation } from 'react-i18next';

import { IconButton, type IconButtonProps } from '@/components/ui/IconButton';

import { navigateBack } from './routes';

export function BackButton({ variant }: Pick<IconButtonProps, 'variant'>) {
  const { t } = useTranslation();

  return (
    <IconButton icon={ArrowLeft} isDirectional label={t('actions.back')} variant={variant} onPress={navigateBack} />
  );
}
