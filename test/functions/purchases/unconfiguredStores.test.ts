import { describe, expect, it } from 'vitest';
import {
  buildFakeAppStoreSettings,
  buildFakePlayStoreSettings,
} from '../../../dev/functions/src/services/createDevelopmentPurchaseServices';
import { createAppStoreVerifier } from '../../../functions/src/purchases/createAppStoreVerifier';
import { createPlayStoreVerifier } from '../../../functions/src/purchases/createPlayStoreVerifier';
import { verifyPurchase } from '../../../functions/src/purchases/verifyPurchase';
import { createTestUser } from '../../support';
import { payInStore, STORES } from '../../support/purchases';

const UNCONFIGURED_SERVICES = {
  appStore: createAppStoreVerifier(() => ({ ...buildFakeAppStoreSettings(), issuerId: '' })),
  playStore: createPlayStoreVerifier(() => ({ ...buildFakePlayStoreSettings(), packageName: '' })),
  secrets: [],
};

describe('verifyPurchase with an empty setting', () => {
  it.each(STORES)('refuses a valid receipt from %s', async (store) => {
    const user = await createTestUser();
    const { productId, token } = await payInStore(user, store, 'event');
    await expect(
      verifyPurchase({ store, productId, token }, user.id, UNCONFIGURED_SERVICES),
    ).rejects.toMatchObject({
      details: { reason: 'storeUnavailable' },
    });
  });
});
