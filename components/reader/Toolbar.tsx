import { View, type ViewProps } from 'react-native';

import { useTheme } from '@/hooks/useTheme';
import { useWindowLayout } from '@/hooks/useWindowLayout';

/** A surface along the top or bottom `edge` of the screen, whose content stays inside the safe area. */
export function Toolbar({ edge, ...viewProps }: ViewProps & { edge: 'top' | 'bottom' }) {
  const { colors } = useTheme();
  const { insets } = useWindowLayout();

  return (
    <View
      style={[
        { backgroundColor: colors.surface, borderColor: colors.outline },
        { paddingStart: insets.start, paddingEnd: insets.end },
        edge === 'top'
          ? { paddingTop: insets.top, borderBottomWidth: 1 }
          : { paddingBottom: insets.bottom, borderTopWidth: 1 },
      ]}
    >
      <View {...viewProps} />
    </View>
  );
}
