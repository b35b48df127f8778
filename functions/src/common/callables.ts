import type { Callable } from '@cuelight/domain';
import {
  HttpsError,
  onCall,
  type CallableFunction,
  type CallableOptions,
  type CallableRequest,
} from 'firebase-functions/v2/https';
import { z } from 'zod';
import { buildRefusal } from './refusal';

export type Secrets = NonNullable<CallableOptions['secrets']>;

/** Deployed functions by name. */
export type FunctionExports = Record<string, unknown>;

type CallableExport<Response> = Record<string, CallableFunction<unknown, Promise<Response>>>;

/** Serves `callable` to anyone, after validating the request. */
export function servePublicCallable<Request, Response>(
  callable: Callable<Request, Response>,
  handleRequest: (request: Request, context: CallableRequest) => Promise<Response>,
  options: CallableOptions = {},
): CallableExport<Response> {
  const callableFunction = onCall(options, async (context: CallableRequest<unknown>) => {
    const result = callable.request.safeParse(context.data);
    if (!result.success) {
      throw new HttpsError(
        'invalid-argument',
        `Invalid ${callable.name} request: ${z.prettifyError(result.error)}`,
      );
    }
    return handleRequest(result.data, context);
  });
  return { [callable.name]: callableFunction };
}

/** Serves `callable` to signed-in users, after validating the request. */
export function serveCallable<Request, Response>(
  callable: Callable<Request, Response>,
  handleRequest: (request: Request, uid: string) => Promise<Response>,
  options: CallableOptions = {},
): CallableExport<Response> {
  return servePublicCallable(
    callable,
    (request, { auth }) => {
      if (!auth) throw buildRefusal('unauthenticated', 'signedOut', 'Sign in again to continue.');
      return handleRequest(request, auth.uid);
    },
    options,
  );
}
