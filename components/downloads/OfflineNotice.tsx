import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/Notice';
import { useNetworkState } from '@/hooks/useNetworkState';

export function OfflineNotice() {
  const { t } = useTranslation('downloads');
  const { isConnected } = useNetworkState();

  return isConnected ? null : <Notice icon={WifiOff} title={t('offline.title')} message={t('offline.message')} />;
}
