import { radii, spacing } from '@cuelight/theme';
import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { createStyles } from './theme';
import { Touchable } from './Touchable';

export interface CardProps extends ViewProps {
  onPress?(): void;
  isSelected?: boolean;
  /** For rows that bring their own padding. */
  isFlush?: boolean;
}

export function Card({
  onPress,
  isSelected,
  isFlush,
  style,
  children,
  ...props
}: CardProps): ReactElement {
  const styles = useStyles();
  const cardStyle = [styles.card, !isFlush && styles.padded, isSelected && styles.selected, style];
  return onPress ? (
    <Touchable onPress={() => onPress()} style={cardStyle} {...props}>
      {children}
    </Touchable>
  ) : (
    <View style={cardStyle} {...props}>
      {children}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  card: {
    backgroundColor: colors.surface,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    boxShadow: `0 3px 10px ${colors.shadow}`,
  },
  padded: { padding: spacing.lg },
  selected: { borderColor: colors.primary },
}));
