import { randomBytes } from 'node:crypto';
import { COLLECTION_PATHS, DAY_MS, idSchema, jobSchema, type Job } from '@cuelight/domain';
import { Timestamp, type DocumentReference, type Transaction } from 'firebase-admin/firestore';
import type { HttpsError } from 'firebase-functions/v2/https';
import { getDatabase } from '../common/firebaseAdmin';
import { hashText } from '../common/hashText';
import { buildRefusal } from '../common/refusal';

const TOKEN_BYTE_COUNT = 16;
const REVOCATION_RETENTION_MS = 365 * DAY_MS;

export type ShareLink = { status: 'active'; job: Job } | { status: 'revoked' | 'unknown' };

/** Hexadecimal, because messaging apps cut a trailing `-` or `_` off a link. */
export function generateShareToken(): string {
  return randomBytes(TOKEN_BYTE_COUNT).toString('hex');
}

function getRevocationReference(token: string): DocumentReference {
  return getDatabase().collection('revokedShareLinks').doc(hashText(token));
}

/** Keeps only the token's hash, which is enough to tell a revoked link from a mistyped one. */
export function recordRevocation(transaction: Transaction, token: string): void {
  const expiresAt = Timestamp.fromMillis(Date.now() + REVOCATION_RETENTION_MS);
  transaction.set(getRevocationReference(token), { expiresAt });
}

export async function readShareLink(token: string): Promise<ShareLink> {
  if (!idSchema.safeParse(token).success) return { status: 'unknown' };
  const jobs = getDatabase().collection(COLLECTION_PATHS.jobs());
  const [snapshot] = (await jobs.where('shareToken', '==', token).limit(1).get()).docs;
  if (snapshot) {
    const job = jobSchema.parse(snapshot.data());
    return job.deleted ? { status: 'revoked' } : { status: 'active', job };
  }
  const revocation = await getRevocationReference(token).get();
  return { status: revocation.exists ? 'revoked' : 'unknown' };
}

export function buildRevokedRefusal(): HttpsError {
  return buildRefusal('not-found', 'linkRevoked', 'This link was turned off. Ask for a new one.');
}

/** Refuses a revoked or unknown link. */
export async function readSharedJob(token: string): Promise<Job> {
  const link = await readShareLink(token);
  if (link.status === 'active') return link.job;
  throw link.status === 'revoked'
    ? buildRevokedRefusal()
    : buildRefusal('not-found', 'linkUnknown', 'This link doesn’t lead to a job.');
}
