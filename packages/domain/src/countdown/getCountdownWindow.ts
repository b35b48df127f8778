import { getAlarmLead, type AlarmSettings, type AlarmSource } from '../alarms';
import { getStartOfDay, MINUTE_MS } from '../time';

/** The interval `[startsAt, endsAt)`. */
export interface CountdownWindow {
  startsAt: number;
  endsAt: number;
}

/**
 * From midnight on the first day, or the earliest item or leave alarm if that is sooner, to the
 * latest end or start of an item. Returns `null` for a job without a timed item.
 */
export function getCountdownWindow(
  { job, timedItems, alarmOverrides, legs }: AlarmSource,
  settings: AlarmSettings,
): CountdownWindow | null {
  if (timedItems.length === 0) return null;
  const overridesByItemId = new Map(alarmOverrides.map((override) => [override.id, override]));
  let startsAt = getStartOfDay(job.startDate, job.timeZone);
  let endsAt = -Infinity;
  for (const { item, start, end } of timedItems) {
    const leadMinutes = getAlarmLead(item, overridesByItemId.get(item.id), settings) ?? 0;
    startsAt = Math.min(startsAt, start - leadMinutes * MINUTE_MS);
    endsAt = Math.max(endsAt, start, end ?? start);
  }
  for (const { itemId, drive } of legs) {
    if (drive && !overridesByItemId.get(itemId)?.isOff) {
      startsAt = Math.min(startsAt, drive.leaveAt);
    }
  }
  return { startsAt, endsAt };
}
