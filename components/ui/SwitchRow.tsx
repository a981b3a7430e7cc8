import { StyleSheet } from 'react-native';
import Animated from 'react-native-reanimated';

import { RADIUS } from '@/constants/layout';
import { useLocale } from '@/hooks/useLocale';
import { useTheme } from '@/hooks/useTheme';
import { useTransitionStyle } from '@/hooks/useTransitionStyle';

import { ListRow, type ListRowProps } from './ListRow';

const THUMB_TRAVEL = 20;

interface SwitchRowProps extends Omit<ListRowProps, 'onPress' | 'trailing' | 'value'> {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

/** A row that is a switch. It is drawn here because the native switch follows the system's direction. */
export function SwitchRow({ isOn, onChange, ...rowProps }: SwitchRowProps) {
  const { colors } = useTheme();
  const endOffset = useLocale().direction === 'rtl' ? -THUMB_TRAVEL : THUMB_TRAVEL;
  const transitionStyle = useTransitionStyle(['backgroundColor', 'transform']);
  const thumbStyle = {
    backgroundColor: isOn ? colors.onAccent : colors.textSecondary,
    transform: [{ translateX: isOn ? endOffset : 0 }, { scale: isOn ? 1 : 0.75 }],
  };

  const control = (
    <Animated.View style={[styles.track, transitionStyle, { backgroundColor: isOn ? colors.accent : colors.outline }]}>
      <Animated.View style={[styles.thumb, transitionStyle, thumbStyle]} />
    </Animated.View>
  );
  return <ListRow {...rowProps} role="switch" aria-checked={isOn} onPress={() => onChange(!isOn)} trailing={control} />;
}

const styles = StyleSheet.create({
  track: { width: 50, padding: 3, borderRadius: RADIUS.pill },
  thumb: { width: 24, height: 24, borderRadius: RADIUS.pill },
});
