import { Children, type ReactNode } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';

import type { ColorName } from '@/constants/colors';
import { getFontFamily, getTextStyle, type TextVariant } from '@/constants/typography';
import { useLocale } from '@/hooks/useLocale';
import { useTheme } from '@/hooks/useTheme';
import { getTextDirection } from '@/lib/i18n/bidi';
import { getParagraphScript, splitScriptRuns, type Script } from '@/lib/i18n/scripts';

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  /** `start` and `end` follow the interface. `script` follows the text, for paragraphs such as notes and snippets. */
  align?: 'start' | 'center' | 'end' | 'script';
  /** Multiplies the variant's size. */
  scale?: number;
  /** The text that decides direction and metrics, when `children` contains elements. */
  plainText?: string;
}

/** Sets each run of `text` in the font of its script. A run in `inheritedScript` needs no element. */
function renderScriptRuns(text: string, variant: TextVariant, inheritedScript: Script): ReactNode[] {
  return splitScriptRuns(text).map((run, index) =>
    run.script === inheritedScript ? (
      run.text
    ) : (
      <Text key={index} style={{ fontFamily: getFontFamily(variant, run.script) }}>
        {run.text}
      </Text>
    ),
  );
}

/** All text goes through this component, which takes font, metrics and direction from the text's own script. */
export function AppText({
  variant = 'body',
  color = 'textPrimary',
  align = 'start',
  scale,
  plainText,
  style,
  children,
  ...textProps
}: AppTextProps) {
  const { colors } = useTheme();
  const { direction } = useLocale();
  const text = plainText ?? (typeof children === 'string' ? children : '');
  const script = getParagraphScript(text);
  const writingDirection = getTextDirection(text) ?? direction;
  const scriptAlignment = writingDirection === direction ? 'start' : 'end';

  return (
    <Text
      {...textProps}
      style={[
        alignmentStyles[align === 'script' ? scriptAlignment : align],
        getTextStyle(variant, script, scale),
        { color: colors[color], writingDirection },
        style,
      ]}
    >
      {Children.map(children, (child) =>
        typeof child === 'string' ? renderScriptRuns(child, variant, script) : child,
      )}
    </Text>
  );
}

// On a phone, `left` and `right` of a `Text` are the start and end of the layout direction.
const alignmentStyles = StyleSheet.create({
  start: { textAlign: 'left' },
  center: { textAlign: 'center' },
  end: { textAlign: 'right' },
});
