import { refusalSchema, type Callable } from '@cuelight/domain';
import { httpsCallable, type FunctionsError } from 'firebase/functions';
import type { Services } from '../services/Services';

/** A failure with a message for the user. `reason` is `offline`, `unreachable` or the server's. */
export class RequestError extends Error {
  constructor(
    readonly reason: string,
    readonly userMessage: string,
    options?: ErrorOptions,
  ) {
    super(`Request failed with reason "${reason}"`, options);
  }
}

export function buildOfflineError(): RequestError {
  return new RequestError('offline', 'You’re offline. Connect and try again.');
}

export function buildUnreachableError(cause?: unknown): RequestError {
  return new RequestError(
    'unreachable',
    'Couldn’t reach Cuelight. Check your signal and try again.',
    { cause },
  );
}

export function getUserMessage(error: unknown): string {
  return error instanceof RequestError ? error.userMessage : 'Something went wrong. Try again.';
}

/** Rejects with a `RequestError`. */
export type CallFunction = <Request, Response>(
  callable: Callable<Request, Response>,
  request: Request,
) => Promise<Response>;

export function createFunctionCaller({
  connectivity,
  firebase,
}: Pick<Services, 'connectivity' | 'firebase'>): CallFunction {
  return async (callable, request) => {
    if (!connectivity.isOnline()) throw buildOfflineError();
    try {
      const call = httpsCallable(firebase.functions, callable.name, {
        timeout: callable.timeoutMs,
      });
      return callable.response.parse((await call(request)).data);
    } catch (error) {
      const refusal = refusalSchema.safeParse((error as FunctionsError).details).data;
      if (refusal) throw new RequestError(refusal.reason, refusal.userMessage, { cause: error });
      throw buildUnreachableError(error);
    }
  };
}
