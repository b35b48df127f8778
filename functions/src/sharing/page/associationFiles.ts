import type { AppListing } from '../SharingServices';

const APP_ID = 'app.cuelight.mobile';

/** Lets iOS open `/join/*` in the app. */
export function buildAppleAssociation({ appleTeamId }: AppListing): object {
  const details = [{ appIDs: [`${appleTeamId}.${APP_ID}`], components: [{ '/': '/join/*' }] }];
  return { applinks: { details } };
}

/** Lets Android open this host's links in the app. */
export function buildAndroidAssociation({ androidFingerprints }: AppListing): object {
  const target = {
    namespace: 'android_app',
    package_name: APP_ID,
    sha256_cert_fingerprints: androidFingerprints,
  };
  return [{ relation: ['delegate_permission/common.handle_all_urls'], target }];
}
