import { generateKeyPairSync } from 'node:crypto';
import {
  createAppStoreVerifier,
  type AppStoreSettings,
} from '../../../../functions/src/purchases/createAppStoreVerifier';
import {
  createPlayStoreVerifier,
  type PlayStoreSettings,
} from '../../../../functions/src/purchases/createPlayStoreVerifier';
import type { PurchaseServices } from '../../../../functions/src/purchases/PurchaseServices';
import { getFakeServerUrl, getServerUrl } from '../../../backend/addresses';
import { FAKE_APP_ID, FAKE_PLAY_ACCESS_TOKEN } from '../../../servers/stores/FakePurchase';

export function buildFakeAppStoreSettings(): AppStoreSettings {
  const { privateKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  return {
    productionUrl: `${getFakeServerUrl('appStore')}/production`,
    sandboxUrl: `${getFakeServerUrl('appStore')}/sandbox`,
    bundleId: FAKE_APP_ID,
    issuerId: 'fake-issuer',
    keyId: 'FAKEKEY',
    privateKey: privateKey.export({ type: 'pkcs8', format: 'pem' }).toString(),
  };
}

export function buildFakePlayStoreSettings(): PlayStoreSettings {
  return {
    // The client keeps only the origin of `rootUrl`, and its paths start with the handler's name.
    rootUrl: getServerUrl('fakes'),
    packageName: FAKE_APP_ID,
    // With an access token and no expiry, the client requests no credentials from any host.
    createAuth: ({ OAuth2 }) =>
      new OAuth2({ credentials: { access_token: FAKE_PLAY_ACCESS_TOKEN } }),
    acceptsTestPurchases: false,
  };
}

export function createDevelopmentPurchaseServices(): PurchaseServices {
  return {
    appStore: createAppStoreVerifier(buildFakeAppStoreSettings),
    playStore: createPlayStoreVerifier(buildFakePlayStoreSettings),
    secrets: [],
  };
}
