import type { SessionContext } from '../SessionContext';

export type ImportStore = object;

export function createImportStore(_context: SessionContext): ImportStore {
  return {};
}
