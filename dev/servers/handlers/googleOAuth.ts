import { randomUUID } from 'node:crypto';
import { CALENDAR_SCOPES, FAKE_OAUTH_CLIENT } from '../google/FakeGoogleAccount';
import {
  buildToken,
  findAccount,
  findGrantedAccount,
  SAMPLE_AUTH_CODE,
} from '../google/googleAccounts';

// Google's /token and /revoke endpoints.

const TOKEN_FIELDS = { expires_in: 3600, token_type: 'Bearer' };

function buildError(error: string, status = 400): Response {
  return Response.json({ error }, { status });
}

/** Each sample connection gets its own account, so that revoking one leaves the others. */
function exchangeSampleCode(): Response {
  const accountId = `${SAMPLE_AUTH_CODE}-${randomUUID()}`;
  return buildExchange(accountId, CALENDAR_SCOPES, true);
}

function buildExchange(accountId: string, scopes: string[], isFirstConsent: boolean): Response {
  return Response.json({
    ...TOKEN_FIELDS,
    scope: scopes.join(' '),
    access_token: buildToken('access', accountId),
    refresh_token: isFirstConsent ? buildToken('refresh', accountId) : undefined,
  });
}

function exchangeCode(form: URLSearchParams): Response {
  if (form.get('redirect_uri') !== '') return buildError('redirect_uri_mismatch');
  const code = form.get('code') ?? '';
  if (code === SAMPLE_AUTH_CODE) return exchangeSampleCode();
  const account = findAccount(code);
  if (!account) return buildError('invalid_grant');
  const isFirstConsent = !account.hasGrant;
  account.hasGrant = true;
  return buildExchange(code, account.scopes, isFirstConsent);
}

function refreshAccessToken(refreshToken: string): Response {
  if (!findGrantedAccount(refreshToken)) return buildError('invalid_grant');
  return Response.json({
    ...TOKEN_FIELDS,
    access_token: refreshToken.replace('refresh', 'access'),
  });
}

function revokeGrant(token: string | null): Response {
  const account = findGrantedAccount(token);
  if (!account) return buildError('invalid_token');
  account.hasGrant = false;
  return Response.json({});
}

export async function handleRequest(request: Request): Promise<Response> {
  const { pathname, searchParams } = new URL(request.url);
  if (pathname === '/revoke') return revokeGrant(searchParams.get('token'));

  const form = new URLSearchParams(await request.text());
  const { clientId, clientSecret } = FAKE_OAUTH_CLIENT;
  if (form.get('client_id') !== clientId || form.get('client_secret') !== clientSecret) {
    return buildError('invalid_client', 401);
  }
  return form.get('grant_type') === 'authorization_code'
    ? exchangeCode(form)
    : refreshAccessToken(form.get('refresh_token') ?? '');
}
