import type { ReactElement } from 'react';
import { AppRegistry } from 'react-native';
import { name as appName } from '../../app.json';
import { App } from '../App';
import type { Services } from '../services/Services';
import { startRuntime } from '../store/startRuntime';
import { cancelAllAlarms } from './push/cancelAllAlarms';
import { registerBackgroundRefresh } from './registerBackgroundRefresh';

/** The runtime starts outside React, because a background launch renders no component. */
export function registerApp(services: Services): void {
  const runtime = startRuntime(services);

  function Root(): ReactElement {
    return <App runtime={runtime} />;
  }

  AppRegistry.registerComponent(appName, () => Root);
  registerBackgroundRefresh(() => runtime.refresh());
  runtime.store.subscribe(({ preferences }, { preferences: previous }) => {
    const hasAccountEnded = previous.uid !== null && preferences.uid !== previous.uid;
    if (hasAccountEnded) {
      cancelAllAlarms().catch((error: unknown) => console.warn('Failed to cancel alarms.', error));
    }
  });
}
