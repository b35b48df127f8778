import { radii, spacing } from '@cuelight/theme';
import { useEffect, type ReactElement } from 'react';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { useSession } from '../../hooks/useSession';
import { createStyles } from '../../ui/theme';

/** Each bar's share of the full height at the loudest level. */
const BAR_WEIGHTS = [
  0.15, 0.3, 0.55, 0.35, 0.8, 0.5, 1, 0.7, 0.4, 0.85, 0.55, 0.9, 0.35, 0.6, 0.3, 0.15,
];
const BAR_WIDTH = 4;
const MAXIMUM_BAR_HEIGHT = 40;
const LEVEL_TRANSITION_MS = 90;

function Bar({ weight, level }: { weight: number; level: SharedValue<number> }): ReactElement {
  const heightStyle = useAnimatedStyle(() => ({
    height: BAR_WIDTH + (MAXIMUM_BAR_HEIGHT - BAR_WIDTH) * weight * level.get(),
  }));
  return <Animated.View style={[useStyles().bar, heightStyle]} />;
}

/** Follows the microphone's level on the UI thread, without rendering again. */
export function LevelBars(): ReactElement {
  const { volume } = useSession().notes.composer;
  const level = useSharedValue(volume.getState().level);
  useEffect(
    () =>
      volume.subscribe((state) =>
        level.set(withTiming(state.level, { duration: LEVEL_TRANSITION_MS })),
      ),
    [volume, level],
  );
  return (
    <View aria-hidden style={useStyles().bars}>
      {BAR_WEIGHTS.map((weight, index) => (
        <Bar key={index} weight={weight} level={level} />
      ))}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  bars: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    height: MAXIMUM_BAR_HEIGHT,
    gap: spacing.xs,
  },
  bar: { width: BAR_WIDTH, borderRadius: radii.pill, backgroundColor: colors.primary },
}));
