import {
  deleteAccountCallable,
  redeemSignInCodeCallable,
  requestSignInCodeCallable,
  startSessionCallable,
} from '@cuelight/domain';
import { serveCallable, servePublicCallable, type FunctionExports } from '../common/callables';
import type { FunctionServices } from '../FunctionServices';
import { deleteAccount } from './deleteAccount';
import { redeemSignInCode, sendSignInCode } from './emailSignIn';
import { startSession } from './startSession';

export function createAccountFunctions(services: FunctionServices): FunctionExports {
  return {
    ...servePublicCallable(
      requestSignInCodeCallable,
      async ({ email }, { rawRequest }) => {
        await sendSignInCode(email, rawRequest.ip ?? 'unknown', services.mail);
        return {};
      },
      { secrets: services.mail.secrets },
    ),
    ...servePublicCallable(redeemSignInCodeCallable, async ({ email, code }) => ({
      customToken: await redeemSignInCode(email, code),
    })),
    ...serveCallable(startSessionCallable, startSession),
    ...serveCallable(
      deleteAccountCallable,
      async ({ appleAuthorizationCode }, uid) => {
        await deleteAccount(uid, appleAuthorizationCode, services);
        return {};
      },
      { secrets: [...services.account.secrets, ...services.calendar.secrets], timeoutSeconds: 300 },
    ),
  };
}
