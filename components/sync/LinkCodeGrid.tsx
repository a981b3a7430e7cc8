import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { RADIUS, SPACING } from '@/constants/layout';
import { useServices } from '@/hooks/useServices';
import { useTheme } from '@/hooks/useTheme';
import { useWindowLayout } from '@/hooks/useWindowLayout';
import { clampNumber } from '@/lib/clampNumber';
import { LINK_CODE_LENGTH } from '@/lib/sync/linkCode';

/** Fits the widest group, "WWWW", in dp of unscaled text. */
const MIN_COLUMN_WIDTH = 80;
const MAX_COLUMN_COUNT = 7;
/** The screen's and the card's padding. */
const HORIZONTAL_INSET = 2 * (SPACING.lg + SPACING.md);

const MASKED_GROUP = '••••';
const MASKED_GROUPS = Array.from({ length: LINK_CODE_LENGTH / MASKED_GROUP.length }, () => MASKED_GROUP);

/** Lays out the groups of `code` from left to right in every language. Without `code`, they are masked. */
export function LinkCodeGrid({ code }: { code?: string }) {
  const { DirectionView } = useServices();
  const { colors } = useTheme();
  const { width, fontScale, isStacked } = useWindowLayout();
  const fittingColumnCount = Math.floor((width - HORIZONTAL_INSET) / (MIN_COLUMN_WIDTH * fontScale));
  const columnCount = clampNumber(fittingColumnCount, 1, MAX_COLUMN_COUNT);
  // Rounded down, so that a rounding error cannot wrap the last column.
  const columnStyle = { width: `${Math.floor(1000 / columnCount) / 10}%` } as const;
  // With large text, a full grid of masked groups would push the button that reveals them off the screen.
  const groups = code?.split(' ') ?? (isStacked ? MASKED_GROUPS.slice(0, columnCount) : MASKED_GROUPS);

  return (
    <DirectionView direction="ltr" aria-hidden={code === undefined} style={styles.grid}>
      {groups.map((group, index) => (
        <View key={index} style={[styles.column, columnStyle]}>
          <View style={[styles.group, { backgroundColor: colors.surfaceVariant }]}>
            <AppText
              // Screen readers would pronounce a group as a word or a number.
              accessibilityLabel={[...group].join(' ')}
              variant="bodyStrong"
              color={code === undefined ? 'textSecondary' : 'textPrimary'}
              align="center"
              scale={1.1}
              style={styles.characters}
            >
              {group}
            </AppText>
          </View>
        </View>
      ))}
    </DirectionView>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -2 },
  column: { padding: 2 },
  group: { paddingVertical: SPACING.md, borderRadius: RADIUS.tile },
  characters: { letterSpacing: 1, writingDirection: 'ltr' },
});
