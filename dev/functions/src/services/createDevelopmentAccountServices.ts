import type { AccountServices } from '../../../../functions/src/account/AccountServices';

export function createDevelopmentAccountServices(): AccountServices {
  return {};
}
