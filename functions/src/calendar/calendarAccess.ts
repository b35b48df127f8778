import { getActiveTier } from '@cuelight/domain';
import { logger } from 'firebase-functions/v2';
import type { HttpsError } from 'firebase-functions/v2/https';
import { readUser } from '../common/documents';
import { buildRefusal } from '../common/refusal';
import type { CalendarSettings } from './CalendarServices';
import { markNeedsReconnect, readConnection, type Connection } from './connections';
import { createCalendarApi, type CalendarApi } from './createCalendarApi';
import { classifyGoogleError } from './googleErrors';
import { decryptToken } from './tokenEncryption';

export async function requireTier(uid: string): Promise<void> {
  if (getActiveTier(await readUser(uid), Date.now()) === 'none') {
    throw buildRefusal('permission-denied', 'planRequired', 'Google Calendar needs a plan.');
  }
}

export async function requireConnection(uid: string): Promise<Connection> {
  const connection = await readConnection(uid);
  if (!connection) throw buildReconnectRefusal();
  return connection;
}

function buildReconnectRefusal(): HttpsError {
  return buildRefusal(
    'failed-precondition',
    'reconnectRequired',
    'Cuelight can’t read your calendar. Reconnect it in Settings.',
  );
}

/** Logs the message only, because a request error holds the tokens. */
export function buildGoogleRefusal(error: unknown): HttpsError {
  logger.warn('Request to Google failed', String(error));
  return buildRefusal(
    'unavailable',
    'googleUnavailable',
    'Google Calendar isn’t responding. Try again soon.',
  );
}

/** Checks the tier, runs `runOperation` with the user's grant, and turns failures into refusals. */
export async function runWithCalendarApi<Result>(
  uid: string,
  settings: CalendarSettings,
  runOperation: (api: CalendarApi, connection: Connection) => Promise<Result>,
): Promise<Result> {
  await requireTier(uid);
  const connection = await requireConnection(uid);
  const refreshToken = decryptToken(connection.encryptedRefreshToken, uid, settings.encryptionKey);
  if (refreshToken !== null) {
    try {
      return await runOperation(await createCalendarApi(settings, refreshToken), connection);
    } catch (error) {
      const errorKind = classifyGoogleError(error);
      if (errorKind === null) throw error;
      if (errorKind !== 'unauthorized') throw buildGoogleRefusal(error);
    }
  }
  await markNeedsReconnect(uid);
  throw buildReconnectRefusal();
}
