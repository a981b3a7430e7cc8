import HardDrive from 'lucide-react-native/icons/hard-drive';
import Wifi from 'lucide-react-native/icons/wifi';
import { useTranslation } from 'react-i18next';

import { CardList } from '@/components/ui/CardList';
import { ListRow } from '@/components/ui/ListRow';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { useStorageUsage } from '@/hooks/downloads/useStorageUsage';
import { useLocale } from '@/hooks/useLocale';
import { useSetting, useUpdateSettings } from '@/hooks/useSettings';

import { openStorage } from './routes';
import { RemoveAllRow } from './storage/RemoveAllRow';

export function StorageSettings() {
  const { t } = useTranslation('downloads');
  const { formatSize } = useLocale().formatter;
  const { total } = useStorageUsage();
  const isWifiOnly = useSetting('wifiOnly');
  const updateSettings = useUpdateSettings();

  return (
    <CardList>
      <SwitchRow
        icon={Wifi}
        title={t('storage.wifiOnly')}
        isOn={isWifiOnly}
        onChange={(wifiOnly) => updateSettings({ wifiOnly })}
      />
      <ListRow
        icon={HardDrive}
        title={t('storage.usedTitle')}
        value={formatSize(total)}
        hasChevron
        onPress={openStorage}
      />
      <RemoveAllRow />
    </CardList>
  );
}
