import type { Services } from '../services/Services';
import { createBillingService } from './createBillingService';
import { createDeviceServices } from './createDeviceServices';
import { createFirebaseService } from './createFirebaseService';
import { createSignInService } from './createSignInService';
import { getAppVersion } from './getAppVersion';
import type { Configuration } from './parseConfiguration';

export function createNativeServices(configuration: Configuration): Services {
  return {
    ...createDeviceServices(),
    appInfo: {
      version: getAppVersion(),
      shareBaseUrl: `https://${configuration.shareHost}`,
      termsUrl: configuration.termsUrl,
      privacyUrl: configuration.privacyUrl,
    },
    billing: createBillingService(),
    firebase: createFirebaseService(configuration.firebase),
    signIn: createSignInService({
      webClientId: configuration.googleWebClientId,
      iosClientId: configuration.googleIosClientId,
    }),
  };
}
