import type { FunctionExports } from '../common/callables';
import type { FunctionServices } from '../FunctionServices';

export function createCalendarFunctions(_services: FunctionServices): FunctionExports {
  return {};
}
