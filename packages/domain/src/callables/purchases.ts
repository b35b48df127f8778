import { z } from 'zod';
import { productIdSchema, receiptSchema } from '../billing/products';
import { idSchema } from '../schemas';
import { defineCallable, emptySchema } from './callable';

/** `ended` is expired, cancelled before payment, or refunded. */
export const purchaseStatusSchema = z.enum(['active', 'pending', 'ended']);
export type PurchaseStatus = z.infer<typeof purchaseStatusSchema>;

/** Looks the receipt up in its store and grants it. Repeating the call grants nothing more. */
export const verifyPurchaseCallable = defineCallable({
  name: 'verifyPurchase',
  request: receiptSchema,
  /** `productId` is the store's: after a downgrade it is the earlier product until the renewal. */
  response: z.object({ status: purchaseStatusSchema, productId: productIdSchema }),
});

/** Spends an event credit on an existing job. Does nothing while the job has event uploads left. */
export const applyEventCreditCallable = defineCallable({
  name: 'applyEventCredit',
  request: z.object({ jobId: idSchema }),
  response: emptySchema,
});
