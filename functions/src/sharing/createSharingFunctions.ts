import type { FunctionExports } from '../common/callables';
import type { FunctionServices } from '../FunctionServices';

export function createSharingFunctions(_services: FunctionServices): FunctionExports {
  return {};
}
