import { defineSecret, defineString } from 'firebase-functions/params';
import type { CalendarServices } from './CalendarServices';

export function createProductionCalendarServices(): CalendarServices {
  const clientId = defineString('GOOGLE_WEB_CLIENT_ID', {
    description: 'The OAuth web client of the app',
  });
  const clientSecret = defineSecret('GOOGLE_WEB_CLIENT_SECRET');
  const encryptionKey = defineSecret('CALENDAR_ENCRYPTION_KEY');
  return {
    secrets: [clientSecret, encryptionKey],
    getSettings: () => ({
      tokenUrl: 'https://oauth2.googleapis.com/token',
      revokeUrl: 'https://oauth2.googleapis.com/revoke',
      rootUrl: 'https://www.googleapis.com/',
      clientId: clientId.value(),
      clientSecret: clientSecret.value(),
      encryptionKey: encryptionKey.value(),
    }),
  };
}
