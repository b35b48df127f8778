import type { AccountServices } from './AccountServices';

export function createProductionAccountServices(): AccountServices {
  return {};
}
