import { buildFakeGoogleAccount, type FakeGoogleAccount } from '../google/FakeGoogleAccount';
import { accountsById } from '../google/googleAccounts';

/** Controls the fake Google accounts: `PATCH /{accountId}`. */
export async function handleRequest(request: Request): Promise<Response> {
  const accountId = new URL(request.url).pathname.slice(1);
  const fields = (await request.json()) as Partial<FakeGoogleAccount>;
  const account = buildFakeGoogleAccount({ ...accountsById.get(accountId), ...fields });
  accountsById.set(accountId, account);
  return Response.json(account);
}
