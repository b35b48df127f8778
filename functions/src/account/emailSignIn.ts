import { DAY_MS, HOUR_MS } from '@cuelight/domain';
import { logger } from 'firebase-functions/v2';
import { getAdminAuth } from '../common/firebaseAdmin';
import { enforceRateLimit, type RateLimit } from '../common/rateLimit';
import { buildRefusal } from '../common/refusal';
import type { MailService } from '../mail/MailService';
import { findAuthUser } from './findAuthUser';
import { CODE_LIFETIME_MINUTES, consumeSignInCode, createSignInCode } from './signInCodes';

export const HOURLY_ADDRESS_LIMIT: RateLimit = {
  name: 'signInAddressHour',
  maximumCount: 5,
  windowMs: HOUR_MS,
};
export const DAILY_ADDRESS_LIMIT: RateLimit = {
  name: 'signInAddressDay',
  maximumCount: 15,
  windowMs: DAY_MS,
};
/** High enough for a whole crew on one venue's network. */
const NETWORK_LIMIT: RateLimit = { name: 'signInNetwork', maximumCount: 200, windowMs: HOUR_MS };

export async function sendSignInCode(
  email: string,
  ipAddress: string,
  mail: MailService,
): Promise<void> {
  await enforceRateLimit(NETWORK_LIMIT, ipAddress);
  await enforceRateLimit(HOURLY_ADDRESS_LIMIT, email);
  await enforceRateLimit(DAILY_ADDRESS_LIMIT, email);
  const code = await createSignInCode(email);
  try {
    await mail.send({
      to: email,
      subject: `${code} is your Cuelight code`,
      text: `Enter ${code} in Cuelight to sign in. It works once, for ${CODE_LIFETIME_MINUTES} minutes.\n\nIf you didn’t ask for it, you can ignore this email.\n`,
    });
  } catch (error) {
    logger.error('SMTP delivery of a sign-in code failed', error);
    throw buildRefusal(
      'unavailable',
      'mailFailed',
      'We couldn’t send the email. Check the address and try again.',
    );
  }
}

/** Returns a custom token for the address's account, which it creates on first use. */
export async function redeemSignInCode(email: string, code: string): Promise<string> {
  const result = await consumeSignInCode(email, code);
  if (result === 'wrongCode') {
    throw buildRefusal(
      'permission-denied',
      result,
      'That code isn’t right. Check the latest email.',
    );
  }
  if (result === 'expired') {
    throw buildRefusal('permission-denied', result, 'That code no longer works. Send a new one.');
  }
  const auth = getAdminAuth();
  const user =
    (await findAuthUser({ email })) ?? (await auth.createUser({ email, emailVerified: true }));
  return auth.createCustomToken(user.uid);
}
