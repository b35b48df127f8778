import { applyEventCreditCallable, isSubscription, type ProductId } from '@cuelight/domain';
import { useState } from 'react';
import { useRequest } from '../../hooks/useRequest';
import { useSession } from '../../hooks/useSession';
import { isPlanBilledElsewhere } from '../../store/billing/isPlanBilledElsewhere';
import { useConfirm } from '../../ui/ConfirmProvider';
import { useToast } from '../../ui/ToastProvider';
import { getDeferralMessage, getGrantMessage } from './productText';

type Operation = ProductId | 'restore' | 'complete' | 'applyCredit';

/** The purchase actions of one screen, which run one at a time and share one error. */
export interface Checkout {
  activeOperation: Operation | null;
  errorMessage: string | null;
  buyProduct(productId: ProductId): void;
  restorePurchases(): void;
  completePurchases(): void;
  applyEventCredit(): void;
}

/** An event that is bought or applied goes to the job `jobId`, if there is one. */
export function useCheckout(jobId?: string): Checkout {
  const session = useSession();
  const confirm = useConfirm();
  const showToast = useToast();
  const request = useRequest();
  const [lastOperation, setLastOperation] = useState<Operation | null>(null);

  function startOperation(operation: Operation, action: () => Promise<void>): void {
    void request.run(() => {
      setLastOperation(operation);
      return action();
    });
  }

  async function applyEventCredit(): Promise<void> {
    if (jobId !== undefined) await session.callFunction(applyEventCreditCallable, { jobId });
  }

  async function confirmSecondPlan(): Promise<boolean> {
    if (!(await isPlanBilledElsewhere(session))) return true;
    return confirm({
      title: 'You already pay for a plan',
      message:
        'It’s billed to a different store account. Change it there, or you’ll pay for both plans.',
      confirmLabel: 'Subscribe anyway',
    });
  }

  async function buyProduct(productId: ProductId): Promise<void> {
    if (isSubscription(productId) && !(await confirmSecondPlan())) return;
    const outcome = await session.billing.purchaseProduct(productId);
    if (outcome === 'deferred' && isSubscription(productId))
      showToast({ message: getDeferralMessage(productId) });
    if (outcome !== 'granted') return;
    if (productId === 'event') await applyEventCredit();
    session.services.haptics.trigger('success');
    showToast({ message: getGrantMessage(productId) });
  }

  async function restorePurchases(): Promise<void> {
    const hasPurchases = await session.billing.restorePurchases();
    showToast({
      message: hasPurchases ? 'Purchases restored' : 'This store account has nothing to restore',
    });
  }

  return {
    activeOperation: request.isPending ? lastOperation : null,
    errorMessage: request.errorMessage,
    buyProduct: (productId) => startOperation(productId, () => buyProduct(productId)),
    restorePurchases: () => startOperation('restore', restorePurchases),
    completePurchases: () => startOperation('complete', session.billing.completePurchases),
    applyEventCredit: () => startOperation('applyCredit', applyEventCredit),
  };
}
