import type { LifecycleService } from '../../mobile/src/services/LifecycleService';
import { createEmitter } from './createEmitter';

export interface FakeLifecycle extends LifecycleService {
  enterForeground(): void;
  enterBackground(): void;
  isSplashHidden(): boolean;
}

export function createFakeLifecycle(): FakeLifecycle {
  const foreground = createEmitter();
  const background = createEmitter();
  let isSplashHidden = false;
  return {
    onForeground: foreground.subscribe,
    onBackground: background.subscribe,
    hideSplash() {
      isSplashHidden = true;
    },
    enterForeground: () => foreground.emit(),
    enterBackground: () => background.emit(),
    isSplashHidden: () => isSplashHidden,
  };
}
