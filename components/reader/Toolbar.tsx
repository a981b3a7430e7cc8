import { View, type ViewProps } from 'react-native';
import Animated, { FadeIn, FadeOut } from 'react-native-reanimated';

import { ANIMATION_DURATION_MS } from '@/constants/layout';
import { useTheme } from '@/hooks/useTheme';
import { useWindowLayout } from '@/hooks/useWindowLayout';

const FADE_IN = FadeIn.duration(ANIMATION_DURATION_MS);
const FADE_OUT = FadeOut.duration(ANIMATION_DURATION_MS);

/** A surface along the top or bottom `edge` of the screen, whose content stays inside the safe area. */
export function Toolbar({ edge, ...viewProps }: ViewProps & { edge: 'top' | 'bottom' }) {
  const { colors } = useTheme();
  const { insets } = useWindowLayout();

  return (
    <Animated.View
      entering={FADE_IN}
      exiting={FADE_OUT}
      style={[
        { backgroundColor: colors.surface, borderColor: colors.outline },
        { paddingStart: insets.start, paddingEnd: insets.end },
        edge === 'top'
          ? { paddingTop: insets.top, borderBottomWidth: 1 }
          : { paddingBottom: insets.bottom, borderTopWidth: 1 },
      ]}
    >
      <View {...viewProps} />
    </Animated.View>
  );
}
