import type { SharingServices } from './SharingServices';

export function createProductionSharingServices(): SharingServices {
  return {};
}
