import { getActiveTier, isSubscription } from '@cuelight/domain';
import type { SessionContext } from '../SessionContext';

/** True when a renewing plan belongs to another store account, where a new one cannot replace it. */
export async function isPlanBilledElsewhere({
  account,
  services,
}: SessionContext): Promise<boolean> {
  const { user } = account.getState();
  if (!user || user.planRenewsAt === null || getActiveTier(user, services.clock.now()) === 'none')
    return false;
  const transactions = await services.billing.currentEntitlements();
  return !transactions.some(({ receipt }) => isSubscription(receipt.productId));
}
