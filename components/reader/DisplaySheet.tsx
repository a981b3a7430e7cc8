import { useTranslation } from 'react-i18next';

import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Sheet } from '@/components/ui/Sheet';
import { useSettingControl } from '@/hooks/useSettings';
import { SCROLL_MODES } from '@/lib/settings/settings';

import { BrightnessSettings } from './BrightnessSettings';
import { ThemePicker } from './ThemePicker';

/** Leaves the page undimmed, so that each change can be judged on it. */
export function DisplaySheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation(['reader', 'common']);
  const scrollModeControl = useSettingControl('scrollMode');

  return (
    <Sheet title={t('display')} backdropOpacity={0} onClose={onClose}>
      <ThemePicker />
      <BrightnessSettings />
      <SegmentedControl
        options={SCROLL_MODES.map((mode) => ({ value: mode, label: t(`common:scrollModes.${mode}`) }))}
        {...scrollModeControl}
      />
    </Sheet>
  );
}
