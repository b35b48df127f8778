import { getActiveTier, MINUTE_MS, type User } from '@cuelight/domain';
import CreditCard from 'lucide-react-native/icons/credit-card';
import ExternalLink from 'lucide-react-native/icons/external-link';
import type { ReactElement } from 'react';
import { useNow } from '../../hooks/useNow';
import { useServices } from '../../hooks/useRuntime';
import { Icon } from '../../ui/Icon';
import { ListGroup } from '../../ui/ListGroup';
import { ListRow } from '../../ui/ListRow';
import { getPlanName } from './productText';
import { useDateFormatter } from './useDateFormatter';

function describeBilling(user: User, now: number, formatDay: (instant: number) => string): string {
  const endsAt = user.planRenewsAt ?? user.planExpiresAt;
  if (getActiveTier(user, now) === 'none') return 'Check your payment method in the store';
  if (endsAt === null) return 'Change or cancel it in the store';
  const date = formatDay(endsAt);
  if (user.planRenewsAt === null) return `Cancelled, ends ${date}`;
  return user.nextPlan ? `Renews ${date} as ${getPlanName(user.nextPlan)}` : `Renews ${date}`;
}

/** Shows nothing to a user who has never had a plan. */
export function ManageSubscriptionRow({ user }: { user: User }): ReactElement | null {
  const { links } = useServices();
  const now = useNow(MINUTE_MS);
  const formatDay = useDateFormatter('shortWithYear');
  if (user.planTier === 'none' && user.planExpiresAt === null) return null;
  return (
    <ListGroup>
      <ListRow
        icon={CreditCard}
        title="Manage subscription"
        subtitle={describeBilling(user, now, formatDay)}
        trailing={<Icon source={ExternalLink} size={18} color="textSecondary" />}
        onPress={() => void links.openSubscriptions()}
      />
    </ListGroup>
  );
}
