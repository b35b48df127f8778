import {
  fontFamilies,
  textVariants,
  type ColorName,
  type FontWeight,
  type TextVariant,
} from '@cuelight/theme';
import type { ReactElement } from 'react';
import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native';
import { useColors } from './theme';

export const MAXIMUM_FONT_SCALE = 2;

/** Text that is already large grows less, as the system's own titles do. */
const MAXIMUM_FONT_SCALES: Partial<Record<TextVariant, number>> = {
  countdown: 1.2,
  display: 1.3,
  title: 1.5,
  heading: 1.6,
};

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  weight?: FontWeight;
  align?: 'left' | 'center' | 'right';
  /** Equal-width digits. Use it for every time. */
  isTabular?: boolean;
  isStruck?: boolean;
}

export function Text({
  variant = 'body',
  color = 'text',
  weight,
  align,
  isTabular,
  isStruck,
  style,
  ...props
}: TextProps): ReactElement {
  const colors = useColors();
  return (
    <NativeText
      maxFontSizeMultiplier={MAXIMUM_FONT_SCALES[variant] ?? MAXIMUM_FONT_SCALE}
      style={[
        textVariants[variant],
        { color: colors[color] },
        weight && { fontFamily: fontFamilies[weight] },
        align && { textAlign: align },
        isTabular && styles.tabular,
        isStruck && styles.struck,
        style,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  tabular: { fontVariant: ['tabular-nums'] },
  struck: { textDecorationLine: 'line-through' },
});
