import { DAY_MS, HOUR_MS } from '@cuelight/domain';
import Hourglass from 'lucide-react-native/icons/hourglass';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { useNow } from '../../hooks/useNow';
import { useDevice } from '../../hooks/useRuntime';
import { useSession } from '../../hooks/useSession';
import { ErrorNotice, Notice } from '../../ui/Notice';
import { getProductName } from './productText';
import type { Checkout } from './useCheckout';

/** The stores report nothing when a pending payment is declined or expires. */
const INCOMPLETE_NOTICE_DURATION_MS = 3 * DAY_MS;

interface CheckoutNoticeProps {
  checkout: Checkout;
  /** Without prices, the screen itself says that it is offline. */
  hasPrices: boolean;
}

/** The one thing that most affects buying now, if any. */
export function CheckoutNotice({ checkout, hasPrices }: CheckoutNoticeProps): ReactElement | null {
  const isOnline = useDevice((state) => state.isOnline);
  const purchase = useStore(useSession().billing.store, (state) => state.incompletePurchase);
  const now = useNow(HOUR_MS);

  if (isOnline && checkout.errorMessage !== null)
    return <ErrorNotice message={checkout.errorMessage} />;
  if (!purchase || now > purchase.startedAt + INCOMPLETE_NOTICE_DURATION_MS) {
    return isOnline || !hasPrices ? null : (
      <Notice icon={CloudOff} message="You’re offline. Connect to buy or restore." />
    );
  }

  const name = getProductName(purchase.productId);
  const messages = {
    pending: `Your payment for ${name} is waiting for the store’s approval.`,
    unconfirmed: `You paid for ${name}, and we’re still confirming it. You won’t be charged twice.`,
  };
  const label = checkout.activeOperation === 'complete' ? 'Checking…' : 'Check now';
  return (
    <Notice
      tone="warning"
      icon={Hourglass}
      message={messages[purchase.status]}
      action={isOnline ? { label, onPress: checkout.completePurchases } : undefined}
    />
  );
}
