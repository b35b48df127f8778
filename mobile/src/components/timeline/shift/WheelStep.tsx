import { formatShift, SHIFT_STEP_MINUTES } from '@cuelight/domain';
import { createContext, useContext, type ReactElement } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import { Text } from '../../../ui/Text';

export const STEP_HEIGHT = 44;

interface WheelSelection {
  minutes: number;
  onPress(minutes: number): void;
}

/** Lets a step follow the selection without a new render function for the wheel's list. */
export const WheelSelectionContext = createContext<WheelSelection | null>(null);

/** A screen reader adjusts the whole wheel, so a step is not focusable. */
export function WheelStep({ minutes }: { minutes: number }): ReactElement {
  const selection = useContext(WheelSelectionContext);
  const distance = Math.abs(minutes - (selection?.minutes ?? 0));
  const unselectedVariant = distance <= SHIFT_STEP_MINUTES ? 'headline' : 'caption';
  return (
    <Pressable
      accessible={false}
      tabIndex={-1}
      onPress={() => selection?.onPress(minutes)}
      style={styles.step}
    >
      <Text
        variant={distance === 0 ? 'title' : unselectedVariant}
        weight={distance === 0 ? 'bold' : 'medium'}
        color={distance === 0 ? 'primary' : 'textSecondary'}
        align="center"
        maxFontSizeMultiplier={1.2}
        isTabular
      >
        {formatShift(minutes)}
      </Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({ step: { height: STEP_HEIGHT, justifyContent: 'center' } });
