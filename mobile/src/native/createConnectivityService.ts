import NetInfo from '@react-native-community/netinfo';
import type { ConnectivityService } from '../services/ConnectivityService';
import type { LifecycleService } from '../services/LifecycleService';

export function createConnectivityService(
  lifecycle: Pick<LifecycleService, 'onForeground'>,
): ConnectivityService {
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
  // iOS reports no network change to a suspended app.
  lifecycle.onForeground(() => void NetInfo.refresh());

  return {
    isOnline: () => isOnline,
    onChange(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
}
