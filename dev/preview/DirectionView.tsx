import { createContext } from 'react';
import { View } from 'react-native';

import type { Direction } from '@/lib/i18n/languages';
import type { DirectionViewProps } from '@/lib/platform/platformServices';

export const LayoutDirectionContext = createContext<Direction>('ltr');

/** In a browser, start and end styles follow the `dir` attribute instead of the `direction` style. */
export function DirectionView({ direction, ...viewProps }: DirectionViewProps) {
  const webProps = { dir: direction };

  return (
    <LayoutDirectionContext value={direction}>
      <View {...viewProps} {...webProps} />
    </LayoutDirectionContext>
  );
}
