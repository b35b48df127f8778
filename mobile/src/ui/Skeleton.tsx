import { radii, spacing } from '@cuelight/theme';
import { useEffect, type ReactElement } from 'react';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { createStyles } from './theme';

const PULSE_DURATION_MS = 800;

/** Pulsing blocks, one for each height, that stand in for loading content. */
export function Skeleton({
  heights = [132, 88, 88, 88],
}: {
  heights?: readonly number[];
}): ReactElement {
  const styles = useStyles();
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.45, { duration: PULSE_DURATION_MS }), -1, true));
  }, [opacity]);

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label="Loading"
      style={[styles.list, pulseStyle]}
    >
      {heights.map((height, index) => (
        <View key={index} style={[styles.block, { height }]} />
      ))}
    </Animated.View>
  );
}

const useStyles = createStyles((colors) => ({
  list: { gap: spacing.md },
  block: { borderRadius: radii.card, backgroundColor: colors.border },
}));
