import type { SharingServices } from '../../../../functions/src/sharing/SharingServices';

export function createDevelopmentSharingServices(): SharingServices {
  return {};
}
