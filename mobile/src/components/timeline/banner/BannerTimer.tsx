import { formatTimeRemaining, SECOND_MS } from '@cuelight/domain';
import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { useClockSelector } from '../../../hooks/useNow';
import { Column } from '../../../ui/Stack';
import { Text } from '../../../ui/Text';

/** The length of "59:59". Longer text takes a smaller size, to leave room for the title. */
const SHORT_TIMER_LENGTH = 5;
/** In points, whatever the text size: large text must not make the timer smaller. */
const MINIMUM_WIDTH_FOR_LARGE_TIMER = 360;

interface BannerTimerProps {
  target: number;
  caption: string | null;
  timeZone: string;
  isUrgent: boolean;
}

/** The only component of the timeline that renders every second. */
export function BannerTimer({
  target,
  caption,
  timeZone,
  isUrgent,
}: BannerTimerProps): ReactElement {
  const remaining = useClockSelector(SECOND_MS, (now) =>
    formatTimeRemaining(now, target, timeZone),
  );
  const { width } = useWindowDimensions();
  const isLarge = width >= MINIMUM_WIDTH_FOR_LARGE_TIMER && remaining.length <= SHORT_TIMER_LENGTH;
  return (
    <Column align="flex-end">
      <Text
        role="timer"
        variant={isLarge ? 'countdown' : 'display'}
        color={isUrgent ? 'warning' : 'text'}
        maxFontSizeMultiplier={1}
        isTabular
      >
        {remaining}
      </Text>
      {caption && (
        <Text variant="caption" color="textSecondary" maxFontSizeMultiplier={1.3}>
          {caption}
        </Text>
      )}
    </Column>
  );
}
