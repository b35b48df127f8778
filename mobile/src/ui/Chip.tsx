import { radii, spacing } from '@cuelight/theme';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconSource } from './Icon';
import { Text } from './Text';
import { TONES, useColors, type Tone } from './theme';

interface ChipProps {
  label: string;
  icon?: IconSource;
  tone?: Tone;
}

export function Chip({ label, icon, tone = 'neutral' }: ChipProps): ReactElement {
  const colors = useColors();
  const { foreground, background } = TONES[tone];
  return (
    <View style={[styles.chip, { backgroundColor: colors[background] }]}>
      {icon && <Icon source={icon} size={14} color={foreground} />}
      <Text maxFontSizeMultiplier={1.5} variant="label" color={foreground} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    maxWidth: '100%',
    gap: 5,
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
    borderRadius: radii.button,
  },
  label: { flexShrink: 1 },
});
