import { radii, spacing, type ColorName } from '@cuelight/theme';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { Icon, type IconSource } from './Icon';
import { Text } from './Text';
import { useColors } from './theme';
import { Touchable } from './Touchable';

interface ButtonColors {
  foreground: ColorName;
  background?: ColorName;
  border?: ColorName;
}

const VARIANTS = {
  primary: { foreground: 'onPrimary', background: 'primary' },
  soft: { foreground: 'primary', background: 'primaryContainer' },
  outline: { foreground: 'text', background: 'surface', border: 'border' },
  inverse: { foreground: 'surface', background: 'text' },
  apple: { foreground: 'onApple', background: 'apple' },
  destructive: { foreground: 'error', background: 'errorContainer' },
  text: { foreground: 'primary' },
} satisfies Record<string, ButtonColors>;

interface ButtonProps {
  label: string;
  onPress(): void;
  variant?: keyof typeof VARIANTS;
  /** A compact button is a pill for headers and rows. */
  isCompact?: boolean;
  icon?: IconSource;
  isLoading?: boolean;
  isDisabled?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  isCompact,
  icon,
  isLoading,
  isDisabled,
  accessibilityLabel,
  style,
}: ButtonProps): ReactElement {
  const colors = useColors();
  const { foreground, background, border }: ButtonColors = VARIANTS[variant];
  return (
    <Touchable
      aria-label={accessibilityLabel ?? label}
      aria-busy={isLoading}
      disabled={isDisabled}
      onPress={isLoading ? undefined : () => onPress()}
      style={[
        styles.button,
        isCompact ? styles.compact : styles.regular,
        background ? { backgroundColor: colors[background] } : styles.flush,
        border && { borderWidth: 1, borderColor: colors[border] },
        style,
      ]}
    >
      {isLoading && <ActivityIndicator aria-hidden color={colors[foreground]} />}
      {!isLoading && icon && <Icon source={icon} size={isCompact ? 18 : 20} color={foreground} />}
      <Text
        variant={isCompact ? 'body' : 'headline'}
        weight={background ? 'bold' : 'semibold'}
        color={foreground}
        align="center"
        maxFontSizeMultiplier={isCompact && background ? 1.3 : 1.5}
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
  },
  regular: { minHeight: 52, paddingVertical: spacing.sm, borderRadius: radii.button },
  compact: { borderRadius: radii.pill },
  flush: { paddingHorizontal: spacing.xs },
  label: { flexShrink: 1 },
});
