import { productIdSchema } from '@cuelight/domain';
import type { BillingService } from '../../mobile/src/services/BillingService';
import type { Backend } from '../backend/addresses';

export const PURCHASE_OUTCOMES = ['cancel', 'pending', 'failure'] as const;
export type PurchaseOutcome = (typeof PURCHASE_OUTCOMES)[number];

export interface FakeBilling extends BillingService {
  getOutcome(): PurchaseOutcome;
  setOutcome(outcome: PurchaseOutcome): void;
}

export function createFakeBilling(_backend: Backend): FakeBilling {
  let outcome: PurchaseOutcome = 'cancel';
  return {
    getProducts: async () => productIdSchema.options.map((id) => ({ id, displayPrice: '$9.99' })),
    async purchase() {
      if (outcome === 'failure') throw new Error('The store is unreachable');
      return { status: outcome === 'cancel' ? 'cancelled' : 'pending' };
    },
    restore: async () => [],
    currentEntitlements: async () => [],
    getOutcome: () => outcome,
    setOutcome(value) {
      outcome = value;
    },
  };
}
