import { StyleSheet, View } from 'react-native';

import { CardList } from '@/components/ui/CardList';
import { Skeleton, SkeletonBlock } from '@/components/ui/Skeleton';
import { SPACING } from '@/constants/layout';

const LAST_LINE_WIDTHS = ['70%', '45%', '85%'] as const;
const LINE_HEIGHT = 14;

export function HitsSkeleton() {
  return (
    <Skeleton>
      <CardList>
        {LAST_LINE_WIDTHS.map((width) => (
          <View key={width} style={styles.row}>
            <SkeletonBlock width="20%" height={LINE_HEIGHT} />
            <SkeletonBlock width="100%" height={LINE_HEIGHT} />
            <SkeletonBlock width={width} height={LINE_HEIGHT} />
          </View>
        ))}
      </CardList>
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  row: { gap: SPACING.md, padding: SPACING.md },
});
