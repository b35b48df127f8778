import { defineString } from 'firebase-functions/params';
import type { SharingServices } from './SharingServices';

export function createProductionSharingServices(): SharingServices {
  const appleTeamId = defineString('APPLE_TEAM_ID', {
    description: 'The Apple team that signs the iOS app',
  });
  const androidFingerprints = defineString('ANDROID_CERTIFICATE_FINGERPRINTS', {
    description: 'The SHA-256 fingerprints of the Android signing certificates, comma-separated',
  });
  const appStoreUrl = defineString('APP_STORE_URL', {
    description: 'The App Store page that the shared run sheet links to',
    default: '',
  });
  const playStoreUrl = defineString('PLAY_STORE_URL', {
    description: 'The Google Play page that the shared run sheet links to',
    default: '',
  });
  return {
    getAppListing: () => ({
      appleTeamId: appleTeamId.value(),
      androidFingerprints: androidFingerprints
        .value()
        .split(/[\s,]+/)
        .filter(Boolean),
      appStoreUrl: appStoreUrl.value(),
      playStoreUrl: playStoreUrl.value(),
    }),
  };
}
