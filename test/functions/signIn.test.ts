import {
  redeemSignInCodeCallable,
  requestSignInCodeCallable,
  startSessionCallable,
} from '@cuelight/domain';
import { Timestamp } from 'firebase-admin/firestore';
import { signInWithCustomToken, type User } from 'firebase/auth';
import { beforeEach, describe, expect, it } from 'vitest';
import {
  getSignInCodeReference,
  MAXIMUM_ATTEMPT_COUNT,
} from '../../functions/src/account/signInCodes';
import { getUserReference, readUser } from '../../functions/src/common/documents';
import { createId, createTestClient, createTestUser, seedUser, waitForMail } from '../support';

const client = createTestClient();
let email: string;

beforeEach(() => {
  email = `${createId()}@example.com`.toLowerCase();
});

async function requestCode(): Promise<string> {
  await client.call(requestSignInCodeCallable, { email });
  return (await waitForMail(email)).text.match(/\d{6}/)?.[0] ?? '';
}

function redeemCode(code: string): Promise<{ customToken: string }> {
  return client.call(redeemSignInCodeCallable, { email, code });
}

function getWrongCode(code: string): string {
  return code === '000000' ? '000001' : '000000';
}

async function signIn(code: string): Promise<User> {
  return (await signInWithCustomToken(client.auth, (await redeemCode(code)).customToken)).user;
}

describe('an e-mailed code', () => {
  it('creates an account for a new address', async () => {
    expect(await signIn(await requestCode())).toMatchObject({ email, emailVerified: true });
  });

  it('signs in to the existing account, whatever the case of the address', async () => {
    const user = await seedUser({ email });
    const code = await requestCode();
    email = ` ${email.toUpperCase()} `;
    expect((await signIn(code)).uid).toBe(user.id);
  });

  it('is stored without the code or the address', async () => {
    const code = await requestCode();
    const snapshot = await getSignInCodeReference(email).get();
    const storedText = [snapshot.id, ...Object.values(snapshot.data() ?? {}).map(String)].join();
    expect(storedText).not.toMatch(new RegExp(`\\b${code}\\b|${email}`));
  });

  it('works once, even for concurrent attempts', async () => {
    const code = await requestCode();
    const results = await Promise.allSettled([redeemCode(code), redeemCode(code)]);
    expect(results.map(({ status }) => status).sort()).toEqual(['fulfilled', 'rejected']);
  });

  it('refuses a wrong code', async () => {
    await expect(redeemCode(getWrongCode(await requestCode()))).rejects.toMatchObject({
      details: { reason: 'wrongCode' },
    });
  });

  it('expires', async () => {
    const code = await requestCode();
    await getSignInCodeReference(email).update({ expiresAt: Timestamp.fromMillis(Date.now() - 1) });
    await expect(redeemCode(code)).rejects.toMatchObject({ details: { reason: 'expired' } });
  });

  it('stops working after too many wrong attempts', async () => {
    const code = await requestCode();
    for (let attempt = 0; attempt < MAXIMUM_ATTEMPT_COUNT; attempt += 1) {
      await redeemCode(getWrongCode(code)).catch(() => undefined);
    }
    await expect(redeemCode(code)).rejects.toMatchObject({ details: { reason: 'expired' } });
  });

  it('is sent to one address at most five times an hour', async () => {
    for (let count = 0; count < 5; count += 1)
      await client.call(requestSignInCodeCallable, { email });
    await expect(client.call(requestSignInCodeCallable, { email })).rejects.toMatchObject({
      details: { reason: 'rateLimited' },
    });
  });

  it('is not sent to a list of addresses', async () => {
    const request = client.call(requestSignInCodeCallable, {
      email: `${email}, other@example.com`,
    });
    await expect(request).rejects.toMatchObject({ code: 'functions/invalid-argument' });
  });
});

describe('startSession', () => {
  it('creates a user without a plan', async () => {
    const user = await createTestUser();
    await getUserReference(user.id).delete();
    await user.call(startSessionCallable, { displayName: 'Sam' });
    expect(await readUser(user.id)).toMatchObject({
      displayName: 'Sam',
      planTier: 'none',
      eventCredits: 0,
    });
  });

  it('leaves an existing user unchanged', async () => {
    const user = await createTestUser({ planTier: 'solo', displayName: 'Alex' });
    await user.call(startSessionCallable, { displayName: 'Sam' });
    expect(await readUser(user.id)).toMatchObject({ displayName: 'Alex', planTier: 'solo' });
  });

  it('refuses a signed-out caller', async () => {
    const request = createTestClient().call(startSessionCallable, { displayName: '' });
    await expect(request).rejects.toMatchObject({ code: 'functions/unauthenticated' });
  });
});
