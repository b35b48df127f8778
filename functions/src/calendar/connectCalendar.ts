import { MAXIMUM_SELECTED_CALENDARS, type CalendarSyncResult } from '@cuelight/domain';
import { getUserReference } from '../common/documents';
import { getDatabase } from '../common/firebaseAdmin';
import { buildRefusal } from '../common/refusal';
import { buildGoogleRefusal, requireTier } from './calendarAccess';
import type { CalendarSettings } from './CalendarServices';
import { getConnections, markNeedsReconnect, readConnection, type Connection } from './connections';
import { createCalendarApi, type CalendarApi } from './createCalendarApi';
import { getEventLinks, readLinks } from './eventLinks';
import { exchangeAuthCode } from './googleAuthorization';
import { classifyGoogleError } from './googleErrors';
import { syncCalendar } from './syncCalendar';
import { encryptToken } from './tokenEncryption';

const CONSENT_MESSAGES = {
  partialConsent:
    'Cuelight needs to see both your calendars and their events. Connect again and allow both.',
  noRefreshToken: 'Google needs you to confirm once more. Connect again.',
};

function throwRefusal(error: unknown): never {
  if (classifyGoogleError(error) === null) throw error;
  if (classifyGoogleError(error) !== 'unauthorized') throw buildGoogleRefusal(error);
  throw buildRefusal(
    'permission-denied',
    'authCodeRefused',
    'Google didn’t accept that sign-in. Connect again.',
  );
}

/** Keeps the calendars that were synced before, if this Google account has them. */
async function chooseCalendarIds(uid: string, api: CalendarApi): Promise<string[]> {
  const calendars = await api.listCalendars().catch(throwRefusal);
  const formerIds =
    (await readConnection(uid))?.calendarIds ??
    (await readLinks(getEventLinks(uid))).map(({ calendarId }) => calendarId);
  const formerCalendars = calendars.filter(({ id }) => formerIds.includes(id));
  const selection =
    formerCalendars.length > 0 ? formerCalendars : calendars.filter(({ isPrimary }) => isPrimary);
  return selection.slice(0, MAXIMUM_SELECTED_CALENDARS).map(({ id }) => id);
}

/** The caller holds the user's calendar lock. */
export async function connectCalendar(
  authCode: string,
  uid: string,
  settings: CalendarSettings,
): Promise<CalendarSyncResult> {
  await requireTier(uid);
  const exchange = await exchangeAuthCode(authCode, settings).catch(throwRefusal);
  if ('failure' in exchange) {
    await markNeedsReconnect(uid);
    throw buildRefusal('permission-denied', exchange.failure, CONSENT_MESSAGES[exchange.failure]);
  }

  const connection: Connection = {
    encryptedRefreshToken: encryptToken(exchange.refreshToken, uid, settings.encryptionKey),
    calendarIds: await chooseCalendarIds(
      uid,
      await createCalendarApi(settings, exchange.refreshToken),
    ),
    listingHash: null,
    failureCount: 0,
    // Due at once, so the schedule completes a first sync that fails.
    nextSyncAt: Date.now(),
  };
  await getDatabase()
    .batch()
    .set(getConnections().doc(uid), connection)
    .update(getUserReference(uid), { calendarConnected: true, calendarNeedsReconnect: false })
    .commit();
  return syncCalendar(uid, settings);
}
