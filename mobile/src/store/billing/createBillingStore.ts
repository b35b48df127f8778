import type { SessionContext } from '../SessionContext';

export type BillingStore = object;

export function createBillingStore(_context: SessionContext): BillingStore {
  return {};
}
