import NetInfo from '@react-native-community/netinfo';
import type { ConnectivityService } from '../services/ConnectivityService';

export function createConnectivityService(): ConnectivityService {
  const listeners = new Set<(isOnline: boolean) => void>();
  let isOnline = true;

  NetInfo.addEventListener(({ isConnected, isInternetReachable }) => {
    // Each field is `null` while it is unknown.
    const nextIsOnline = isConnected !== false && isInternetReachable !== false;
    if (nextIsOnline !== isOnline) {
      isOnline = nextIsOnline;
      listeners.forEach((listener) => listener(isOnline));
    }
  });

  return {
    isOnline: () => isOnline,
    onChange(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
}
