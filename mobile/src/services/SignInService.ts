import type { AuthCredential } from 'firebase/auth';

export interface AppleAuthorization {
  credential: AuthCredential;
  /** Apple supplies the name on the first authorization only. */
  displayName: string | null;
  authorizationCode: string | null;
}

/** The providers' own dialogs. Each request resolves to `null` when the user cancels. */
export interface SignInService {
  isAppleAvailable: boolean;
  requestGoogleCredential(): Promise<AuthCredential | null>;
  requestAppleAuthorization(): Promise<AppleAuthorization | null>;
  /** Asks for read-only Google Calendar access and returns the single-use server auth code. */
  requestCalendarAuthCode(): Promise<string | null>;
  signOut(): Promise<void>;
}
