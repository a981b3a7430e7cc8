import type { ViewStyle } from 'react-native';

import { MAX_CONTENT_WIDTH } from '@/constants/layout';

import { useWindowLayout } from './useWindowLayout';

/** Returns the style of a screen's text column: padded by the gutter, and centered at a readable width on a tablet. */
export function useContentStyle(): ViewStyle {
  const { gutter } = useWindowLayout();
  return { alignSelf: 'center', width: '100%', maxWidth: MAX_CONTENT_WIDTH + 2 * gutter, paddingHorizontal: gutter };
}
