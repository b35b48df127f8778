import { spacing } from '@cuelight/theme';
import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps, type ViewStyle } from 'react-native';

interface StackProps extends ViewProps {
  gap?: keyof typeof spacing;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  /** Takes the free space of its parent. */
  fills?: boolean;
  wraps?: boolean;
}

export function Column({
  gap,
  align,
  justify,
  fills,
  wraps,
  style,
  ...props
}: StackProps): ReactElement {
  const layout = { gap: gap && spacing[gap], alignItems: align, justifyContent: justify };
  return <View style={[layout, fills && styles.fill, wraps && styles.wrap, style]} {...props} />;
}

export function Row({ gap = 'sm', align = 'center', style, ...props }: StackProps): ReactElement {
  return <Column gap={gap} align={align} style={[styles.row, style]} {...props} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  fill: { flex: 1 },
  wrap: { flexWrap: 'wrap' },
});
