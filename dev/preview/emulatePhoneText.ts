import { use, type ReactNode } from 'react';
import { StyleSheet, Text, TextInput, type TextProps, type TextStyle } from 'react-native';
import { useStore } from 'zustand';

import { deviceStore } from './deviceStore';
import { LayoutDirectionContext } from './DirectionView';

type RenderFunction = (props: TextProps, ref: unknown) => ReactNode;

const MIRRORED_ALIGNMENTS: Partial<Record<string, TextStyle>> = {
  left: { textAlign: 'right' },
  right: { textAlign: 'left' },
};

function useScaledFontStyle({ style, allowFontScaling = true, maxFontSizeMultiplier }: TextProps): TextStyle {
  const fontScale = useStore(deviceStore, (settings) => settings.fontScale);
  const scale = allowFontScaling ? Math.min(fontScale, maxFontSizeMultiplier ?? Infinity) : 1;
  const { fontSize, lineHeight } = StyleSheet.flatten(style) ?? {};
  return { fontSize: fontSize && fontSize * scale, lineHeight: lineHeight && lineHeight * scale };
}

function usePhoneTextStyle(props: TextProps): TextStyle {
  const { textAlign = 'auto' } = StyleSheet.flatten(props.style) ?? {};
  const isMirrored = use(LayoutDirectionContext) === 'rtl';
  return { ...useScaledFontStyle(props), ...(isMirrored && MIRRORED_ALIGNMENTS[textAlign]) };
}

/** Appends the result of `useExtraStyle` to the style of a react-native-web `forwardRef` component. */
function appendStyle(component: object, useExtraStyle: (props: TextProps) => TextStyle): void {
  const renderOriginal: RenderFunction = Reflect.get(component, 'render');
  const StyledText: RenderFunction = (props, ...otherArguments) =>
    renderOriginal({ ...props, style: [props.style, useExtraStyle(props)] }, ...otherArguments);
  Reflect.set(component, 'render', StyledText);
}

/** Gives browser text what a phone has: the system's text size, and `left` as the start of the layout direction. */
export function emulatePhoneText(): void {
  appendStyle(Text, usePhoneTextStyle);
  appendStyle(TextInput, useScaledFontStyle);
}
