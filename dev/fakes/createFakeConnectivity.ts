import type { ConnectivityService } from '../../mobile/src/services/ConnectivityService';
import { createEmitter } from './createEmitter';

export interface FakeConnectivity extends ConnectivityService {
  setOnline(isOnline: boolean): void;
}

export function createFakeConnectivity(): FakeConnectivity {
  const changes = createEmitter<boolean>();
  let isOnline = true;
  return {
    isOnline: () => isOnline,
    onChange: changes.subscribe,
    setOnline(value) {
      isOnline = value;
      changes.emit(value);
    },
  };
}
