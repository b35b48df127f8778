import type { PurchaseServices } from '../../../../functions/src/purchases/PurchaseServices';

export function createDevelopmentPurchaseServices(): PurchaseServices {
  return {};
}
