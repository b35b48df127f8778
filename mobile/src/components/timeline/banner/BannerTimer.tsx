import { formatTimeRemaining, SECOND_MS } from '@cuelight/domain';
import type { ReactElement } from 'react';
import { useIsNarrowLayout } from '../../../hooks/useIsNarrowLayout';
import { useClockSelector } from '../../../hooks/useNow';
import { Column } from '../../../ui/Stack';
import { Text } from '../../../ui/Text';

/** The length of "59:59". Longer text takes a smaller size, to leave room for the title. */
const SHORT_TIMER_LENGTH = 5;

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
  const isNarrow = useIsNarrowLayout();
  return (
    <Column align="flex-end">
      <Text
        role="timer"
        variant={isNarrow || remaining.length > SHORT_TIMER_LENGTH ? 'display' : 'countdown'}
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
