import { formatDuration, MINUTE_MS } from '@cuelight/domain';
import { Timestamp, type DocumentReference } from 'firebase-admin/firestore';
import { getDatabase } from './firebaseAdmin';
import { hashText } from './hashText';
import { buildRefusal } from './refusal';

export interface RateLimit {
  name: string;
  maximumCount: number;
  windowMs: number;
}

interface RateLimitWindow {
  count: number;
  /** Also the field of the collection's time-to-live policy. */
  expiresAt: Timestamp;
}

export function getRateLimitReference({ name }: RateLimit, subject: string): DocumentReference {
  return getDatabase()
    .collection('rateLimits')
    .doc(`${name}-${hashText(subject)}`);
}

/** Counts one request by `subject` (a uid, an address or an IP), and refuses it above the limit. */
export async function enforceRateLimit(limit: RateLimit, subject: string): Promise<void> {
  const reference = getRateLimitReference(limit, subject);
  await getDatabase().runTransaction(async (transaction) => {
    const now = Date.now();
    const window = (await transaction.get(reference)).data() as RateLimitWindow | undefined;
    if (!window || window.expiresAt.toMillis() <= now) {
      transaction.set(reference, {
        count: 1,
        expiresAt: Timestamp.fromMillis(now + limit.windowMs),
      });
      return;
    }
    if (window.count >= limit.maximumCount) {
      const delay = formatDuration(Math.ceil((window.expiresAt.toMillis() - now) / MINUTE_MS));
      throw buildRefusal(
        'resource-exhausted',
        'rateLimited',
        `Too many tries. Try again in ${delay}.`,
      );
    }
    transaction.update(reference, { count: window.count + 1 });
  });
}
