import { z } from 'zod';
import type { StorageService } from '../services/StorageService';
import { STORAGE_FORMAT_VERSION } from '../sync/accountStorage';

const STORAGE_KEY = 'cuelight/device';

const devicePreferencesSchema = z.object({
  /** The account to open at launch, before Auth has restored it. */
  uid: z.string().nullable(),
  theme: z.enum(['system', 'light', 'dark']),
});
export type DevicePreferences = z.infer<typeof devicePreferencesSchema>;
export type ThemePreference = DevicePreferences['theme'];

export const DEFAULT_DEVICE_PREFERENCES: DevicePreferences = { uid: null, theme: 'system' };

/** An unreadable entry loses no data: Auth supplies the account a moment later. */
export async function loadDevicePreferences(storage: StorageService): Promise<DevicePreferences> {
  try {
    const text = await storage.getItem(STORAGE_KEY);
    return text === null
      ? DEFAULT_DEVICE_PREFERENCES
      : devicePreferencesSchema.parse(JSON.parse(text).value);
  } catch {
    return DEFAULT_DEVICE_PREFERENCES;
  }
}

/** A storage failure must not prevent sign-in. The account's own storage reports it. */
export async function saveDevicePreferences(
  storage: StorageService,
  value: DevicePreferences,
): Promise<void> {
  await storage
    .setItem(STORAGE_KEY, JSON.stringify({ version: STORAGE_FORMAT_VERSION, value }))
    .catch(() => undefined);
}
