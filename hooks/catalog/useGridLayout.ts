import { SIDE_RAIL_WIDTH, SPACING } from '@/constants/layout';
import { useWindowLayout } from '@/hooks/useWindowLayout';

/** The narrowest tile, in dp of unscaled text, that fits a long word of a title on one line. */
const MIN_TITLE_WIDTH = 96;
/** A tablet shows larger covers, not only more of them. */
const MIN_WIDE_TILE_WIDTH = 132;

interface GridLayout {
  /** The width of a tab between its gutters. */
  contentWidth: number;
  columnCount: number;
  tileWidth: number;
  gap: number;
}

/** Divides a tab's width into columns of books. Larger text gives fewer columns. */
export function useGridLayout(): GridLayout {
  const { width, fontScale, isWide, gutter, insets } = useWindowLayout();
  const contentWidth = width - (isWide ? SIDE_RAIL_WIDTH : 0) - insets.start - insets.end - 2 * gutter;
  const gap = isWide ? SPACING.xxl : SPACING.lg;
  const minTileWidth = Math.max(MIN_TITLE_WIDTH * fontScale, isWide ? MIN_WIDE_TILE_WIDTH : MIN_TITLE_WIDTH);
  const columnCount = Math.max(1, Math.floor((contentWidth + gap) / (minTileWidth + gap)));

  return { contentWidth, columnCount, gap, tileWidth: Math.floor((contentWidth + gap) / columnCount - gap) };
}
