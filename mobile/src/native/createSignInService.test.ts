import { beforeEach, expect, it, vi } from 'vitest';
import { createSignInService } from './createSignInService';

const { google, performRequest } = vi.hoisted(() => ({
  google: { configure: vi.fn(), hasPlayServices: vi.fn(), signIn: vi.fn(), signOut: vi.fn() },
  performRequest: vi.fn(),
}));
vi.mock('@react-native-google-signin/google-signin', () => ({
  GoogleSignin: google,
  isErrorWithCode: (error: object) => 'code' in error,
}));
vi.mock('@invertase/react-native-apple-authentication', () => ({
  appleAuth: { performRequest, Operation: {}, Scope: {}, Error: { CANCELED: '1001' } },
}));

const clientIds = { webClientId: 'web', iosClientId: 'ios' };
const signIn = createSignInService(clientIds);

beforeEach(() => {
  vi.resetAllMocks();
  google.signIn.mockResolvedValue({
    type: 'success',
    data: { idToken: 'id', serverAuthCode: 'code' },
  });
});

it("turns Google's ID token into a Firebase credential", async () => {
  expect(await signIn.requestGoogleCredential()).toMatchObject({
    providerId: 'google.com',
    idToken: 'id',
  });
});

it('resolves to null when the Google dialog is cancelled', async () => {
  google.signIn.mockResolvedValue({ type: 'cancelled', data: null });
  expect(await signIn.requestGoogleCredential()).toBeNull();
});

it('rejects a Google response without an ID token', async () => {
  google.signIn.mockResolvedValue({ type: 'success', data: { idToken: null } });
  await expect(signIn.requestGoogleCredential()).rejects.toThrow('no idToken');
});

it('requests offline, read-only calendar access', async () => {
  expect(await signIn.requestCalendarAuthCode()).toBe('code');
  expect(google.configure.mock.lastCall?.[0]).toMatchObject({
    offlineAccess: true,
    scopes: [expect.stringMatching(/events.readonly$/), expect.stringMatching(/list.readonly$/)],
  });
});

it('requests no calendar scope in a later sign-in', async () => {
  await signIn.requestCalendarAuthCode();
  await signIn.requestGoogleCredential();
  expect(google.configure).toHaveBeenLastCalledWith(clientIds);
});

it("maps Apple's token, nonce, name and code", async () => {
  performRequest.mockResolvedValue({
    identityToken: 'id',
    nonce: 'raw',
    fullName: { givenName: 'Sam', familyName: null },
    authorizationCode: 'code',
  });
  expect(await signIn.requestAppleAuthorization()).toMatchObject({
    credential: { providerId: 'apple.com', idToken: 'id', nonce: 'raw' },
    displayName: 'Sam',
    authorizationCode: 'code',
  });
});

it('resolves to null when the Apple dialog is cancelled', async () => {
  performRequest.mockRejectedValue({ code: '1001' });
  expect(await signIn.requestAppleAuthorization()).toBeNull();
});

it('rejects any other Apple error', async () => {
  performRequest.mockRejectedValue({ code: '1004' });
  await expect(signIn.requestAppleAuthorization()).rejects.toEqual({ code: '1004' });
});
