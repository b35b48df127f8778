import type { FunctionExports } from '../common/callables';

export function createUploadFunctions(): FunctionExports {
  return {};
}
