import { radii, spacing } from '@cuelight/theme';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from '../../ui/Text';
import { createStyles } from '../../ui/theme';

interface TimeBoxProps {
  /** `null` offers "Add time". */
  time: string | null;
  isStruck?: boolean;
}

export function TimeBox({ time, isStruck }: TimeBoxProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.box, time === null ? styles.empty : styles.filled]}>
      {time === null ? (
        <Text variant="label" weight="bold" color="primary">
          Add time
        </Text>
      ) : (
        <Text
          weight="bold"
          color={isStruck ? 'textSecondary' : 'text'}
          isTabular
          isStruck={isStruck}
        >
          {time}
        </Text>
      )}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  box: {
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: 80,
    minHeight: 38,
    paddingHorizontal: spacing.xs + 2,
    borderRadius: radii.small,
  },
  filled: { backgroundColor: colors.surfaceMuted },
  empty: { borderWidth: 1, borderStyle: 'dashed', borderColor: colors.primary },
}));
