import { describe, expect, it } from 'vitest';
import { decryptToken, encryptToken } from './tokenEncryption';

const KEY = Buffer.alloc(32, 1).toString('base64');
const OTHER_KEY = Buffer.alloc(32, 2).toString('base64');

describe('decryptToken', () => {
  const encryptedToken = encryptToken('token', 'user', KEY);

  it('returns the token', () => {
    expect(decryptToken(encryptedToken, 'user', KEY)).toBe('token');
  });

  it('returns null for another user', () => {
    expect(decryptToken(encryptedToken, 'otherUser', KEY)).toBeNull();
  });

  it('returns null for another key', () => {
    expect(decryptToken(encryptedToken, 'user', OTHER_KEY)).toBeNull();
  });
});
