import type { FunctionExports } from '../common/callables';
import type { FunctionServices } from '../FunctionServices';

export function createPurchaseFunctions(_services: FunctionServices): FunctionExports {
  return {};
}
