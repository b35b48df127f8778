import { z } from 'zod';
import { coordinatesSchema, instantSchema } from '../schemas';
import { DAY_MS, MINUTE_MS, SECOND_MS } from '../time';
import { isSameLocation } from '../travel/coordinates';
import type { DerivedAlarm } from './types';

/** Long enough to schedule the alarm, and to undo the shift that caused it. */
export const CATCH_UP_DELAY_MS = 10 * SECOND_MS;

/** Excludes the item that the user has just started with "Starts now". */
const MINIMUM_CATCH_UP_LEAD_MS = MINUTE_MS;

/** While the user drives, each new leave time stays close to now. A later one is a new departure. */
const NEW_DEPARTURE_LEAD_MS = 30 * MINUTE_MS;

/** An alarm that has rung is no warning of an item that has since been postponed by more than this. */
const MAXIMUM_SILENT_POSTPONEMENT_MS = 30 * MINUTE_MS;

const REPLENISH_HINT = 'Open Cuelight to set your later alarms.';

const alarmRecordSchema = z.object({
  fireAt: instantSchema,
  itemStartsAt: instantSchema,
  /** The start that the alarm stated when it rang. Absent, it is `itemStartsAt`. */
  announcedStartsAt: instantSchema.optional(),
  estimatedDestination: coordinatesSchema.optional(),
});
type AlarmRecord = z.infer<typeof alarmRecordSchema>;

/** What the system was last given. A record whose `fireAt` has passed is an alarm that has rung. */
export const alarmHistorySchema = z.object({
  /** The jobs that had an item or leave alarm. */
  jobIds: z.array(z.string()),
  /** Item and leave alarms, by alarm id. */
  records: z.record(z.string(), alarmRecordSchema),
});
type AlarmHistory = z.infer<typeof alarmHistorySchema>;

export const EMPTY_ALARM_HISTORY: AlarmHistory = { jobIds: [], records: {} };

export interface AlarmPlan {
  /** Item and leave alarms in time order, then reminders in time order. */
  scheduledAlarms: DerivedAlarm[];
  /** The item and leave alarms that exceed the limit, in time order. */
  deferredAlarms: DerivedAlarm[];
  history: AlarmHistory;
}

type RingingAlarm = DerivedAlarm & { itemStartsAt: number };

function isRinging(alarm: DerivedAlarm): alarm is RingingAlarm {
  return alarm.itemStartsAt !== null;
}

function compareFireTimes(first: DerivedAlarm, second: DerivedAlarm): number {
  return first.fireAt - second.fireAt;
}

function getAnnouncedStart(record: AlarmRecord): number {
  return record.announcedStartsAt ?? record.itemStartsAt;
}

/** True if only the estimate has changed. A typed time or another destination is a correction. */
function isSameEstimatedDrive(alarm: RingingAlarm, record: AlarmRecord): boolean {
  return (
    record.itemStartsAt === alarm.itemStartsAt &&
    isSameLocation(alarm.estimatedDestination ?? null, record.estimatedDestination ?? null)
  );
}

/** Returns when `alarm` rings, or `null` if it must not. */
function getFireTime(
  alarm: RingingAlarm,
  record: AlarmRecord | undefined,
  isJobKnown: boolean,
  now: number,
): number | null {
  const hasRung = record !== undefined && record.fireAt <= now;
  if (alarm.fireAt > now) {
    const isRepeatedDeparture =
      hasRung && isSameEstimatedDrive(alarm, record) && alarm.fireAt - now <= NEW_DEPARTURE_LEAD_MS;
    return isRepeatedDeparture ? null : alarm.fireAt;
  }
  // A shift, an edit or a longer drive moved the alarm into the past while its item is still ahead.
  const isMissable = isJobKnown && alarm.itemStartsAt - now > MINIMUM_CATCH_UP_LEAD_MS;
  if (!isMissable) return null;
  const catchUpAt = now + CATCH_UP_DELAY_MS;
  if (!hasRung) return Math.min(record?.fireAt ?? Infinity, catchUpAt);
  const postponementMs = alarm.itemStartsAt - getAnnouncedStart(record);
  return postponementMs > MAXIMUM_SILENT_POSTPONEMENT_MS ? catchUpAt : null;
}

/** A record is kept for a day after its item starts, because a shift can move that item ahead again. */
function isRecent({ itemStartsAt }: AlarmRecord, now: number): boolean {
  return now - itemStartsAt < DAY_MS;
}

function buildRecord({ fireAt, itemStartsAt, estimatedDestination }: RingingAlarm): AlarmRecord {
  return { fireAt, itemStartsAt, ...(estimatedDestination && { estimatedDestination }) };
}

function buildHistory(
  ringingAlarms: readonly RingingAlarm[],
  scheduledAlarms: readonly RingingAlarm[],
  previous: AlarmHistory,
  now: number,
): AlarmHistory {
  const records: AlarmHistory['records'] = {};
  for (const alarm of ringingAlarms) {
    if (alarm.fireAt > now || !isRecent(alarm, now)) continue;
    const record = previous.records[alarm.id];
    const hasRung = record !== undefined && record.fireAt <= now;
    const announcedStartsAt = hasRung ? getAnnouncedStart(record) : alarm.itemStartsAt;
    records[alarm.id] = { ...buildRecord(alarm), announcedStartsAt };
  }
  for (const [id, record] of Object.entries(previous.records)) {
    if (record.fireAt <= now && isRecent(record, now)) records[id] ??= record;
  }
  for (const alarm of scheduledAlarms) records[alarm.id] = buildRecord(alarm);
  return { jobIds: [...new Set(ringingAlarms.map(({ jobId }) => jobId))], records };
}

/** Selects the alarms that the system should hold at `now`: at most `limit`, the earliest first. */
export function planAlarms(
  alarms: readonly DerivedAlarm[],
  { history, now, limit }: { history: AlarmHistory; now: number; limit: number },
): AlarmPlan {
  const knownJobIds = new Set(history.jobIds);
  const ringingAlarms = alarms.filter(isRinging);
  const pendingAlarms: RingingAlarm[] = [];
  for (const alarm of ringingAlarms) {
    const fireAt = getFireTime(alarm, history.records[alarm.id], knownJobIds.has(alarm.jobId), now);
    if (fireAt !== null) pendingAlarms.push(fireAt === alarm.fireAt ? alarm : { ...alarm, fireAt });
  }
  pendingAlarms.sort(compareFireTimes);

  const deferredAlarms = pendingAlarms.splice(limit);
  const lastAlarm = deferredAlarms.length > 0 ? pendingAlarms.pop() : undefined;
  // The system may never run the app in the background, and only the running app can replenish.
  if (lastAlarm) pendingAlarms.push({ ...lastAlarm, body: `${lastAlarm.body}\n${REPLENISH_HINT}` });

  const reminders = alarms
    .filter((alarm) => !isRinging(alarm) && alarm.fireAt > now)
    .sort(compareFireTimes)
    .slice(0, limit - pendingAlarms.length);
  return {
    scheduledAlarms: [...pendingAlarms, ...reminders],
    deferredAlarms,
    history: buildHistory(ringingAlarms, pendingAlarms, history, now),
  };
}
