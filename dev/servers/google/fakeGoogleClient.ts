import { getFakeServerUrl } from '../../backend/addresses';
import type { FakeGoogleAccount } from './FakeGoogleAccount';

/** Sets `fields` on the account, which it creates if needed, and returns the whole account. */
export async function updateGoogleAccount(
  accountId: string,
  fields: Partial<FakeGoogleAccount>,
): Promise<FakeGoogleAccount> {
  const response = await fetch(`${getFakeServerUrl('googleAccounts')}/${accountId}`, {
    method: 'PATCH',
    body: JSON.stringify(fields),
  });
  if (!response.ok)
    throw new Error(`Updating a fake Google account failed with status ${response.status}`);
  return response.json() as Promise<FakeGoogleAccount>;
}

export function readGoogleAccount(accountId: string): Promise<FakeGoogleAccount> {
  return updateGoogleAccount(accountId, {});
}
