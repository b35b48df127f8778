import type { SessionContext } from '../SessionContext';
import type { TravelStore } from '../travel/createTravelStore';
export interface AlarmStore {
  reconcile(): Promise<void>;
}

export function createAlarmStore(_context: SessionContext, _travel: TravelStore): AlarmStore {
  return { reconcile: async () => {} };
}
