import type { CalendarServices } from '../../../../functions/src/calendar/CalendarServices';
import { getFakeServerUrl, getServerUrl } from '../../../backend/addresses';
import { FAKE_OAUTH_CLIENT } from '../../../servers/google/FakeGoogleAccount';

export function createDevelopmentCalendarServices(): CalendarServices {
  return {
    secrets: [],
    getSettings: () => ({
      tokenUrl: `${getFakeServerUrl('googleOAuth')}/token`,
      revokeUrl: `${getFakeServerUrl('googleOAuth')}/revoke`,
      // The client keeps only the origin of `rootUrl`, and its paths start with the handler's name.
      rootUrl: getServerUrl('fakes'),
      ...FAKE_OAUTH_CLIENT,
      encryptionKey: Buffer.alloc(32, 'development').toString('base64'),
    }),
  };
}
