import { buildFakeGoogleAccount, type FakeGoogleAccount } from './FakeGoogleAccount';
import { buildSampleCalendars } from './sampleCalendars';

export const SAMPLE_AUTH_CODE = 'sample';

export const accountsById = new Map<string, FakeGoogleAccount>();

export function buildToken(kind: 'access' | 'refresh', accountId: string): string {
  return `${kind}.${accountId}`;
}

export function findAccount(accountId: string): FakeGoogleAccount | undefined {
  // Created on demand, so a connection that the emulators saved works after a restart.
  if (!accountsById.has(accountId) && accountId.startsWith(`${SAMPLE_AUTH_CODE}-`)) {
    accountsById.set(
      accountId,
      buildFakeGoogleAccount({ calendars: buildSampleCalendars(Date.now()), hasGrant: true }),
    );
  }
  return accountsById.get(accountId);
}

/** Returns the account that issued `token`, unless its grant was revoked. */
export function findGrantedAccount(token: string | null): FakeGoogleAccount | undefined {
  const account = findAccount(/^(?:access|refresh)\.(.+)$/.exec(token ?? '')?.[1] ?? '');
  return account?.hasGrant ? account : undefined;
}
