import { defineBoolean, defineSecret, defineString } from 'firebase-functions/params';
import { createAppStoreVerifier } from './createAppStoreVerifier';
import { createPlayStoreVerifier } from './createPlayStoreVerifier';
import type { PurchaseServices } from './PurchaseServices';

export function createProductionPurchaseServices(): PurchaseServices {
  const bundleId = defineString('APP_STORE_BUNDLE_ID', { default: '' });
  const issuerId = defineString('APP_STORE_ISSUER_ID', { default: '' });
  const keyId = defineString('APP_STORE_KEY_ID', { default: '' });
  const privateKey = defineSecret('APP_STORE_PRIVATE_KEY');
  const packageName = defineString('PLAY_PACKAGE_NAME', { default: '' });
  const acceptsTestPurchases = defineBoolean('PLAY_ACCEPTS_TEST_PURCHASES', { default: false });

  return {
    secrets: [privateKey],
    appStore: createAppStoreVerifier(() => ({
      productionUrl: 'https://api.storekit.apple.com',
      sandboxUrl: 'https://api.storekit-sandbox.apple.com',
      bundleId: bundleId.value(),
      issuerId: issuerId.value(),
      keyId: keyId.value(),
      privateKey: privateKey.value(),
    })),
    playStore: createPlayStoreVerifier(() => ({
      rootUrl: 'https://androidpublisher.googleapis.com/',
      packageName: packageName.value(),
      // The functions' own service account, which needs access in the Play Console.
      createAuth: ({ GoogleAuth }) =>
        new GoogleAuth({ scopes: 'https://www.googleapis.com/auth/androidpublisher' }),
      acceptsTestPurchases: acceptsTestPurchases.value(),
    })),
  };
}
