import {
  CLIENT_DETAILS_ID,
  COLLECTION_PATHS,
  jobSchema,
  userSchema,
  type Job,
  type User,
} from '@cuelight/domain';
import type { DocumentReference, DocumentSnapshot, Transaction } from 'firebase-admin/firestore';
import { getDatabase } from './firebaseAdmin';
import { buildRefusal } from './refusal';

export function getUserReference(uid: string): DocumentReference {
  return getDatabase().collection(COLLECTION_PATHS.users()).doc(uid);
}

export function getJobReference(jobId: string): DocumentReference {
  return getDatabase().collection(COLLECTION_PATHS.jobs()).doc(jobId);
}

export function getClientDetailsReference(jobId: string): DocumentReference {
  return getDatabase().collection(COLLECTION_PATHS.clientDetails(jobId)).doc(CLIENT_DETAILS_ID);
}

export function readDocument(
  reference: DocumentReference,
  transaction?: Transaction,
): Promise<DocumentSnapshot> {
  return transaction ? transaction.get(reference) : reference.get();
}

export async function readUser(uid: string, transaction?: Transaction): Promise<User> {
  const snapshot = await readDocument(getUserReference(uid), transaction);
  if (!snapshot.exists) {
    throw buildRefusal('failed-precondition', 'userNotFound', 'Sign in again to continue.');
  }
  return userSchema.parse(snapshot.data());
}

/** Returns `null` for a missing or deleted job. */
export async function readJob(jobId: string, transaction?: Transaction): Promise<Job | null> {
  const snapshot = await readDocument(getJobReference(jobId), transaction);
  const job = snapshot.exists ? jobSchema.parse(snapshot.data()) : null;
  return job?.deleted ? null : job;
}

/** Refuses a missing job and another user's job alike, so that ids cannot be probed. */
export async function readOwnedJob(
  jobId: string,
  uid: string,
  transaction?: Transaction,
): Promise<Job> {
  const job = await readJob(jobId, transaction);
  if (job?.ownerId !== uid) {
    throw buildRefusal('not-found', 'jobNotFound', 'This job is no longer available.');
  }
  return job;
}
