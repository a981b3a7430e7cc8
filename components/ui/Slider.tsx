import { useState } from 'react';
import { StyleSheet, View, type AccessibilityActionEvent } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { MIN_TOUCH_SIZE, RADIUS, SHADOW } from '@/constants/layout';
import { useServices } from '@/hooks/useServices';
import { useTheme } from '@/hooks/useTheme';
import { clampNumber } from '@/lib/clampNumber';
import type { Direction } from '@/lib/i18n/languages';

const THUMB_SIZE = 22;
/** Less than the distance that starts dragging a sheet, so that a slider inside one gets the gesture. */
const DRAG_THRESHOLD = 2;
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

/** All values are integers, as the native accessibility value requires. */
interface SliderProps {
  value: number;
  minimum: number;
  maximum: number;
  /** The change made by one screen-reader gesture. */
  accessibilityStep?: number;
  /** Read by screen readers, as is `valueText`. */
  label: string;
  valueText: string;
  /** The direction in which the value grows. */
  direction: Direction;
  /** Called during a drag, and with `null` when it ends or is cancelled. */
  onPreview: (value: number | null) => void;
  onChange: (value: number) => void;
}

/** Drawn in JavaScript, because the native sliders follow the system's direction instead of the app's or a book's. */
export function Slider(props: SliderProps) {
  const { value, minimum, maximum, accessibilityStep = 1, label, valueText, direction, onPreview, onChange } = props;
  const { DirectionView } = useServices();
  const { colors } = useTheme();
  const [width, setWidth] = useState(0);
  const fraction = maximum > minimum ? (value - minimum) / (maximum - minimum) : 1;

  /** `x` is measured from the left edge in both directions. */
  function getValueAt(x: number): number {
    const leftFraction = clampNumber((x - THUMB_SIZE / 2) / (width - THUMB_SIZE), 0, 1);
    return minimum + Math.round((direction === 'rtl' ? 1 - leftFraction : leftFraction) * (maximum - minimum));
  }

  function handleAccessibilityAction({ nativeEvent }: AccessibilityActionEvent) {
    const step = nativeEvent.actionName === 'increment' ? accessibilityStep : -accessibilityStep;
    onChange(clampNumber(value + step, minimum, maximum));
  }

  const drag = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-DRAG_THRESHOLD, DRAG_THRESHOLD])
    .onUpdate(({ x }) => onPreview(getValueAt(x)))
    .onEnd(({ x }, isCompleted) => {
      if (isCompleted) onChange(getValueAt(x));
      onPreview(null);
    });
  const tap = Gesture.Tap()
    .runOnJS(true)
    .onStart(({ x }) => onChange(getValueAt(x)));

  return (
    <GestureDetector gesture={Gesture.Race(drag, tap)}>
      <View
        accessible
        // `role="slider"` does not set the adjustable trait on iOS.
        accessibilityRole="adjustable"
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        aria-label={label}
        aria-valuemin={minimum}
        aria-valuemax={maximum}
        aria-valuenow={value}
        aria-valuetext={valueText}
        onAccessibilityAction={handleAccessibilityAction}
        onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
      >
        <DirectionView direction={direction} style={styles.row}>
          <View style={[styles.track, { flexGrow: fraction, backgroundColor: colors.accent }]} />
          <View style={[styles.thumb, { backgroundColor: colors.accent, borderColor: colors.surface }]} />
          <View style={[styles.track, { flexGrow: 1 - fraction, backgroundColor: colors.outline }]} />
        </DirectionView>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    height: MIN_TOUCH_SIZE,
    paddingHorizontal: THUMB_SIZE / 2,
  },
  track: { height: 6, borderRadius: RADIUS.pill },
  thumb: {
    zIndex: 1,
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    marginHorizontal: -THUMB_SIZE / 2,
    borderWidth: 3,
    borderRadius: RADIUS.pill,
    boxShadow: SHADOW.raised,
  },
});
