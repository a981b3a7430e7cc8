import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import ReanimatedSwipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import { SPACING } from '@/constants/layout';
import { MAX_BAR_FONT_SCALE } from '@/constants/typography';
import { useLocale } from '@/hooks/useLocale';
import { useServices } from '@/hooks/useServices';
import { useTheme } from '@/hooks/useTheme';

import { AppText } from './AppText';
import { Icon } from './Icon';
import type { MenuAction } from './MenuButton';
import { Touchable } from './Touchable';

interface SwipeableRowProps {
  /** Hidden from screen readers, so the row's menu has to offer it too. */
  action: MenuAction;
  children: ReactNode;
}

/** Reveals a destructive action at the row's end. */
export function SwipeableRow({ action, children }: SwipeableRowProps) {
  const { DirectionView } = useServices();
  const { direction } = useLocale();
  const { colors } = useTheme();

  const renderAction = (_progress: unknown, _translation: unknown, swipeable: SwipeableMethods) => (
    <Touchable
      aria-hidden
      tabIndex={-1}
      onPress={() => {
        swipeable.close();
        action.onPress();
      }}
      style={[styles.action, { backgroundColor: colors.error }]}
    >
      <Icon icon={action.icon} color="onAccent" />
      <AppText variant="label" color="onAccent" align="center" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
        {action.label}
      </AppText>
    </Touchable>
  );

  // The library takes its sides from the system's direction, so it is laid out left to right and given a side.
  return (
    <DirectionView direction="ltr">
      <ReanimatedSwipeable
        key={direction}
        overshootLeft={false}
        overshootRight={false}
        renderLeftActions={direction === 'rtl' ? renderAction : undefined}
        renderRightActions={direction === 'ltr' ? renderAction : undefined}
      >
        <DirectionView direction={direction} style={{ backgroundColor: colors.surface }}>
          {children}
        </DirectionView>
      </ReanimatedSwipeable>
    </DirectionView>
  );
}

const styles = StyleSheet.create({
  action: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    minWidth: 88,
    paddingHorizontal: SPACING.md,
  },
});
