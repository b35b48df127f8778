import { HOUR_MS, MINUTE_MS, type Alarm } from '@cuelight/domain';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { z } from 'zod';
import type { PushMessage } from '../../services/PushService';
import { alarmSchema } from './alarmNotification';
import { getSystemAlarmId, listSystemAlarms } from './systemAlarms';

// AlarmKit reports no tap, and its one custom button is Snooze. Opening the app for an alarm
// therefore counts as the tap. The targets are stored because the app can be terminated meanwhile.

const STORAGE_KEY = 'systemAlarmTargets';
/** AlarmKit forgets a stopped alarm, so the time since it fired has to identify it. */
const STOPPED_ALARM_WINDOW_MS = MINUTE_MS;
const RETENTION_MS = HOUR_MS;

const targetSchema = alarmSchema.pick({
  id: true,
  kind: true,
  jobId: true,
  itemId: true,
  fireAt: true,
});
type AlarmTarget = z.infer<typeof targetSchema>;

async function loadTargets(): Promise<AlarmTarget[]> {
  const json = await AsyncStorage.getItem(STORAGE_KEY);
  return z.array(targetSchema).safeParse(JSON.parse(json ?? '[]')).data ?? [];
}

/** Replaces the pending targets with those of `alarms`, which AlarmKit holds. */
export async function saveAlarmTargets(alarms: readonly Alarm[]): Promise<void> {
  const now = Date.now();
  const pendingTargets = alarms.map((alarm) =>
    targetSchema.parse({ ...alarm, id: getSystemAlarmId(alarm) }),
  );
  const firedTargets = (await loadTargets()).filter(
    ({ fireAt }) => fireAt <= now && now - fireAt < RETENTION_MS,
  );
  await AsyncStorage.setItem(STORAGE_KEY, JSON.stringify([...firedTargets, ...pendingTargets]));
}

/** Returns the latest alarm that is ringing, snoozed or just stopped. Each is returned once. */
export async function takeAlarmTarget(): Promise<PushMessage | null> {
  const now = Date.now();
  const targets = await loadTargets();
  const firedTargets = targets.filter(({ fireAt }) => fireAt <= now);
  if (firedTargets.length === 0) {
    return null;
  }
  await AsyncStorage.setItem(
    STORAGE_KEY,
    JSON.stringify(targets.filter(({ fireAt }) => fireAt > now)),
  );

  const activeIds = (await listSystemAlarms())
    .filter(({ isActive }) => isActive)
    .map(({ id }) => id);
  const [latest] = firedTargets
    .filter(({ id, fireAt }) => activeIds.includes(id) || now - fireAt < STOPPED_ALARM_WINDOW_MS)
    .sort((first, second) => second.fireAt - first.fireAt);
  return latest ? { kind: latest.kind, jobId: latest.jobId, itemId: latest.itemId } : null;
}

export function deleteAlarmTargets(): Promise<void> {
  return AsyncStorage.removeItem(STORAGE_KEY);
}
