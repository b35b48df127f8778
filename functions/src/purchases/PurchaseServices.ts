export type PurchaseServices = object;
