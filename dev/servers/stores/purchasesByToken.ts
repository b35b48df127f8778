import type { FakePurchase } from './FakePurchase';

export const purchasesByToken = new Map<string, FakePurchase>();
