import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACING } from '@/constants/layout';
import { MAX_HEADING_FONT_SCALE } from '@/constants/typography';
import { useTheme } from '@/hooks/useTheme';
import { useWindowLayout } from '@/hooks/useWindowLayout';

import { AppText } from './AppText';
import { Icon } from './Icon';

interface EmptyStateProps {
  icon: LucideIcon;
  title: string;
  /** Says what to do next. */
  message?: string;
  /** Buttons. */
  children?: ReactNode;
}

/** An empty, offline or error state. It fills and centers in its parent, which should scroll. */
export function EmptyState({ icon, title, message, children }: EmptyStateProps) {
  const { isStacked, isShort } = useWindowLayout();
  const tintStyle = { backgroundColor: useTheme().colors.accentContainer };

  return (
    <View style={styles.container}>
      {/* With little room, the illustration would push the text and buttons off the screen. */}
      {!isStacked && !isShort && (
        <View style={styles.illustration}>
          <View style={[StyleSheet.absoluteFill, styles.halo, tintStyle]} />
          <View style={[styles.disc, tintStyle]}>
            <Icon icon={icon} size={36} color="accent" />
          </View>
        </View>
      )}
      <AppText
        role="heading"
        variant="sectionTitle"
        maxFontSizeMultiplier={MAX_HEADING_FONT_SCALE}
        align="center"
        style={styles.text}
      >
        {title}
      </AppText>
      {message !== undefined && (
        <AppText color="textSecondary" align="center" style={styles.text}>
          {message}
        </AppText>
      )}
      <View style={styles.actions}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    width: '100%',
    maxWidth: 380,
    paddingHorizontal: SPACING.xs,
    paddingVertical: SPACING.xxl,
  },
  illustration: { padding: SPACING.md, marginBottom: SPACING.sm },
  halo: { borderRadius: RADIUS.pill, opacity: 0.45 },
  disc: { padding: 26, borderRadius: RADIUS.pill },
  text: { alignSelf: 'stretch' },
  actions: { gap: SPACING.sm, minWidth: 160, maxWidth: '100%', marginTop: SPACING.md },
});
