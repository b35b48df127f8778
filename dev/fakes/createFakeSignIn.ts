import { GoogleAuthProvider, OAuthProvider } from 'firebase/auth';
import type { SignInService } from '../../mobile/src/services/SignInService';

export const SIGN_IN_OUTCOMES = ['success', 'cancel', 'failure'] as const;
export type SignInOutcome = (typeof SIGN_IN_OUTCOMES)[number];

export interface FakeSignIn extends SignInService {
  getOutcome(): SignInOutcome;
  setOutcome(outcome: SignInOutcome): void;
  setCalendarAuthCode(code: string): void;
}

export function createFakeSignIn(): FakeSignIn {
  let outcome: SignInOutcome = 'success';
  const account = {
    email: `${Math.random().toString(36).slice(2)}@example.com`,
    name: 'Alex Morgan',
  };
  let calendarAuthCode = 'sample';

  async function showDialog<Result>(result: Result): Promise<Result | null> {
    if (outcome === 'failure') throw new Error('The sign-in provider is unreachable');
    return outcome === 'cancel' ? null : result;
  }

  /** The Auth emulator accepts plain JSON claims in place of a signed ID token. */
  function buildIdToken(): string {
    return JSON.stringify({ ...account, sub: account.email, email_verified: true });
  }

  return {
    isAppleAvailable: true,
    requestGoogleCredential: () => showDialog(GoogleAuthProvider.credential(buildIdToken())),
    requestAppleAuthorization: () =>
      showDialog({
        credential: new OAuthProvider('apple.com').credential({ idToken: buildIdToken() }),
        displayName: account.name,
        authorizationCode: null,
      }),
    requestCalendarAuthCode: () => showDialog(calendarAuthCode),
    signOut: () => Promise.resolve(),
    getOutcome: () => outcome,
    setOutcome(value) {
      outcome = value;
    },
    setCalendarAuthCode(code) {
      calendarAuthCode = code;
    },
  };
}
