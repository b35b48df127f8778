import type { Refusal } from '@cuelight/domain';
import { HttpsError, type FunctionsErrorCode } from 'firebase-functions/v2/https';

/** Builds the error for an expected refusal. The app shows `userMessage` as it is. */
export function buildRefusal(
  code: FunctionsErrorCode,
  reason: string,
  userMessage: string,
): HttpsError {
  const details: Refusal = { reason, userMessage };
  return new HttpsError(code, reason, details);
}
