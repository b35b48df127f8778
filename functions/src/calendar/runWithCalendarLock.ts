import { setTimeout as delay } from 'node:timers/promises';
import { CALENDAR_TIMEOUT_MS } from '@cuelight/domain';
import { GrpcStatus, type DocumentReference } from 'firebase-admin/firestore';
import { getDatabase } from '../common/firebaseAdmin';
import { buildRefusal } from '../common/refusal';

const POLL_INTERVAL_MS = 250;
const WAIT_TIMEOUT_MS = 45_000;
const CONFLICT_CODES = [
  GrpcStatus.ALREADY_EXISTS,
  GrpcStatus.FAILED_PRECONDITION,
  GrpcStatus.NOT_FOUND,
];

/** Resolves to `null` when a precondition shows that another caller acted first. */
function ignoreConflict(error: { code: number }): null {
  if (CONFLICT_CODES.includes(error.code)) return null;
  throw error;
}

/** A function that crashed or timed out leaves its lock behind. */
async function deleteExpiredLock(reference: DocumentReference): Promise<void> {
  const lock = await reference.get();
  if (lock.exists && lock.get('expiresAt') <= Date.now()) {
    await reference.delete({ lastUpdateTime: lock.updateTime }).catch(ignoreConflict);
  }
}

/** Runs one calendar operation of a user at a time, so an older listing never replaces a newer one. */
export async function runWithCalendarLock<Result>(
  uid: string,
  runOperation: () => Promise<Result>,
): Promise<Result> {
  const reference = getDatabase().collection('calendarLocks').doc(uid);
  const deadline = Date.now() + WAIT_TIMEOUT_MS;
  while (Date.now() < deadline) {
    const lock = await reference
      .create({ expiresAt: Date.now() + CALENDAR_TIMEOUT_MS })
      .catch(ignoreConflict);
    if (lock) {
      try {
        return await runOperation();
      } finally {
        await reference.delete({ lastUpdateTime: lock.writeTime }).catch(ignoreConflict);
      }
    }
    await deleteExpiredLock(reference);
    await delay(POLL_INTERVAL_MS);
  }
  throw buildRefusal(
    'aborted',
    'calendarBusy',
    'Your calendar is still syncing. Try again in a minute.',
  );
}
