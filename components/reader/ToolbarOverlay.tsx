import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { LayoutAnimationConfig } from 'react-native-reanimated';

import { AppText } from '@/components/ui/AppText';
import { Touchable } from '@/components/ui/Touchable';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '@/constants/layout';
import { MAX_BAR_FONT_SCALE } from '@/constants/typography';
import { useTheme } from '@/hooks/useTheme';
import { useWindowLayout } from '@/hooks/useWindowLayout';

interface ToolbarOverlayProps {
  isVisible: boolean;
  page: number;
  pageCount: number;
  onShow: () => void;
  children: ReactNode;
}

/**
 * Lays the toolbars over the page. While they are hidden, a small page indicator brings them back:
 * a screen reader cannot tap the page, and iOS reports no tap beside it.
 */
export function ToolbarOverlay({ isVisible, page, pageCount, onShow, children }: ToolbarOverlayProps) {
  const { t } = useTranslation('reader');
  const { colors } = useTheme();
  const { insets } = useWindowLayout();

  return (
    <LayoutAnimationConfig skipEntering skipExiting>
      <View collapsable={false} style={[StyleSheet.absoluteFill, styles.overlay]}>
        {isVisible ? (
          children
        ) : (
          <Touchable
            aria-label={t('showToolbars')}
            onPress={onShow}
            style={[styles.button, { bottom: insets.bottom, end: insets.end + SPACING.lg }]}
          >
            <AppText
              variant="label"
              color="textSecondary"
              maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
              style={[styles.indicator, { backgroundColor: colors.surfaceVariant }]}
            >
              {t('pageIndicator', { page, pageCount })}
            </AppText>
          </Touchable>
        )}
      </View>
    </LayoutAnimationConfig>
  );
}

const styles = StyleSheet.create({
  overlay: { justifyContent: 'space-between', pointerEvents: 'box-none' },
  button: { position: 'absolute', justifyContent: 'center', minHeight: MIN_TOUCH_SIZE },
  indicator: {
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.pill,
    overflow: 'hidden',
  },
});
