import { formatDuration, MINUTE_MS } from '../time';
import { createTimeLabeler } from './createTimeLabeler';
import { getAlarmLead } from './getAlarmLead';
import { listReminders } from './reminders';
import type { AlarmSettings, DerivedAlarm, AlarmSource } from './types';

/** Titles state the clock time, because "in 10 min" would be wrong after a snooze. */
function deriveRingingAlarms(source: AlarmSource, settings: AlarmSettings): DerivedAlarm[] {
  const { job, timedItems, alarmOverrides, legs } = source;
  const overridesByItemId = new Map(alarmOverrides.map((override) => [override.id, override]));
  const labelTime = createTimeLabeler(job.timeZone, settings);
  const alarms: DerivedAlarm[] = [];

  for (const { item, start } of timedItems) {
    const leadMinutes = getAlarmLead(item, overridesByItemId.get(item.id), settings);
    if (leadMinutes === null) continue;
    alarms.push({
      id: `item:${job.id}:${item.id}`,
      kind: 'item',
      jobId: job.id,
      itemId: item.id,
      itemStartsAt: start,
      fireAt: start - leadMinutes * MINUTE_MS,
      title: `${item.title} at ${labelTime(start)}`,
      body: item.location ? `${item.location} · ${job.title}` : job.title,
      style: settings.alarmStyle,
    });
  }

  for (const { itemId, itemTitle, startsAt, destination, drive } of legs) {
    if (drive === null || overridesByItemId.get(itemId)?.isOff) continue;
    const destinationText = destination.name ? ` to ${destination.name}` : '';
    const estimatedDestination = drive.computedAt === null ? null : destination.coordinates;
    alarms.push({
      id: `leave:${job.id}:${itemId}`,
      kind: 'leave',
      jobId: job.id,
      itemId,
      itemStartsAt: startsAt,
      ...(estimatedDestination && { estimatedDestination }),
      fireAt: drive.leaveAt,
      title: `Leave now for ${itemTitle}`,
      body: `${formatDuration(drive.minutes)} drive${destinationText} · Starts ${labelTime(startsAt)}`,
      style: settings.alarmStyle,
    });
  }
  return alarms;
}

function deriveReminderAlarms(source: AlarmSource, settings: AlarmSettings): DerivedAlarm[] {
  const { job, role, clientDetails } = source;
  if (role !== 'owner') return [];
  return listReminders(job, clientDetails).map(({ id, kind, fireAt, title, body }) => ({
    id,
    kind,
    jobId: job.id,
    itemId: null,
    itemStartsAt: null,
    fireAt,
    title,
    body,
    style: settings.alarmStyle,
  }));
}

/** Derives every alarm of `sources`, past ones included, in no particular order. */
export function deriveAlarms(
  sources: readonly AlarmSource[],
  settings: AlarmSettings,
): DerivedAlarm[] {
  return sources.flatMap((source) =>
    deriveRingingAlarms(source, settings).concat(deriveReminderAlarms(source, settings)),
  );
}
