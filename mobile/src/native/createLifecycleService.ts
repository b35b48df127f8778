import { AppState, type AppStateStatus } from 'react-native';
import BootSplash from 'react-native-bootsplash';
import type { LifecycleService } from '../services/LifecycleService';
import type { Unsubscribe } from '../services/Unsubscribe';

export function createLifecycleService(): LifecycleService {
  return {
    onForeground: (listener) => onAppState('active', listener),
    onBackground: (listener) => onAppState('background', listener),
    hideSplash: () => void BootSplash.hide({ fade: true }),
  };
}

function onAppState(expectedState: AppStateStatus, listener: () => void): Unsubscribe {
  const subscription = AppState.addEventListener('change', (state) => {
    if (state === expectedState) {
      listener();
    }
  });
  return () => subscription.remove();
}
