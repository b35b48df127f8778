import { formatCount, getAllowance, MINUTE_MS, TIER_NAMES, type User } from '@cuelight/domain';
import FileUp from 'lucide-react-native/icons/file-up';
import Ticket from 'lucide-react-native/icons/ticket';
import type { ReactElement } from 'react';
import { useNow } from '../../hooks/useNow';
import { Chip } from '../../ui/Chip';
import { HeroCard } from '../../ui/HeroCard';
import { ProgressBar } from '../../ui/ProgressBar';
import { Row } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { getPlanName, PERIOD_NAMES } from './productText';
import { useDateFormatter } from './useDateFormatter';

function CardHeading({ title, detail }: { title: string; detail: string | null }): ReactElement {
  return (
    <Row justify="space-between" wraps>
      <Text variant="overline" color="primary">
        {title}
      </Text>
      {detail !== null && (
        <Text variant="caption" color="textSecondary">
          {detail}
        </Text>
      )}
    </Row>
  );
}

function Balances({ user: { eventCredits, extraUploads } }: { user: User }): ReactElement | null {
  if (eventCredits === 0 && extraUploads === 0) return null;
  return (
    <Row wraps>
      {eventCredits > 0 && (
        <Chip icon={Ticket} label={`${formatCount(eventCredits, 'event')} to use`} />
      )}
      {extraUploads > 0 && <Chip icon={FileUp} label={formatCount(extraUploads, 'extra upload')} />}
    </Row>
  );
}

export function CurrentPlanCard({ user }: { user: User }): ReactElement {
  const now = useNow(MINUTE_MS);
  const formatDay = useDateFormatter('dayAndMonth');
  const { tier, monthlyLeft, monthlyLimit, resetAt } = getAllowance(user, null, now);

  function describeDate(prefix: string, instant: number | null): string | null {
    return instant === null ? null : `${prefix} ${formatDay(instant)}`;
  }

  if (tier === 'none') {
    const hasLapsed = user.planExpiresAt !== null;
    return (
      <HeroCard>
        <CardHeading title="No plan" detail={describeDate('Ended', user.planExpiresAt)} />
        <Text variant="heading">
          {hasLapsed ? 'Your plan has ended' : 'Pay monthly, or by the event'}
        </Text>
        <Text variant="caption" color="textSecondary">
          {hasLapsed
            ? 'Your jobs, alarms and crew links keep working. New jobs need a plan or an event.'
            : 'Your own jobs need a plan or an event. Joining someone’s crew is always free.'}
        </Text>
        <Balances user={user} />
      </HeroCard>
    );
  }

  const endsAt = user.planRenewsAt === null ? user.planExpiresAt : null;
  const endsBeforeReset = endsAt !== null && (resetAt === null || endsAt <= resetAt);
  const title =
    user.planPeriod === 'none'
      ? TIER_NAMES[tier]
      : `${TIER_NAMES[tier]} · ${PERIOD_NAMES[user.planPeriod]}`;
  return (
    <HeroCard>
      <CardHeading
        title={title}
        detail={endsBeforeReset ? describeDate('Ends', endsAt) : describeDate('Resets', resetAt)}
      />
      <Row
        accessible
        aria-label={`${monthlyLeft} of ${monthlyLimit} uploads left`}
        align="baseline"
        gap="sm"
        wraps
      >
        <Text variant="display" isTabular>
          {monthlyLeft}
        </Text>
        <Text color="textSecondary">{`of ${monthlyLimit} uploads left`}</Text>
      </Row>
      <ProgressBar label="Uploads left this month" fraction={monthlyLeft / monthlyLimit} />
      {user.nextPlan && user.planRenewsAt !== null && (
        <Text variant="caption" weight="semibold" color="warning">
          Changes to {getPlanName(user.nextPlan)} on {formatDay(user.planRenewsAt)}
        </Text>
      )}
      <Balances user={user} />
    </HeroCard>
  );
}
