import Check from 'lucide-react-native/icons/check';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { RADIUS, SHADOW } from '@/constants/layout';
import { useTheme } from '@/hooks/useTheme';
import { clampNumber } from '@/lib/clampNumber';

export function DownloadedBadge({ coverWidth }: { coverWidth: number }) {
  const { colors } = useTheme();
  const iconSize = clampNumber(Math.round(coverWidth / 8), 9, 16);
  const padding = Math.round(iconSize / 4);

  return (
    <View style={[styles.badge, { padding, margin: padding + 1, backgroundColor: colors.surface }]}>
      <Icon icon={Check} size={iconSize} color="success" />
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { position: 'absolute', end: 0, bottom: 0, borderRadius: RADIUS.pill, boxShadow: SHADOW.raised },
});
