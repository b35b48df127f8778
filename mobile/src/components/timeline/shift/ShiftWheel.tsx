import { formatShiftDirection, LIMITS, SHIFT_STEP_MINUTES } from '@cuelight/domain';
import { radii } from '@cuelight/theme';
import WheelPicker, {
  withVirtualized,
  type RenderItemContainerProps,
} from '@quidone/react-native-wheel-picker';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useRef, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useServices } from '../../../hooks/useRuntime';
import { IconButton } from '../../../ui/IconButton';
import { Row } from '../../../ui/Stack';
import { createStyles } from '../../../ui/theme';
import { STEP_HEIGHT, WheelSelectionContext, WheelStep } from './WheelStep';

const VirtualizedWheel = withVirtualized(WheelPicker);

const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

/** Every multiple of the step, and `initialMinutes`, which "Starts now" can leave between two. */
function listSteps(initialMinutes: number): { value: number }[] {
  const multiples = Array.from(
    { length: (2 * LIMITS.shiftMinutes) / SHIFT_STEP_MINUTES + 1 },
    (_, index) => index * SHIFT_STEP_MINUTES - LIMITS.shiftMinutes,
  );
  return [...new Set([...multiples, initialMinutes])]
    .sort((first, second) => first - second)
    .map((value) => ({ value }));
}

function renderStep({ key, item }: RenderItemContainerProps<{ value: number }>): ReactElement {
  return <WheelStep key={key} minutes={item.value} />;
}

interface ShiftWheelProps {
  /** Remount the wheel, with a `key`, to change it from outside. */
  minutes: number;
  isCompact: boolean;
  onChange(minutes: number): void;
}

export function ShiftWheel({ minutes, isCompact, onChange }: ShiftWheelProps): ReactElement {
  const styles = useStyles();
  const { haptics } = useServices();
  const [steps] = useState(() => listSteps(minutes));
  // The wheel scrolls to its `value`, so that must not follow `minutes` during a drag.
  const [restingMinutes, setRestingMinutes] = useState(minutes);
  // While the wheel scrolls to a tapped value, the steps that it passes are not selections.
  const tappedMinutes = useRef<number | null>(null);
  const index = steps.findIndex(({ value }) => value === minutes);

  function selectMinutes(value: number): void {
    if (value !== minutes) haptics.trigger('selection');
    onChange(value);
  }

  function scrollToMinutes(value: number | undefined): void {
    if (value === undefined || value === minutes) return;
    tappedMinutes.current = value;
    setRestingMinutes(value);
    selectMinutes(value);
  }

  function handleScroll(value: number): void {
    if (tappedMinutes.current === null) selectMinutes(value);
    else if (tappedMinutes.current === value) tappedMinutes.current = null;
  }

  function handleScrollEnd(value: number): void {
    if (tappedMinutes.current !== null) return;
    setRestingMinutes(value);
    selectMinutes(value);
  }

  function stepBy(stepCount: number): void {
    scrollToMinutes(steps[index + stepCount]?.value);
  }

  return (
    <Row gap="xs">
      <View style={styles.highlight} />
      <IconButton
        icon={Minus}
        label={`${SHIFT_STEP_MINUTES} minutes earlier`}
        variant="plain"
        color="primary"
        isDisabled={index === 0}
        onPress={() => stepBy(-1)}
      />
      <View
        accessible
        // `role="slider"` gives no adjustable trait on iOS.
        accessibilityRole="adjustable"
        aria-label="Total shift"
        aria-valuemin={-LIMITS.shiftMinutes}
        aria-valuemax={LIMITS.shiftMinutes}
        aria-valuenow={minutes}
        aria-valuetext={minutes === 0 ? 'No shift' : formatShiftDirection(minutes)}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={({ nativeEvent }) =>
          stepBy(nativeEvent.actionName === 'increment' ? 1 : -1)
        }
        onTouchMove={() => (tappedMinutes.current = null)}
        style={styles.wheel}
      >
        <WheelSelectionContext value={{ minutes, onPress: scrollToMinutes }}>
          <VirtualizedWheel
            testID="shift-wheel"
            data={steps}
            value={restingMinutes}
            width="100%"
            itemHeight={STEP_HEIGHT}
            visibleItemCount={isCompact ? 3 : 5}
            initialNumToRender={5}
            maxToRenderPerBatch={10}
            windowSize={7}
            renderItemContainer={renderStep}
            renderOverlay={null}
            onValueChanging={({ item }) => handleScroll(item.value)}
            onValueChanged={({ item }) => handleScrollEnd(item.value)}
          />
        </WheelSelectionContext>
      </View>
      <IconButton
        icon={Plus}
        label={`${SHIFT_STEP_MINUTES} minutes later`}
        variant="plain"
        color="primary"
        isDisabled={index === steps.length - 1}
        onPress={() => stepBy(1)}
      />
    </Row>
  );
}

const useStyles = createStyles((colors) => ({
  highlight: {
    position: 'absolute',
    left: 0,
    right: 0,
    height: STEP_HEIGHT + 2,
    borderRadius: radii.button,
    backgroundColor: colors.primaryContainer,
  },
  wheel: { flex: 1, overflow: 'hidden' },
}));
