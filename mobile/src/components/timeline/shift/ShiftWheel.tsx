import { formatShift, formatShiftDirection, LIMITS, SHIFT_STEP_MINUTES } from '@cuelight/domain';
import { radii } from '@cuelight/theme';
import WheelPicker, { withVirtualized } from '@quidone/react-native-wheel-picker';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { createContext, useContext, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useServices } from '../../../hooks/useRuntime';
import { IconButton } from '../../../ui/IconButton';
import { Row } from '../../../ui/Stack';
import { Text } from '../../../ui/Text';
import { createStyles } from '../../../ui/theme';

const VirtualizedWheel = withVirtualized(WheelPicker);

const STEP_HEIGHT = 48;
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

/** Lets a step restyle itself without a new `renderItem`, which would render the whole wheel. */
const SelectedMinutesContext = createContext(0);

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

function Step({ minutes }: { minutes: number }): ReactElement {
  const isSelected = useContext(SelectedMinutesContext) === minutes;
  return (
    <View style={useStyles().step}>
      <Text
        variant={isSelected ? 'title' : 'headline'}
        color={isSelected ? 'primary' : 'text'}
        align="center"
        maxFontSizeMultiplier={1.1}
        isTabular
      >
        {formatShift(minutes)}
      </Text>
    </View>
  );
}

function renderStep({ item }: { item: { value: number } }): ReactElement {
  return <Step minutes={item.value} />;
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
  const restingIndex = steps.findIndex(({ value }) => value === restingMinutes);

  function selectStep(value: number): void {
    if (value !== minutes) haptics.trigger('selection');
    onChange(value);
  }

  function restAtIndex(index: number): void {
    const step = steps[index];
    if (!step) return;
    setRestingMinutes(step.value);
    selectStep(step.value);
  }

  return (
    <Row gap="xs">
      <View style={styles.highlight} />
      <IconButton
        icon={Minus}
        label={`${SHIFT_STEP_MINUTES} minutes earlier`}
        variant="plain"
        color="primary"
        isDisabled={restingIndex === 0}
        onPress={() => restAtIndex(restingIndex - 1)}
      />
      <View
        accessible
        role="slider"
        aria-label="Total shift"
        aria-valuemin={-LIMITS.shiftMinutes}
        aria-valuemax={LIMITS.shiftMinutes}
        aria-valuenow={minutes}
        aria-valuetext={minutes === 0 ? 'No shift' : formatShiftDirection(minutes)}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={({ nativeEvent }) =>
          restAtIndex(restingIndex + (nativeEvent.actionName === 'increment' ? 1 : -1))
        }
        style={styles.wheel}
      >
        <SelectedMinutesContext value={minutes}>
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
            enableScrollByTapOnItem
            renderItem={renderStep}
            renderOverlay={null}
            onValueChanging={({ item }) => selectStep(item.value)}
            onValueChanged={({ index }) => restAtIndex(index)}
          />
        </SelectedMinutesContext>
      </View>
      <IconButton
        icon={Plus}
        label={`${SHIFT_STEP_MINUTES} minutes later`}
        variant="plain"
        color="primary"
        isDisabled={restingIndex === steps.length - 1}
        onPress={() => restAtIndex(restingIndex + 1)}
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
  step: { height: STEP_HEIGHT, justifyContent: 'center' },
}));
