import type { FunctionExports } from '../common/callables';
import type { FunctionServices } from '../FunctionServices';

export function createReminderFunctions(_services: FunctionServices): FunctionExports {
  return {};
}
