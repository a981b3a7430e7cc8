import type { ViewStyle } from 'react-native';

import { MAX_CONTENT_WIDTH, SPACING } from '@/constants/layout';

import { useWindowLayout } from './useWindowLayout';

/** Returns the style of a screen's text column: padded by the gutter, and centered at a readable width on a tablet. */
export function useContentStyle(): ViewStyle {
  const { gutter } = useWindowLayout();
  return { alignSelf: 'center', width: '100%', maxWidth: MAX_CONTENT_WIDTH + 2 * gutter, paddingHorizontal: gutter };
}

/** Returns the `contentContainerStyle` of a tab's list. It grows, so that an empty state can center in it. */
export function useListContentStyle(): ViewStyle {
  return { ...useContentStyle(), flexGrow: 1, paddingBottom: SPACING.xxl };
}
