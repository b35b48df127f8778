import type { Secrets } from '../common/callables';

export interface AppleSignInSettings {
  baseUrl: string;
  /** The app's bundle id. */
  clientId: string;
  teamId: string;
  keyId: string;
  /** The Sign in with Apple key, in PEM form. */
  privateKey: string;
}

export interface AccountServices {
  /** Secrets are readable only while a function runs. */
  getAppleSettings(): AppleSignInSettings;
  secrets: Secrets;
}
