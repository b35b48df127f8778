import type { SessionContext } from '../SessionContext';

export type SharingStore = object;

export function createSharingStore(_context: SessionContext): SharingStore {
  return {};
}
