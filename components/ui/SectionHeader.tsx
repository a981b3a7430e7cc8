import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { MIN_TOUCH_SIZE, SPACING } from '@/constants/layout';
import { MAX_HEADING_FONT_SCALE } from '@/constants/typography';

import { AppText } from './AppText';

interface SectionHeaderProps {
  title: string;
  /** A small text button at the end of the row. */
  action?: ReactNode;
}

export function SectionHeader({ title, action }: SectionHeaderProps) {
  return (
    <View style={styles.header}>
      <AppText
        role="heading"
        variant="sectionTitle"
        maxFontSizeMultiplier={MAX_HEADING_FONT_SCALE}
        style={styles.title}
      >
        {title}
      </AppText>
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    columnGap: SPACING.md,
    minHeight: MIN_TOUCH_SIZE,
  },
  title: { flexGrow: 1, flexShrink: 1 },
});
