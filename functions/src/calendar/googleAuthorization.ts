import type { AuthPlus } from '@googleapis/calendar';
import type { CalendarSettings } from './CalendarServices';

type OAuthClient = InstanceType<AuthPlus['OAuth2']>;

const REQUEST_TIMEOUT_MS = 15_000;

const REQUIRED_SCOPES = [
  'https://www.googleapis.com/auth/calendar.events.readonly',
  'https://www.googleapis.com/auth/calendar.calendarlist.readonly',
];

export async function createOAuthClient(
  settings: CalendarSettings,
  refreshToken?: string,
): Promise<OAuthClient> {
  // Every function loads this module at cold start, and few need the client.
  const { auth } = await import('@googleapis/calendar');
  return new auth.OAuth2({
    clientId: settings.clientId,
    clientSecret: settings.clientSecret,
    // A phone's code needs an empty `redirect_uri`, which the `redirectUri` option would omit.
    redirect_uris: [''],
    endpoints: { oauth2TokenUrl: settings.tokenUrl, oauth2RevokeUrl: settings.revokeUrl },
    credentials: { refresh_token: refreshToken },
    forceRefreshOnFailure: true,
    transporterOptions: { timeout: REQUEST_TIMEOUT_MS },
  });
}

type CodeExchange = { refreshToken: string } | { failure: 'partialConsent' | 'noRefreshToken' };

export async function exchangeAuthCode(
  authCode: string,
  settings: CalendarSettings,
): Promise<CodeExchange> {
  const client = await createOAuthClient(settings);
  const { tokens } = await client.getToken(authCode);
  const grantedScopes = tokens.scope?.split(' ') ?? [];
  const hasScopes = REQUIRED_SCOPES.every((scope) => grantedScopes.includes(scope));
  if (hasScopes && tokens.refresh_token) return { refreshToken: tokens.refresh_token };

  // Google issues a refresh token on first consent only, so the next attempt must start from none.
  if (tokens.access_token) await client.revokeToken(tokens.access_token);
  return { failure: hasScopes ? 'noRefreshToken' : 'partialConsent' };
}
