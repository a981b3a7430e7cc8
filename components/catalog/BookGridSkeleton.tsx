import { StyleSheet, View } from 'react-native';

import { Skeleton, SkeletonBlock } from '@/components/ui/Skeleton';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '@/constants/layout';
import { useGridLayout } from '@/hooks/catalog/useGridLayout';
import { useWindowLayout } from '@/hooks/useWindowLayout';
import { getCoverHeight } from '@/lib/catalog/coverAppearance';

/** Enough to fill a tablet in portrait orientation. */
const ROW_COUNT = 4;

export function BookGridSkeleton() {
  const { gutter } = useWindowLayout();
  const { columnCount, tileWidth, gap } = useGridLayout();

  return (
    <Skeleton style={[styles.grid, { gap, paddingHorizontal: gutter }]}>
      <SkeletonBlock width="100%" height={MIN_TOUCH_SIZE} borderRadius={RADIUS.card} />
      {Array.from({ length: ROW_COUNT * columnCount }, (_value, index) => (
        <View key={index} style={styles.tile}>
          <SkeletonBlock width={tileWidth} height={columnCount > 1 ? getCoverHeight(tileWidth) : tileWidth / 3} />
          <SkeletonBlock width="90%" height={10} />
          <SkeletonBlock width="55%" height={10} />
        </View>
      ))}
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  grid: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', overflow: 'hidden' },
  tile: { gap: SPACING.sm },
});
