import { getUserReference } from '../common/documents';
import { buildGoogleRefusal } from './calendarAccess';
import type { CalendarServices, CalendarSettings } from './CalendarServices';
import { getConnections, readConnection } from './connections';
import { createOAuthClient } from './googleAuthorization';
import { classifyGoogleError } from './googleErrors';
import { runWithCalendarLock } from './runWithCalendarLock';
import { decryptToken } from './tokenEncryption';

/** Rejects only if a retry can succeed. Google answers 400 for a grant that is already revoked. */
async function revokeGrant(refreshToken: string, settings: CalendarSettings): Promise<void> {
  const client = await createOAuthClient(settings);
  await client.revokeToken(refreshToken).catch((error: unknown) => {
    if (classifyGoogleError(error) === 'transient') throw buildGoogleRefusal(error);
  });
}

/** Revokes the grant and deletes the token. The jobs stay. Needs no plan, and is idempotent. */
export function disconnectCalendar(uid: string, services: CalendarServices): Promise<void> {
  return runWithCalendarLock(uid, async () => {
    const connection = await readConnection(uid);
    if (connection) {
      const settings = services.getSettings();
      const refreshToken = decryptToken(
        connection.encryptedRefreshToken,
        uid,
        settings.encryptionKey,
      );
      if (refreshToken !== null) await revokeGrant(refreshToken, settings);
      await getConnections().doc(uid).delete();
    }
    // A resumed account deletion has no user document.
    const user = await getUserReference(uid).get();
    if (user.exists) {
      await user.ref.update({
        calendarConnected: false,
        calendarNeedsReconnect: false,
        calendarSyncedAt: null,
      });
    }
  });
}
