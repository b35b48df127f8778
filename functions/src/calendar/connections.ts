import type { CollectionReference } from 'firebase-admin/firestore';
import { getUserReference } from '../common/documents';
import { getDatabase } from '../common/firebaseAdmin';

/** `calendarConnections/{uid}`, which no client can read. */
export interface Connection {
  encryptedRefreshToken: string;
  calendarIds: string[];
  /** The hash of the events that the last sync applied. */
  listingHash: string | null;
  /** Consecutive failed syncs. */
  failureCount: number;
  /** `null` while the connection needs new consent. */
  nextSyncAt: number | null;
}

export function getConnections(): CollectionReference {
  return getDatabase().collection('calendarConnections');
}

export async function readConnection(uid: string): Promise<Connection | undefined> {
  return (await getConnections().doc(uid).get()).data() as Connection | undefined;
}

export async function updateConnection(uid: string, fields: Partial<Connection>): Promise<void> {
  await getConnections().doc(uid).update(fields);
}

export async function markNeedsReconnect(uid: string): Promise<void> {
  await getUserReference(uid).update({ calendarNeedsReconnect: true });
  if (await readConnection(uid)) await updateConnection(uid, { nextSyncAt: null });
}
