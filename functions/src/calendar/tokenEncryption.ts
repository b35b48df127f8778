import { createCipheriv, createDecipheriv, randomBytes } from 'node:crypto';

const ALGORITHM = 'aes-256-gcm';
const NONCE_BYTES = 12;
const TAG_BYTES = 16;

/** Authenticates `uid` too, so the result cannot be decrypted for another user. */
export function encryptToken(token: string, uid: string, encryptionKey: string): string {
  const nonce = randomBytes(NONCE_BYTES);
  const cipher = createCipheriv(ALGORITHM, Buffer.from(encryptionKey, 'base64'), nonce).setAAD(
    Buffer.from(uid),
  );
  const ciphertext = Buffer.concat([cipher.update(token), cipher.final()]);
  return Buffer.concat([nonce, ciphertext, cipher.getAuthTag()]).toString('base64');
}

/** Returns `null` when `encryptedToken` was altered, or was encrypted for another user or key. */
export function decryptToken(
  encryptedToken: string,
  uid: string,
  encryptionKey: string,
): string | null {
  const bytes = Buffer.from(encryptedToken, 'base64');
  const decipher = createDecipheriv(
    ALGORITHM,
    Buffer.from(encryptionKey, 'base64'),
    bytes.subarray(0, NONCE_BYTES),
  )
    .setAAD(Buffer.from(uid))
    .setAuthTag(bytes.subarray(-TAG_BYTES));
  try {
    return Buffer.concat([
      decipher.update(bytes.subarray(NONCE_BYTES, -TAG_BYTES)),
      decipher.final(),
    ]).toString();
  } catch {
    return null;
  }
}
