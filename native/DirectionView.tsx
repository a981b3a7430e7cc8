import { View } from 'react-native';

import type { DirectionViewProps } from '@/lib/platform/platformServices';

export function DirectionView({ direction, style, ...viewProps }: DirectionViewProps) {
  return <View {...viewProps} style={[style, { direction }]} />;
}
