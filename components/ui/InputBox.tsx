import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { use, useState, type ReactNode } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';

import { RADIUS, SPACING } from '@/constants/layout';
import { getTextStyle, type TextVariant } from '@/constants/typography';
import { SheetContext } from '@/context/SheetContext';
import { useLocale } from '@/hooks/useLocale';
import { useTheme } from '@/hooks/useTheme';
import { getTextDirection } from '@/lib/i18n/bidi';
import { getParagraphScript } from '@/lib/i18n/scripts';

export interface InputBoxProps extends TextInputProps {
  value: string;
  onChangeText: (text: string) => void;
  /** Read by screen readers. */
  label: string;
  variant?: TextVariant;
  hasError?: boolean;
  leading?: ReactNode;
  trailing?: ReactNode;
}

/** The bordered input of `TextField` and `SearchField`. Its font and direction follow the typed script. */
export function InputBox({ label, variant = 'body', hasError, leading, trailing, style, ...props }: InputBoxProps) {
  const { colors, isDark } = useTheme();
  const { direction } = useLocale();
  const [isFocused, setIsFocused] = useState(false);
  const Input = use(SheetContext) ? BottomSheetTextInput : TextInput;

  const writingDirection = getTextDirection(props.value) ?? direction;
  const { lineHeight, ...fontStyle } = getTextStyle(variant, getParagraphScript(props.value || label));
  const restingBorderColor = isFocused ? colors.accent : colors.outline;
  const boxStyle = { backgroundColor: colors.surface, borderColor: hasError ? colors.error : restingBorderColor };

  return (
    <View style={[styles.box, boxStyle]}>
      {leading ? <View style={styles.leading}>{leading}</View> : null}
      <Input
        {...props}
        aria-label={label}
        placeholderTextColor={colors.textSecondary}
        cursorColor={colors.accent}
        keyboardAppearance={isDark ? 'dark' : 'light'}
        onFocus={(event) => {
          setIsFocused(true);
          props.onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          props.onBlur?.(event);
        }}
        style={[
          styles.input,
          fontStyle,
          // iOS shifts the text of a single-line input that has a line height.
          props.multiline && { lineHeight, verticalAlign: 'top' },
          // Unlike those of a `Text`, an input's `left` and `right` are physical.
          { color: colors.textPrimary, writingDirection, textAlign: writingDirection === 'rtl' ? 'right' : 'left' },
          style,
        ]}
      />
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  box: { flexDirection: 'row', alignItems: 'center', borderWidth: 1, borderRadius: RADIUS.card },
  leading: { paddingStart: SPACING.md },
  input: { flex: 1, minWidth: 0, minHeight: 46, paddingHorizontal: SPACING.md, paddingVertical: SPACING.sm },
});
