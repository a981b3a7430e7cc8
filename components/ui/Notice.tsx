import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACING } from '@/constants/layout';
import { useTheme } from '@/hooks/useTheme';
import { useWindowLayout } from '@/hooks/useWindowLayout';

import { AppText } from './AppText';
import { Icon } from './Icon';

/** Below this width, in dp of unscaled text, the action wraps onto its own line. */
const MIN_TEXT_WIDTH = 150;

interface NoticeProps {
  title: string;
  message?: string;
  icon?: LucideIcon;
  /** A small button at the end of the row. */
  action?: ReactNode;
  /** Content below the row, such as a progress bar. */
  children?: ReactNode;
}

/** A tinted inline banner. */
export function Notice({ title, message, icon, action, children }: NoticeProps) {
  const { colors } = useTheme();
  const { fontScale, isStacked } = useWindowLayout();

  return (
    <View style={[styles.notice, { backgroundColor: colors.accentContainer }]}>
      <View style={styles.row}>
        <View style={[styles.content, { flexBasis: MIN_TEXT_WIDTH * fontScale }]}>
          {icon && !isStacked && <Icon icon={icon} color="accent" />}
          <View style={styles.text}>
            <AppText variant="secondaryStrong" color="accent">
              {title}
            </AppText>
            {message !== undefined && (
              <AppText variant="secondary" color="textSecondary">
                {message}
              </AppText>
            )}
          </View>
        </View>
        {action}
      </View>
      {children ? <View style={styles.footer}>{children}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { paddingHorizontal: SPACING.md, paddingVertical: SPACING.xs, borderRadius: RADIUS.card },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: SPACING.md,
  },
  content: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.sm,
  },
  text: { flex: 1 },
  footer: { paddingBottom: SPACING.sm },
});
