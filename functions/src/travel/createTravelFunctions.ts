import type { FunctionExports } from '../common/callables';
import type { FunctionServices } from '../FunctionServices';

export function createTravelFunctions(_services: FunctionServices): FunctionExports {
  return {};
}
