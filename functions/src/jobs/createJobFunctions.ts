import type { FunctionExports } from '../common/callables';

export function createJobFunctions(): FunctionExports {
  return {};
}
