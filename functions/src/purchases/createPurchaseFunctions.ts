import { applyEventCreditCallable, verifyPurchaseCallable } from '@cuelight/domain';
import { logger } from 'firebase-functions/v2';
import { onRequest, type HttpsFunction } from 'firebase-functions/v2/https';
import { onSchedule } from 'firebase-functions/v2/scheduler';
import { serveCallable, type FunctionExports } from '../common/callables';
import type { FunctionServices } from '../FunctionServices';
import { applyEventCredit } from './applyEventCredit';
import type { PurchaseServices } from './PurchaseServices';
import { handleAppStoreNotification, handlePlayNotification } from './storeNotifications';
import { verifyDuePurchases } from './verifyDuePurchases';
import { verifyPurchase } from './verifyPurchase';

/** Both stores send a notification again after an error status. */
function serveNotifications(
  handleNotification: (body: unknown, services: PurchaseServices) => Promise<void>,
  services: PurchaseServices,
): HttpsFunction {
  // Anyone can call the endpoint, so `maxInstances` bounds its use of the stores' quotas.
  return onRequest(
    { secrets: services.secrets, maxInstances: 1, concurrency: 10 },
    async (request, response) => {
      try {
        await handleNotification(request.body, services);
        response.sendStatus(200);
      } catch (error) {
        logger.error('Store notification failed', String(error));
        response.sendStatus(503);
      }
    },
  );
}

export function createPurchaseFunctions({ purchases }: FunctionServices): FunctionExports {
  const { secrets } = purchases;
  return {
    ...serveCallable(
      verifyPurchaseCallable,
      (receipt, uid) => verifyPurchase(receipt, uid, purchases),
      { secrets },
    ),
    ...serveCallable(applyEventCreditCallable, applyEventCredit),
    receiveAppStoreNotification: serveNotifications(handleAppStoreNotification, purchases),
    receivePlayNotification: serveNotifications(handlePlayNotification, purchases),
    verifyDuePurchases: onSchedule(
      { schedule: 'every 60 minutes', timeoutSeconds: 540, secrets },
      () => verifyDuePurchases(purchases),
    ),
  };
}
