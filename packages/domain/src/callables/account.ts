import { z } from 'zod';
import { instantSchema, nameSchema } from '../schemas';
import { defineCallable, emptySchema } from './callable';

export const SIGN_IN_CODE_LENGTH = 6;

export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .max(254)
  .pipe(z.email('Enter an email address, like name@example.com.'));

export const requestSignInCodeCallable = defineCallable({
  name: 'requestSignInCode',
  request: z.object({ email: emailSchema }),
  response: emptySchema,
});

export const redeemSignInCodeCallable = defineCallable({
  name: 'redeemSignInCode',
  request: z.object({ email: emailSchema, code: z.string().length(SIGN_IN_CODE_LENGTH) }),
  response: z.object({ customToken: z.string() }),
});

/** Creates the user's document if it is missing, and returns the time that corrects `updatedAt`. */
export const startSessionCallable = defineCallable({
  name: 'startSession',
  request: z.object({ displayName: nameSchema }),
  response: z.object({ serverTime: instantSchema }),
});

export const deleteAccountCallable = defineCallable({
  name: 'deleteAccount',
  /** Apple revokes its token only in exchange for a fresh authorization code. */
  request: z.object({ appleAuthorizationCode: z.string().max(2000).nullable() }),
  response: emptySchema,
  timeoutMs: 300_000,
});
