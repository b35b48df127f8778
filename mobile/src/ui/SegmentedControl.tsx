import { radii, spacing } from '@cuelight/theme';
import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Text } from './Text';
import { createStyles } from './theme';
import { Touchable } from './Touchable';

export interface Segment<Value> {
  value: Value;
  label: string;
  accessibilityLabel?: string;
}

interface SegmentedControlProps<Value> {
  label: string;
  segments: readonly Segment<Value>[];
  value: Value | null;
  onChange(value: Value): void;
  /** `tab` switches the content below it; `radio` sets a value. */
  role?: 'tab' | 'radio';
}

export function SegmentedControl<Value extends string | number>({
  label,
  segments,
  value,
  onChange,
  role = 'radio',
}: SegmentedControlProps<Value>): ReactElement {
  const styles = useStyles();
  // With enlarged text a long label needs more than an equal share of the width.
  const hasEqualWidths = useWindowDimensions().fontScale <= 1;
  return (
    <View role={role === 'tab' ? 'tablist' : 'radiogroup'} aria-label={label} style={styles.track}>
      {segments.map((segment) => {
        const isSelected = segment.value === value;
        return (
          <Touchable
            key={segment.value}
            role={role}
            aria-label={segment.accessibilityLabel ?? segment.label}
            {...(role === 'tab' ? { 'aria-selected': isSelected } : { 'aria-checked': isSelected })}
            onPress={() => onChange(segment.value)}
            style={[styles.target, hasEqualWidths && styles.equalWidth]}
          >
            <View style={[styles.segment, isSelected && styles.selected]}>
              <Text
                variant="label"
                weight={isSelected ? 'bold' : 'semibold'}
                color={isSelected ? 'text' : 'textSecondary'}
                align="center"
                maxFontSizeMultiplier={1.4}
              >
                {segment.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  track: {
    flexDirection: 'row',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.button,
    backgroundColor: colors.surfaceMuted,
  },
  target: { flexGrow: 1, flexShrink: 1, paddingVertical: spacing.xs },
  equalWidth: { flexBasis: 0 },
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.small,
  },
  selected: { backgroundColor: colors.surfaceRaised, boxShadow: `0 1px 4px ${colors.shadow}` },
}));
