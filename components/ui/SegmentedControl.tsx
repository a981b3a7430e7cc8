import { StyleSheet, View } from 'react-native';

import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '@/constants/layout';
import { MAX_BAR_FONT_SCALE } from '@/constants/typography';
import { useTheme } from '@/hooks/useTheme';

import { AppText } from './AppText';
import { Card } from './Card';
import type { SelectionProps } from './selection';
import { Touchable } from './Touchable';

/** Segments that do not fit on one line wrap onto the next. */
export function SegmentedControl<Value extends string>({ options, value, onChange }: SelectionProps<Value>) {
  const { colors } = useTheme();

  return (
    <Card role="tablist" style={styles.control}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.touchTarget}
          >
            <View style={[styles.segment, isSelected && { backgroundColor: colors.accentContainer }]}>
              <AppText
                variant="secondaryStrong"
                color={isSelected ? 'accent' : 'textSecondary'}
                align="center"
                maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
              >
                {option.label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </Card>
  );
}

const styles = StyleSheet.create({
  control: { flexDirection: 'row', flexWrap: 'wrap', padding: 2 },
  touchTarget: { flexGrow: 1, minWidth: '28%', minHeight: MIN_TOUCH_SIZE, padding: 2 },
  segment: { flexGrow: 1, justifyContent: 'center', paddingHorizontal: SPACING.xs, borderRadius: RADIUS.tile },
});
