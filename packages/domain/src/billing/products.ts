import { z } from 'zod';

/** The product ids in both stores. */
export const productIdSchema = z.enum([
  'event',
  'pack1',
  'pack3',
  'mini_month',
  'mini_year',
  'solo_month',
  'solo_year',
  'co_month',
  'co_year',
]);
export type ProductId = z.infer<typeof productIdSchema>;

/** What the server needs to look a purchase up in the store. */
export const receiptSchema = z.object({
  store: z.enum(['appStore', 'playStore']),
  productId: productIdSchema,
  /** StoreKit's transaction id, or Play's purchase token. */
  token: z.string().min(1).max(4096),
});
export type Receipt = z.infer<typeof receiptSchema>;
