import Sun from 'lucide-react-native/icons/sun';
import SunDim from 'lucide-react-native/icons/sun-dim';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CardList } from '@/components/ui/CardList';
import { Icon } from '@/components/ui/Icon';
import { Slider } from '@/components/ui/Slider';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { SPACING } from '@/constants/layout';
import { useBrightnessLevel } from '@/hooks/reading/useBrightness';
import { useLocale } from '@/hooks/useLocale';
import { useSetting, useUpdateSettings } from '@/hooks/useSettings';
import { MAX_BRIGHTNESS, MIN_BRIGHTNESS } from '@/lib/settings/settings';

const ACCESSIBILITY_STEP_PERCENT = 10;

const convertToPercent = (level: number) => Math.round(level * 100);

export function BrightnessSettings() {
  const { t } = useTranslation('reader');
  const { direction, formatter } = useLocale();
  const level = useBrightnessLevel();
  const isSystemLevel = useSetting('brightness') === null;
  const updateSettings = useUpdateSettings();

  function changePercent(percent: number | null) {
    if (percent !== null && percent !== convertToPercent(level)) updateSettings({ brightness: percent / 100 });
  }

  return (
    <CardList>
      <View style={styles.row}>
        <Icon icon={SunDim} size={18} color="textSecondary" />
        <View style={styles.slider}>
          <Slider
            value={convertToPercent(level)}
            minimum={convertToPercent(MIN_BRIGHTNESS)}
            maximum={convertToPercent(MAX_BRIGHTNESS)}
            accessibilityStep={ACCESSIBILITY_STEP_PERCENT}
            direction={direction}
            label={t('brightness')}
            valueText={formatter.formatPercent(level)}
            onPreview={changePercent}
            onChange={changePercent}
          />
        </View>
        <Icon icon={Sun} color="textSecondary" />
      </View>
      <SwitchRow
        title={t('deviceBrightness')}
        isOn={isSystemLevel}
        onChange={(isOn) => updateSettings({ brightness: isOn ? null : level })}
      />
    </CardList>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs, minHeight: 52, paddingHorizontal: SPACING.md },
  slider: { flex: 1 },
});
