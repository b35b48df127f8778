import { randomBytes, randomInt, scrypt, timingSafeEqual } from 'node:crypto';
import { promisify } from 'node:util';
import { MINUTE_MS, SIGN_IN_CODE_LENGTH } from '@cuelight/domain';
import { Timestamp, type DocumentReference } from 'firebase-admin/firestore';
import { getDatabase } from '../common/firebaseAdmin';
import { hashText } from '../common/hashText';

export const CODE_LIFETIME_MINUTES = 10;
export const MAXIMUM_ATTEMPT_COUNT = 5;

interface StoredCode {
  salt: Buffer;
  hash: Buffer;
  attemptCount: number;
  /** Also the field of the collection's time-to-live policy. */
  expiresAt: Timestamp;
}

export type RedemptionResult = 'accepted' | 'wrongCode' | 'expired';

export function getSignInCodeReference(email: string): DocumentReference {
  return getDatabase().collection('signInCodes').doc(hashText(email));
}

/** A code has few values, so only a slow hash protects it at rest. */
async function hashCode(code: string, salt: Buffer): Promise<Buffer> {
  return (await promisify(scrypt)(code, salt, 32)) as Buffer;
}

/** Replaces any earlier code for `email`. */
export async function createSignInCode(email: string): Promise<string> {
  const code = String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(SIGN_IN_CODE_LENGTH, '0');
  const salt = randomBytes(16);
  const storedCode: StoredCode = {
    salt,
    hash: await hashCode(code, salt),
    attemptCount: 0,
    expiresAt: Timestamp.fromMillis(Date.now() + CODE_LIFETIME_MINUTES * MINUTE_MS),
  };
  await getSignInCodeReference(email).set(storedCode);
  return code;
}

export function consumeSignInCode(email: string, code: string): Promise<RedemptionResult> {
  const reference = getSignInCodeReference(email);
  return getDatabase().runTransaction(async (transaction) => {
    const stored = (await transaction.get(reference)).data() as StoredCode | undefined;
    if (
      !stored ||
      stored.expiresAt.toMillis() <= Date.now() ||
      stored.attemptCount >= MAXIMUM_ATTEMPT_COUNT
    ) {
      return 'expired';
    }
    if (!timingSafeEqual(await hashCode(code, stored.salt), stored.hash)) {
      transaction.update(reference, { attemptCount: stored.attemptCount + 1 });
      return 'wrongCode';
    }
    transaction.delete(reference);
    return 'accepted';
  });
}
