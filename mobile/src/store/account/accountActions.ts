import { deleteAccountCallable, type UserPreferences } from '@cuelight/domain';
import { ACCOUNT_SCOPE_ID } from '../../sync/collections';
import { RequestError } from '../../sync/createFunctionCaller';
import { buildUpdatePatch } from '../../sync/patches';
import type { SessionContext } from '../SessionContext';

export function updatePreferences(
  session: SessionContext,
  changes: Partial<UserPreferences>,
): Promise<void> {
  return session.write('Your change in Settings', [
    buildUpdatePatch('users', ACCOUNT_SCOPE_ID, session.uid, changes),
  ]);
}

async function requestAppleAuthorizationCode({ services }: SessionContext): Promise<string | null> {
  const providers = services.firebase.auth.currentUser?.providerData ?? [];
  const usesApple = providers.some(({ providerId }) => providerId === 'apple.com');
  if (!usesApple || !services.signIn.isAppleAvailable) return null;
  const authorization = await services.signIn.requestAppleAuthorization();
  if (!authorization)
    throw new RequestError('cancelled', 'Confirm with Apple to delete your account.');
  return authorization.authorizationCode;
}

/** Deletes the account on the server. It is safe to call again after an interruption. */
export async function deleteAccount(session: SessionContext): Promise<void> {
  const appleAuthorizationCode = await requestAppleAuthorizationCode(session);
  await session.callFunction(deleteAccountCallable, { appleAuthorizationCode });
}
