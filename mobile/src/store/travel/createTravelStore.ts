import type { SessionContext } from '../SessionContext';

export interface TravelStore {
  refresh(): Promise<void>;
}

export function createTravelStore(_context: SessionContext): TravelStore {
  return { refresh: async () => {} };
}
