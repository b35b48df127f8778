import { isSubscription, productIdSchema } from '@cuelight/domain';
import jwt from 'jsonwebtoken';
import { z } from 'zod';
import type { PurchaseServices } from './PurchaseServices';
import { refreshPurchase } from './refreshPurchase';
import { revokeVoidedPurchases } from './revokeVoidedPurchases';
import { readRecord } from './transactionRecords';

// A notification only names a purchase. Its state is always fetched from the store, so a forged
// notification can cause nothing but a lookup.

const tokenSchema = z.string().min(1).max(4096);

/** Malformed text becomes `undefined`, which the next schema in the pipe rejects. */
function defineDecoder(decodeText: (text: string) => unknown): z.ZodType<unknown, string> {
  return z.string().transform((text) => {
    try {
      return decodeText(text);
    } catch {
      return undefined;
    }
  });
}

const signedPayloadSchema = defineDecoder((text) => jwt.decode(text));
const base64JsonSchema = defineDecoder((text) =>
  JSON.parse(Buffer.from(text, 'base64').toString()),
);

const appStoreTransactionSchema = z.object({
  transactionId: tokenSchema,
  productId: productIdSchema,
});

const appStoreBodySchema = z.object({
  signedPayload: signedPayloadSchema.pipe(
    z.object({
      data: z.object({
        signedTransactionInfo: signedPayloadSchema.pipe(appStoreTransactionSchema),
      }),
    }),
  ),
});

const playNotificationSchema = z.object({
  subscriptionNotification: z.object({ purchaseToken: tokenSchema }).optional(),
  oneTimeProductNotification: z
    .object({ purchaseToken: tokenSchema, sku: productIdSchema })
    .optional(),
  voidedPurchaseNotification: z.object({ purchaseToken: tokenSchema }).optional(),
});

const playBodySchema = z.object({
  message: z.object({ data: base64JsonSchema.pipe(playNotificationSchema) }),
});

/** Handles App Store Server Notifications V2, and ignores a body that names no transaction. */
export async function handleAppStoreNotification(
  body: unknown,
  services: PurchaseServices,
): Promise<void> {
  const transaction =
    appStoreBodySchema.safeParse(body).data?.signedPayload.data.signedTransactionInfo;
  if (!transaction) return;
  const { productId, transactionId: token } = transaction;
  await refreshPurchase({ store: 'appStore', productId, token }, null, services);
}

async function handleVoidedPurchase(token: string, services: PurchaseServices): Promise<void> {
  const receipt = (await readRecord({ store: 'playStore', token }))?.purchase.receipt;
  if (!receipt) return;
  if (isSubscription(receipt.productId)) await refreshPurchase(receipt, null, services);
  else await revokeVoidedPurchases(services.playStore);
}

/** Handles a Pub/Sub push of a real-time developer notification. */
export async function handlePlayNotification(
  body: unknown,
  services: PurchaseServices,
): Promise<void> {
  const notification = playBodySchema.safeParse(body).data?.message.data;
  if (notification?.subscriptionNotification) {
    const token = notification.subscriptionNotification.purchaseToken;
    // Play finds a subscription by its token alone, so any subscription's id selects that lookup.
    await refreshPurchase({ store: 'playStore', productId: 'mini_month', token }, null, services);
  } else if (notification?.oneTimeProductNotification) {
    const { sku: productId, purchaseToken: token } = notification.oneTimeProductNotification;
    await refreshPurchase({ store: 'playStore', productId, token }, null, services);
  } else if (notification?.voidedPurchaseNotification) {
    await handleVoidedPurchase(notification.voidedPurchaseNotification.purchaseToken, services);
  }
}
