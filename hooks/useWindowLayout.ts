import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACING, WIDE_LAYOUT_MIN_WIDTH } from '@/constants/layout';

import { useLocale } from './useLocale';

/** Below this width, measured in dp of unscaled text, controls that share a row are stacked. */
const STACKED_LAYOUT_MAX_WIDTH = 280;
/** A phone in landscape is below this height. */
const SHORT_LAYOUT_MAX_HEIGHT = 480;

interface WindowLayout {
  width: number;
  height: number;
  fontScale: number;
  isWide: boolean;
  isShort: boolean;
  /** True when large text leaves too little room for controls side by side. */
  isStacked: boolean;
  /** Horizontal padding of a screen's content. */
  gutter: number;
  /** Safe-area insets in the interface's direction. */
  insets: { top: number; bottom: number; start: number; end: number };
}

export function useWindowLayout(): WindowLayout {
  const { width, height, fontScale } = useWindowDimensions();
  const { top, bottom, left, right } = useSafeAreaInsets();
  const [start, end] = useLocale().direction === 'rtl' ? [right, left] : [left, right];
  const isWide = width >= WIDE_LAYOUT_MIN_WIDTH;

  return {
    width,
    height,
    fontScale,
    isWide,
    isShort: height < SHORT_LAYOUT_MAX_HEIGHT,
    isStacked: width / fontScale < STACKED_LAYOUT_MAX_WIDTH,
    gutter: isWide ? 2 * SPACING.lg : SPACING.lg,
    insets: { top, bottom, start, end },
  };
}
