import notifee from '@notifee/react-native';
import { Platform } from 'react-native';
import {
  checkMultiple,
  checkNotifications,
  openSettings,
  PERMISSIONS,
  requestMultiple,
  requestNotifications,
  type Permission,
  type PermissionStatus as SystemStatus,
} from 'react-native-permissions';
import type {
  PermissionName,
  PermissionService,
  PermissionStatus,
} from '../services/PermissionService';
import type { StorageService } from '../services/StorageService';
import { CHANNEL_IDS } from './push/alarmNotification';
import { canScheduleExactAlarms } from './push/notificationTriggers';
import { nativeAlarmKit } from './specs/NativeAlarmKit';

type PromptedName = Exclude<PermissionName, 'exactAlarms'>;
type DeviceName = Exclude<PromptedName, 'notifications'>;

export function createPermissionService(storage: StorageService): PermissionService {
  async function getStatus(name: PermissionName): Promise<PermissionStatus> {
    if (name === 'exactAlarms') {
      return (await canScheduleExactAlarms()) ? 'granted' : 'denied';
    }
    const status = await checkPermission(name);
    if (status !== 'undetermined') {
      await storage.multiRemove([getDenialKey(name)]);
      return status;
    }
    return (await storage.getItem(getDenialKey(name))) === null ? status : 'denied';
  }

  return {
    getStatus,
    async request(name) {
      if (name === 'exactAlarms') {
        if (!(await canScheduleExactAlarms())) {
          await openSettings('alarms');
        }
      } else if ((await requestPermission(name)) === 'denied' && Platform.OS === 'android') {
        // Android reports a permanent denial only in the result of a request, never of a check.
        await storage.setItem(getDenialKey(name), 'true');
      }
      return getStatus(name);
    },
    openSettings(name) {
      if (name === 'exactAlarms' && Platform.OS === 'android') {
        return openSettings('alarms');
      }
      return openSettings(name === 'notifications' ? 'notifications' : 'application');
    },
  };
}

function getDenialKey(name: PromptedName): string {
  return `deniedPermission:${name}`;
}

async function checkPermission(name: PromptedName): Promise<PermissionStatus> {
  if (name !== 'notifications') {
    return combineStatuses(name, Object.values(await checkMultiple(getPermissions(name))));
  }
  const status = combineStatuses(name, [(await checkNotifications()).status]);
  if (status !== 'granted') {
    return status;
  }
  const alarmChannelIds = [CHANNEL_IDS.sound, CHANNEL_IDS.vibrate];
  const blockedStates = await Promise.all(
    alarmChannelIds.map((id) => notifee.isChannelBlocked(id)),
  );
  if (blockedStates.includes(true)) {
    return 'denied';
  }
  // A denied AlarmKit authorization is acceptable, because notifications replace its alarms.
  return (await nativeAlarmKit?.getAuthorization()) === 'undetermined' ? 'undetermined' : 'granted';
}

async function requestPermission(name: PromptedName): Promise<PermissionStatus> {
  if (name !== 'notifications') {
    return combineStatuses(name, Object.values(await requestMultiple(getPermissions(name))));
  }
  const { status } = await requestNotifications(['alert', 'sound']);
  if ((await nativeAlarmKit?.getAuthorization()) === 'undetermined') {
    await nativeAlarmKit?.requestAuthorization();
  }
  return combineStatuses(name, [status]);
}

function getPermissions(name: DeviceName): Permission[] {
  const { ANDROID, IOS } = PERMISSIONS;
  const iosPermissions = {
    camera: [IOS.CAMERA],
    location: [IOS.LOCATION_WHEN_IN_USE],
    microphone: [IOS.MICROPHONE, IOS.SPEECH_RECOGNITION],
  };
  const androidPermissions = {
    camera: [ANDROID.CAMERA],
    location: [ANDROID.ACCESS_FINE_LOCATION, ANDROID.ACCESS_COARSE_LOCATION],
    microphone: [ANDROID.RECORD_AUDIO],
  };
  return Platform.OS === 'ios' ? iosPermissions[name] : androidPermissions[name];
}

/** In react-native-permissions, `denied` means that a prompt can still be shown. */
function combineStatuses(name: PromptedName, statuses: SystemStatus[]): PermissionStatus {
  const grantedCount = statuses.filter((status) => ['granted', 'limited'].includes(status)).length;
  // An approximate location is sufficient for drive times.
  const requiredCount = name === 'location' ? 1 : statuses.length;
  if (grantedCount >= requiredCount) {
    return 'granted';
  }
  return statuses.includes('blocked') || statuses.includes('unavailable')
    ? 'denied'
    : 'undetermined';
}
