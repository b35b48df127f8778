import { z } from 'zod';
import type { AppleSignInSettings } from './AccountServices';

const CLIENT_SECRET_AUDIENCE = 'https://appleid.apple.com';
const REQUEST_TIMEOUT_MS = 15_000;

const tokenResponseSchema = z.object({ refresh_token: z.string() });

/** Exchanges a fresh authorization code for the user's refresh token, and revokes that token. */
export async function revokeAppleToken(
  authorizationCode: string,
  settings: AppleSignInSettings,
): Promise<void> {
  const { default: jwt } = await import('jsonwebtoken');
  const clientSecret = jwt.sign({}, settings.privateKey, {
    algorithm: 'ES256',
    keyid: settings.keyId,
    issuer: settings.teamId,
    subject: settings.clientId,
    audience: CLIENT_SECRET_AUDIENCE,
    expiresIn: '5m',
  });

  async function postForm(path: string, fields: Record<string, string>): Promise<Response> {
    const response = await fetch(settings.baseUrl + path, {
      method: 'POST',
      body: new URLSearchParams({
        client_id: settings.clientId,
        client_secret: clientSecret,
        ...fields,
      }),
      signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
    });
    if (!response.ok)
      throw new Error(`POST ${path} returned ${response.status}: ${await response.text()}`);
    return response;
  }

  const response = await postForm('/auth/token', {
    grant_type: 'authorization_code',
    code: authorizationCode,
  });
  const token = tokenResponseSchema.parse(await response.json()).refresh_token;
  await postForm('/auth/revoke', { token, token_type_hint: 'refresh_token' });
}
