import type { FunctionExports } from '../common/callables';
import type { FunctionServices } from '../FunctionServices';

export function createAccountFunctions(_services: FunctionServices): FunctionExports {
  return {};
}
