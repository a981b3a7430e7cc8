import { StyleSheet, View } from 'react-native';

import { RADIUS } from '@/constants/layout';
import { useTheme } from '@/hooks/useTheme';

import { Icon, type IconProps } from './Icon';

export function IconTile(iconProps: IconProps) {
  const { colors } = useTheme();

  return (
    <View style={[styles.tile, { backgroundColor: colors.accentContainer }]}>
      <Icon size={18} color="accent" {...iconProps} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { width: 38, height: 38, alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.tile },
});
