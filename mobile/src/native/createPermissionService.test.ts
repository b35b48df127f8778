import { beforeEach, expect, it, vi } from 'vitest';
import type { PermissionService } from '../services/PermissionService';
import { createPermissionService } from './createPermissionService';

const { platform, library, notifee, alarmKit } = vi.hoisted(() => ({
  platform: { OS: 'ios' },
  library: {
    PERMISSIONS: { IOS: {}, ANDROID: {} },
    checkMultiple: vi.fn(),
    requestMultiple: vi.fn(),
    checkNotifications: vi.fn(async () => ({ status: 'granted' })),
    requestNotifications: vi.fn(async () => ({ status: 'granted' })),
    openSettings: vi.fn(),
  },
  notifee: { isChannelBlocked: vi.fn(), getNotificationSettings: vi.fn() },
  alarmKit: { getAuthorization: vi.fn(), requestAuthorization: vi.fn() },
}));
vi.mock('react-native', () => ({ Platform: platform }));
vi.mock('react-native-permissions', () => library);
vi.mock('./specs/NativeAlarmKit', () => ({ nativeAlarmKit: alarmKit }));
vi.mock('@notifee/react-native', () => ({
  default: notifee,
  AndroidNotificationSetting: { DISABLED: 0 },
}));

let permissions: PermissionService;

beforeEach(() => {
  vi.resetAllMocks();
  platform.OS = 'ios';
  const values = new Map<string, string>();
  permissions = createPermissionService({
    getAllKeys: async () => [...values.keys()],
    getItem: async (key) => values.get(key) ?? null,
    setItem: async (key, value) => void values.set(key, value),
    multiRemove: async (keys) => keys.forEach((key) => values.delete(key)),
  });
});

it.each([
  ['granted', 'granted'],
  ['denied', 'undetermined'],
  ['blocked', 'denied'],
  ['unavailable', 'denied'],
])("maps the library's %s to %s", async (systemStatus, expected) => {
  library.checkMultiple.mockResolvedValue({ camera: systemStatus });
  expect(await permissions.getStatus('camera')).toBe(expected);
});

it('denies the microphone when speech recognition is blocked', async () => {
  library.checkMultiple.mockResolvedValue({ microphone: 'granted', speech: 'blocked' });
  expect(await permissions.getStatus('microphone')).toBe('denied');
});

it('accepts an approximate location', async () => {
  library.checkMultiple.mockResolvedValue({ fine: 'denied', coarse: 'granted' });
  expect(await permissions.getStatus('location')).toBe('granted');
});

it('remembers a permanent denial on Android', async () => {
  platform.OS = 'android';
  library.checkMultiple.mockResolvedValue({ camera: 'denied' });
  library.requestMultiple.mockResolvedValue({ camera: 'blocked' });
  await permissions.request('camera');
  expect(await permissions.getStatus('camera')).toBe('denied');
});

it('reports a grant in the settings after a permanent denial', async () => {
  platform.OS = 'android';
  library.checkMultiple.mockResolvedValueOnce({ camera: 'denied' });
  library.requestMultiple.mockResolvedValue({ camera: 'blocked' });
  await permissions.request('camera');
  library.checkMultiple.mockResolvedValue({ camera: 'granted' });
  expect(await permissions.getStatus('camera')).toBe('granted');
});

it('denies notifications when an alarm channel is blocked', async () => {
  notifee.isChannelBlocked.mockResolvedValueOnce(true);
  expect(await permissions.getStatus('notifications')).toBe('denied');
});

it.each([
  ['undetermined', 'undetermined'],
  ['denied', 'granted'],
])('with AlarmKit %s, reports allowed notifications as %s', async (authorization, expected) => {
  alarmKit.getAuthorization.mockResolvedValue(authorization);
  expect(await permissions.getStatus('notifications')).toBe(expected);
});

it('requests AlarmKit together with notifications', async () => {
  alarmKit.getAuthorization.mockResolvedValue('undetermined');
  await permissions.request('notifications');
  expect(alarmKit.requestAuthorization).toHaveBeenCalledOnce();
});

it('requests exact alarms by opening their Android settings', async () => {
  platform.OS = 'android';
  notifee.getNotificationSettings.mockResolvedValue({ android: { alarm: 0 } });
  expect(await permissions.request('exactAlarms')).toBe('denied');
  expect(library.openSettings).toHaveBeenCalledWith('alarms');
});
