import type {
  PermissionName,
  PermissionService,
  PermissionStatus,
} from '../../mobile/src/services/PermissionService';

export type PermissionStatuses = Record<PermissionName, PermissionStatus>;

export interface FakePermissions extends PermissionService {
  setStatus(name: PermissionName, status: PermissionStatus): void;
  getStatuses(): Readonly<PermissionStatuses>;
  /** Sets the user's answer to the prompt for an undetermined permission. */
  setRequestOutcome(status: PermissionStatus): void;
  openedSettings: readonly PermissionName[];
}

/** Like a phone, it reports no change: the app reads the statuses when it enters the foreground. */
export function createFakePermissions(): FakePermissions {
  const statuses: PermissionStatuses = {
    notifications: 'granted',
    exactAlarms: 'granted',
    location: 'granted',
    microphone: 'granted',
    camera: 'granted',
  };
  const openedSettings: PermissionName[] = [];
  let requestOutcome: PermissionStatus = 'granted';

  return {
    getStatus: async (name) => statuses[name],
    async request(name) {
      if (statuses[name] === 'undetermined') statuses[name] = requestOutcome;
      return statuses[name];
    },
    async openSettings(name) {
      openedSettings.push(name);
    },
    setStatus(name, status) {
      statuses[name] = status;
    },
    getStatuses: () => statuses,
    setRequestOutcome(status) {
      requestOutcome = status;
    },
    openedSettings,
  };
}
