import {
  formatCount,
  formatDate,
  getAllowance,
  getLocalDate,
  MINUTE_MS,
  type Job,
  type User,
} from '@cuelight/domain';
import type { ReactElement } from 'react';
import { useNow } from '../../hooks/useNow';
import { useDevice } from '../../hooks/useRuntime';
import { HeroCard } from '../../ui/HeroCard';
import { Row } from '../../ui/Stack';
import { Text } from '../../ui/Text';

interface AllowanceCardProps {
  user: User;
  job: Job | null;
  uploadsLeft: number;
}

export function AllowanceCard({ user, job, uploadsLeft }: AllowanceCardProps): ReactElement {
  const timeZone = useDevice((state) => state.timeZone);
  const { tier, resetAt } = getAllowance(user, job, useNow(MINUTE_MS));
  const isEventCreditSpent = job === null && tier === 'none';
  return (
    <HeroCard>
      <Row justify="space-between" wraps>
        <Text variant="overline" color="primary">
          Your allowance
        </Text>
        {resetAt !== null && (
          <Text variant="caption" color="textSecondary">
            Resets {formatDate(getLocalDate(resetAt, timeZone), 'dayAndMonth')}
          </Text>
        )}
      </Row>
      <Text variant="title" isTabular>
        {formatCount(uploadsLeft, 'upload')} left
      </Text>
      <Text variant="caption" color="textSecondary">
        {isEventCreditSpent
          ? 'This starts the event you bought. A sheet we can’t read uses nothing.'
          : 'A sheet we can’t read doesn’t count.'}
      </Text>
    </HeroCard>
  );
}
