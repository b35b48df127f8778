import { appleAuth } from '@invertase/react-native-apple-authentication';
import {
  GoogleSignin,
  isErrorWithCode,
  type ConfigureParams,
  type User,
} from '@react-native-google-signin/google-signin';
import { GoogleAuthProvider, OAuthProvider } from 'firebase/auth';
import type { AppleAuthorization, SignInService } from '../services/SignInService';

const CALENDAR_SCOPES = [
  'https://www.googleapis.com/auth/calendar.events.readonly',
  'https://www.googleapis.com/auth/calendar.calendarlist.readonly',
];

export function createSignInService(clientIds: {
  webClientId: string;
  iosClientId: string;
}): SignInService {
  // Android rejects `signOut` until the library is configured.
  GoogleSignin.configure(clientIds);

  return {
    isAppleAvailable: appleAuth.isSupported,
    async requestGoogleCredential() {
      const user = await requestGoogleUser(clientIds);
      return user && GoogleAuthProvider.credential(requireField(user.idToken, 'idToken'));
    },
    requestAppleAuthorization,
    async requestCalendarAuthCode() {
      const user = await requestGoogleUser({
        ...clientIds,
        scopes: CALENDAR_SCOPES,
        offlineAccess: true,
        forceCodeForRefreshToken: true,
      });
      return user && requireField(user.serverAuthCode, 'serverAuthCode');
    },
    async signOut() {
      await GoogleSignin.signOut();
    },
  };
}

async function requestGoogleUser(options: ConfigureParams): Promise<User | null> {
  await GoogleSignin.hasPlayServices({ showPlayServicesUpdateDialog: true });
  // A remembered account would skip the account chooser and return a used auth code.
  await GoogleSignin.signOut();
  GoogleSignin.configure(options);
  const response = await GoogleSignin.signIn();
  return response.type === 'success' ? response.data : null;
}

async function requestAppleAuthorization(): Promise<AppleAuthorization | null> {
  try {
    const { identityToken, nonce, fullName, authorizationCode } = await appleAuth.performRequest({
      requestedOperation: appleAuth.Operation.LOGIN,
      requestedScopes: [appleAuth.Scope.FULL_NAME, appleAuth.Scope.EMAIL],
    });
    const credential = new OAuthProvider('apple.com').credential({
      idToken: requireField(identityToken, 'identityToken'),
      rawNonce: nonce,
    });
    const displayName = [fullName?.givenName, fullName?.familyName].filter(Boolean).join(' ');
    return { credential, displayName: displayName || null, authorizationCode };
  } catch (error) {
    if (isErrorWithCode(error) && error.code === appleAuth.Error.CANCELED) {
      return null;
    }
    throw error;
  }
}

function requireField(value: string | null, fieldName: string): string {
  if (!value) {
    throw new Error(`The sign-in response has no ${fieldName}.`);
  }
  return value;
}
