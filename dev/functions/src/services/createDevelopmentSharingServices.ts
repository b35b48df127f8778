import type { SharingServices } from '../../../../functions/src/sharing/SharingServices';

export function createDevelopmentSharingServices(): SharingServices {
  return {
    getAppListing: () => ({
      appleTeamId: 'EXAMPLE123',
      androidFingerprints: [Array<string>(32).fill('AB').join(':')],
      appStoreUrl: 'https://cuelight.example/app-store',
      playStoreUrl: 'https://cuelight.example/google-play',
    }),
  };
}
