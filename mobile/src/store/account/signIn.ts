import { redeemSignInCodeCallable, requestSignInCodeCallable } from '@cuelight/domain';
import { FirebaseError } from 'firebase/app';
import { signInWithCredential, signInWithCustomToken, updateProfile } from 'firebase/auth';
import type { Services } from '../../services/Services';
import {
  buildOfflineError,
  buildUnreachableError,
  createFunctionCaller,
  RequestError,
} from '../../sync/createFunctionCaller';

function buildCancelledError(): RequestError {
  return new RequestError('cancelled', 'Sign-in was cancelled. Choose a way to try again.');
}

function buildSignInError(cause: unknown): RequestError {
  if (cause instanceof RequestError) return cause;
  const code = cause instanceof FirebaseError ? cause.code : null;
  if (code === 'auth/network-request-failed') return buildUnreachableError(cause);
  if (code === 'auth/account-exists-with-different-credential') {
    return new RequestError(
      'otherProvider',
      'That address already has an account. Choose “Email me a code”.',
      { cause },
    );
  }
  return new RequestError(
    'signInFailed',
    'Couldn’t sign you in. Try again, or choose another way.',
    { cause },
  );
}

async function runSignIn(services: Services, signIn: () => Promise<unknown>): Promise<void> {
  if (!services.connectivity.isOnline()) throw buildOfflineError();
  try {
    await signIn();
  } catch (error) {
    throw buildSignInError(error);
  }
}

export function signInWithGoogle(services: Services): Promise<void> {
  return runSignIn(services, async () => {
    const credential = await services.signIn.requestGoogleCredential();
    if (!credential) throw buildCancelledError();
    await signInWithCredential(services.firebase.auth, credential);
  });
}

export function signInWithApple(services: Services): Promise<void> {
  return runSignIn(services, async () => {
    const authorization = await services.signIn.requestAppleAuthorization();
    if (!authorization) throw buildCancelledError();
    const { user } = await signInWithCredential(services.firebase.auth, authorization.credential);
    if (authorization.displayName)
      await updateProfile(user, { displayName: authorization.displayName });
  });
}

export async function requestSignInCode(services: Services, email: string): Promise<void> {
  await createFunctionCaller(services)(requestSignInCodeCallable, { email });
}

export function signInWithCode(services: Services, email: string, code: string): Promise<void> {
  return runSignIn(services, async () => {
    const { customToken } = await createFunctionCaller(services)(redeemSignInCodeCallable, {
      email,
      code,
    });
    await signInWithCustomToken(services.firebase.auth, customToken);
  });
}
