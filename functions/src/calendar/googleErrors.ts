import { z } from 'zod';

/** `unauthorized` needs new consent, `transient` passes by itself, and `missing` is a deletion. */
type GoogleErrorKind = 'unauthorized' | 'transient' | 'missing' | 'unexpected';

const RATE_LIMIT_REASONS = ['rateLimitExceeded', 'userRateLimitExceeded', 'quotaExceeded'];
const UNAUTHORIZED_REASONS = ['invalid_grant', 'authError', 'insufficientPermissions'];

const requestErrorSchema = z.object({
  config: z.object({}),
  response: z.object({ status: z.number(), data: z.unknown() }).optional(),
});

/** The token endpoint's `error` is a string, and the Calendar API's is an object. */
const reasonSchema = z.union([
  z.object({ error: z.string() }).transform(({ error }) => error),
  z
    .object({ error: z.object({ errors: z.array(z.object({ reason: z.string() })) }) })
    .transform(({ error }) => error.errors[0]?.reason),
]);

/** Returns `null` for an error that did not come from a request to Google. */
export function classifyGoogleError(error: unknown): GoogleErrorKind | null {
  const requestError = requestErrorSchema.safeParse(error).data;
  if (!requestError) return null;
  if (!requestError.response) return 'transient';
  const { status, data } = requestError.response;
  const reason = reasonSchema.safeParse(data).data ?? '';
  // A 401 alone is not enough: `invalid_client` is the server's fault, and new consent cannot fix it.
  if (UNAUTHORIZED_REASONS.includes(reason)) return 'unauthorized';
  if (status === 429 || status >= 500 || RATE_LIMIT_REASONS.includes(reason)) return 'transient';
  return status === 404 || status === 410 ? 'missing' : 'unexpected';
}
