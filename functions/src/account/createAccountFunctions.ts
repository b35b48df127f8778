import { startSessionCallable } from '@cuelight/domain';
import { serveCallable, type FunctionExports } from '../common/callables';
import type { FunctionServices } from '../FunctionServices';
import { startSession } from './startSession';

export function createAccountFunctions(_services: FunctionServices): FunctionExports {
  return serveCallable(startSessionCallable, startSession);
}
