import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { Portal } from '@gorhom/portal';
import { useRef, type ReactNode } from 'react';
import { Keyboard, Pressable, StyleSheet, View } from 'react-native';
import Animated, { interpolate, useAnimatedStyle, useSharedValue } from 'react-native-reanimated';

import { RADIUS, SHADOW, SPACING } from '@/constants/layout';
import { SheetContext, type SheetBaseProps } from '@/context/SheetContext';
import { ThemeContext } from '@/context/ThemeContext';
import { useAndroidBackButton } from '@/hooks/useAndroidBackButton';
import { useIsTopSheet } from '@/hooks/useIsTopSheet';
import { useTheme } from '@/hooks/useTheme';
import { useWindowLayout } from '@/hooks/useWindowLayout';

import { SheetHeader } from './SheetHeader';

const MAX_SHEET_WIDTH = 560;
const TALL_SNAP_POINTS = ['90%'];
const FULL_SNAP_POINTS = ['100%'];
const CLOSED_INDEX = -1;
const ANIMATION_CONFIG = { duration: 250 };

interface SheetProps extends SheetBaseProps {
  /** Gives the sheet a fixed height, for a `SheetList`. By default it fits its content and scrolls when needed. */
  isTall?: boolean;
  /** 0 leaves the screen undimmed, for a sheet that previews a change on it. */
  backdropOpacity?: number;
  /** Rendered through a portal, one commit late: keep the state of a text field in a component inside the sheet. */
  children: ReactNode;
}

/** A modal bottom sheet that is open while it is mounted. `onClose` asks the parent to unmount it. */
export function Sheet({ title, subtitle, isTall, backdropOpacity = 0.45, onClose, children }: SheetProps) {
  const { colors, themeName } = useTheme();
  const { insets, isShort } = useWindowLayout();
  const isTopSheet = useIsTopSheet();
  const sheetRef = useRef<BottomSheet>(null);
  const snapIndex = useSharedValue(CLOSED_INDEX);
  const backdropStyle = useAnimatedStyle(() => ({
    opacity: interpolate(snapIndex.get(), [CLOSED_INDEX, 0], [0, backdropOpacity], 'clamp'),
  }));

  function closeSheet() {
    Keyboard.dismiss();
    // The library omits `onClose` when a keyboard or layout change interrupts its closing animation.
    if (snapIndex.get() === CLOSED_INDEX) onClose();
    else sheetRef.current?.forceClose();
  }

  useAndroidBackButton(closeSheet);

  const tallSnapPoints = isShort ? FULL_SNAP_POINTS : TALL_SNAP_POINTS;
  const surfaceStyle = {
    backgroundColor: colors.background,
    boxShadow: `0 0 0 1px ${colors.outline}, ${SHADOW.sheet}`,
  };
  const contentStyle = [styles.content, { paddingBottom: insets.bottom + SPACING.lg }];

  return (
    <Portal>
      <View
        role="dialog"
        // `View` does not map `aria-modal` to this.
        accessibilityViewIsModal={isTopSheet}
        importantForAccessibility={isTopSheet ? 'auto' : 'no-hide-descendants'}
        collapsable={false}
        aria-label={title}
        onAccessibilityEscape={closeSheet}
        style={StyleSheet.absoluteFill}
      >
        <Animated.View style={[StyleSheet.absoluteFill, styles.backdrop, backdropStyle]} />
        {/* A sibling of the backdrop, because a fully transparent view takes no touches on iOS. */}
        <Pressable aria-hidden tabIndex={-1} onPress={closeSheet} style={StyleSheet.absoluteFill} />
        <ThemeContext value={themeName}>
          <SheetContext value={{ title, subtitle, onClose: closeSheet }}>
            <View style={styles.column}>
              <BottomSheet
                ref={sheetRef}
                accessible={false}
                accessibilityRole={null}
                accessibilityLabel={null}
                animatedIndex={snapIndex}
                animationConfigs={ANIMATION_CONFIG}
                snapPoints={isTall ? tallSnapPoints : undefined}
                enableDynamicSizing={!isTall}
                enablePanDownToClose
                // The library holds a draggable list at offset 0 while the sheet opens, which defeats `initialScrollIndex`.
                enableContentPanningGesture={!isTall}
                activeOffsetY={[-SPACING.sm, SPACING.sm]}
                keyboardBlurBehavior="restore"
                topInset={insets.top + SPACING.sm}
                handleComponent={SheetHeader}
                backgroundComponent={null}
                style={[styles.sheet, surfaceStyle]}
                onClose={onClose}
              >
                {isTall ? (
                  <View style={[styles.fill, contentStyle]}>{children}</View>
                ) : (
                  <BottomSheetScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={contentStyle}>
                    {children}
                  </BottomSheetScrollView>
                )}
              </BottomSheet>
            </View>
          </SheetContext>
        </ThemeContext>
      </View>
    </Portal>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  backdrop: { backgroundColor: 'black' },
  column: { flex: 1, alignSelf: 'center', width: '100%', maxWidth: MAX_SHEET_WIDTH, pointerEvents: 'box-none' },
  sheet: { borderTopStartRadius: RADIUS.sheet, borderTopEndRadius: RADIUS.sheet },
  content: { gap: SPACING.md, paddingHorizontal: SPACING.lg },
});
