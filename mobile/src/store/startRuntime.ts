import { onAuthStateChanged, signOut } from 'firebase/auth';
import { createStore, type StoreApi } from 'zustand';
import type { Services } from '../services/Services';
import { deleteAccountStorage, deleteOfflineCopy } from '../sync/accountStorage';
import { createDeviceStore, type DeviceStore } from './createDeviceStore';
import { getAlarmDestination, getLinkDestination, type Destination } from './destinations';
import {
  DEFAULT_DEVICE_PREFERENCES,
  loadDevicePreferences,
  saveDevicePreferences,
  type DevicePreferences,
  type ThemePreference,
} from './devicePreferences';
import { startSession, type Session } from './startSession';

export interface RuntimeState {
  isStarting: boolean;
  session: Session | null;
  preferences: DevicePreferences;
  destination: Destination | null;
}

/** The app without its screens, so that a background task can run it too. */
export interface Runtime {
  services: Services;
  device: DeviceStore;
  store: StoreApi<RuntimeState>;
  setTheme(theme: ThemePreference): void;
  /** Deletes the account's data, files and alarms from this phone. */
  signOut(): Promise<void>;
  /** Syncs, updates the leave times and reconciles the alarms. */
  refresh(): Promise<void>;
  stop(): Promise<void>;
}

export function startRuntime(services: Services): Runtime {
  const { storage, links, push, countdown } = services;
  const device = createDeviceStore(services);
  const store = createStore<RuntimeState>(() => ({
    isStarting: true,
    session: null,
    preferences: DEFAULT_DEVICE_PREFERENCES,
    destination: null,
  }));
  let transitions = Promise.resolve();

  /** Session changes run one at a time, in the order of their causes. */
  function runTransition(transition: () => Promise<void>): Promise<void> {
    const result = transitions.then(transition);
    transitions = result.catch((error: unknown) =>
      console.error('Session transition failed', error),
    );
    return result;
  }

  function updateDevicePreferences(changes: Partial<DevicePreferences>): Promise<void> {
    const preferences = { ...store.getState().preferences, ...changes };
    store.setState({ preferences });
    return saveDevicePreferences(storage, preferences);
  }

  async function stopSession(): Promise<void> {
    const { session } = store.getState();
    store.setState({ session: null });
    await session?.stop();
  }

  async function openStoredAccount(): Promise<void> {
    const preferences = await loadDevicePreferences(storage);
    const session =
      preferences.uid === null ? null : await startSession(preferences.uid, services, device);
    store.setState({ preferences, session, isStarting: session === null });
  }

  /**
   * When Auth ends a session by itself, the data and the alarms stay, so that signing in again
   * loses nothing. Another account's sign-in deletes all but the unsent writes.
   */
  async function handleAuthChange(uid: string | null): Promise<void> {
    if (uid !== store.getState().session?.uid) {
      await stopSession();
      if (uid !== null) {
        const previousUid = store.getState().preferences.uid;
        if (previousUid !== null && previousUid !== uid)
          await deleteOfflineCopy(storage, previousUid).catch(() => undefined);
        await updateDevicePreferences({ uid });
        store.setState({ session: await startSession(uid, services, device) });
      }
    }
    store.getState().session?.authenticate();
    store.setState({ isStarting: false });
  }

  async function endAccount(): Promise<void> {
    const { uid } = store.getState().preferences;
    await signOut(services.firebase.auth);
    await stopSession();
    await updateDevicePreferences({ uid: null });
    await Promise.all([
      uid !== null && deleteAccountStorage(storage, uid),
      push.schedule([]),
      countdown.show([]),
      services.files.deleteAllFiles(),
      services.signIn.signOut(),
    ]);
  }

  function setDestination(destination: Destination | null): void {
    if (destination) store.setState({ destination });
  }

  void runTransition(openStoredAccount);
  void links
    .getInitialUrl()
    .then((url) => setDestination(url === null ? null : getLinkDestination(url)));
  const subscriptions = [
    onAuthStateChanged(
      services.firebase.auth,
      (user) => void runTransition(() => handleAuthChange(user?.uid ?? null)),
    ),
    links.onUrl((url) => setDestination(getLinkDestination(url))),
    push.onMessage((message) => setDestination(getAlarmDestination(message))),
    device.stop,
  ];

  return {
    services,
    device,
    store,
    setTheme: (theme) => void updateDevicePreferences({ theme }),
    signOut: () => runTransition(endAccount),
    async refresh() {
      await Promise.all([transitions, device.refresh()]);
      await store.getState().session?.refresh();
    },
    stop() {
      subscriptions.forEach((unsubscribe) => unsubscribe());
      return runTransition(stopSession);
    },
  };
}
