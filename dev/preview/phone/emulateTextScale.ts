import type { ReactNode } from 'react';
import { Dimensions, StyleSheet, Text, TextInput, type TextProps } from 'react-native';

interface ForwardRefComponent {
  render(props: TextProps, ref: unknown): ReactNode;
}

function scaleTextProps(props: TextProps, textScale: number): TextProps {
  if (props.allowFontScaling === false) return props;
  const scale = Math.min(textScale, props.maxFontSizeMultiplier || Infinity);
  const { fontSize, lineHeight } = StyleSheet.flatten(props.style) ?? {};
  const scaledStyle = {
    ...(fontSize && { fontSize: fontSize * scale }),
    ...(lineHeight && { lineHeight: lineHeight * scale }),
  };
  return { ...props, style: [props.style, scaledStyle] };
}

/**
 * react-native-web has no text size setting. This applies one as a phone does: to font sizes and
 * line heights, up to `maxFontSizeMultiplier`, and to the `fontScale` that layouts read.
 */
export function emulateTextScale(textScale: number): void {
  for (const component of [Text, TextInput] as unknown as ForwardRefComponent[]) {
    const { render } = component;
    component.render = (props, ref) => render(scaleTextProps(props, textScale), ref);
  }

  function applyFontScale(): void {
    Dimensions.get('window').fontScale = textScale;
  }
  applyFontScale();
  Dimensions.addEventListener('change', applyFontScale);
}
