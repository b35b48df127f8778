import { DAY_MS, MINUTE_MS, type Reminder } from '@cuelight/domain';
import { Timestamp, type DocumentReference } from 'firebase-admin/firestore';
import { getDatabase } from '../common/firebaseAdmin';
import { hashText } from '../common/hashText';

/** Longer than the function's timeout, and shorter than the interval between its runs. */
const LEASE_MS = 10 * MINUTE_MS;

/** `sentReminders/{id}`. */
interface Marker {
  /** The field of the collection's time-to-live policy. */
  expiresAt: Timestamp;
  /** Present until the mail is sent, so that a later run repeats a failed or interrupted one. */
  leaseExpiresAt?: number;
}

/** A reminder that is moved to another time is a new one. The hash leaves no id after a deletion. */
function getMarkerReference({ id, fireAt }: Reminder): DocumentReference {
  return getDatabase()
    .collection('sentReminders')
    .doc(hashText(`${id}:${fireAt}`));
}

function buildMarker({ fireAt }: Reminder): Marker {
  return { expiresAt: Timestamp.fromMillis(fireAt + DAY_MS) };
}

function isClaimable(marker: Marker | undefined, now: number): boolean {
  return !marker || (marker.leaseExpiresAt !== undefined && marker.leaseExpiresAt <= now);
}

/** Leases the unsent reminders and returns them, so that overlapping runs cannot both mail one. */
export function claimReminders(reminders: readonly Reminder[], now: number): Promise<Reminder[]> {
  return getDatabase().runTransaction(async (transaction) => {
    const snapshots = await transaction.getAll(...reminders.map(getMarkerReference));
    const claimedReminders = reminders.filter((_reminder, index) =>
      isClaimable(snapshots[index]?.data() as Marker | undefined, now),
    );
    for (const reminder of claimedReminders) {
      const marker: Marker = { ...buildMarker(reminder), leaseExpiresAt: now + LEASE_MS };
      transaction.set(getMarkerReference(reminder), marker);
    }
    return claimedReminders;
  });
}

export async function markSent(reminders: readonly Reminder[]): Promise<void> {
  const batch = getDatabase().batch();
  for (const reminder of reminders) batch.set(getMarkerReference(reminder), buildMarker(reminder));
  await batch.commit();
}
