/** `microphone` includes speech recognition. `exactAlarms` is always granted on iOS. */
export type PermissionName = 'notifications' | 'exactAlarms' | 'location' | 'microphone' | 'camera';

/** `denied` can be changed only in the system's settings. */
export type PermissionStatus = 'granted' | 'undetermined' | 'denied';

export interface PermissionService {
  getStatus(name: PermissionName): Promise<PermissionStatus>;
  request(name: PermissionName): Promise<PermissionStatus>;
  openSettings(name: PermissionName): Promise<void>;
}
