import type { PurchaseServices } from './PurchaseServices';

export function createProductionPurchaseServices(): PurchaseServices {
  return {};
}
