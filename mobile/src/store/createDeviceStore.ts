import { createStore, type StoreApi } from 'zustand';
import { shallow } from 'zustand/shallow';
import type { PermissionName, PermissionStatus } from '../services/PermissionService';
import type { Services } from '../services/Services';

const PERMISSION_NAMES = [
  'notifications',
  'exactAlarms',
  'location',
  'microphone',
  'camera',
] as const;

export interface DeviceState {
  isOnline: boolean;
  timeZone: string;
  uses24HourClock: boolean;
  /** A permission is absent until its status has been read. */
  permissions: Partial<Record<PermissionName, PermissionStatus>>;
}

export interface DeviceStore {
  store: StoreApi<DeviceState>;
  requestPermission(name: PermissionName): Promise<PermissionStatus>;
  /** Reads the phone's settings again. It also runs on each return to the foreground. */
  refresh(): Promise<void>;
  stop(): void;
}

export function createDeviceStore({
  clock,
  connectivity,
  lifecycle,
  permissions,
}: Services): DeviceStore {
  function readClockSettings(): Pick<DeviceState, 'timeZone' | 'uses24HourClock'> {
    return { timeZone: clock.getTimeZone(), uses24HourClock: clock.uses24HourClock() };
  }

  const store = createStore<DeviceState>(() => ({
    ...readClockSettings(),
    isOnline: connectivity.isOnline(),
    permissions: {},
  }));

  async function refresh(): Promise<void> {
    store.setState(readClockSettings());
    const results = await Promise.allSettled(
      PERMISSION_NAMES.map(async (name) => [name, await permissions.getStatus(name)] as const),
    );
    const statuses = Object.fromEntries(
      results.flatMap((result) => (result.status === 'fulfilled' ? [result.value] : [])),
    );
    if (!shallow(statuses, store.getState().permissions)) store.setState({ permissions: statuses });
  }

  const subscriptions = [
    connectivity.onChange((isOnline) => store.setState({ isOnline })),
    clock.onChange(() => store.setState(readClockSettings())),
    lifecycle.onForeground(() => void refresh()),
  ];
  void refresh();

  return {
    store,
    refresh,
    async requestPermission(name) {
      const status = await permissions.request(name);
      await refresh();
      return status;
    },
    stop: () => subscriptions.forEach((unsubscribe) => unsubscribe()),
  };
}
