import {
  formatAge,
  formatDuration,
  formatTime,
  MINUTE_MS,
  RECOMPUTE_INTERVAL_MS,
  type Drive,
  type TimeFormat,
  type TravelLeg,
} from '@cuelight/domain';

/** An estimate of this age has missed its recomputation. */
const STALE_ESTIMATE_MS = RECOMPUTE_INTERVAL_MS + 5 * MINUTE_MS;

/** The characters that a chip holds in a timeline row of a 390-point phone. */
const MAXIMUM_LINE_LENGTH = 25;

export const ORIGIN_LABELS: Record<TravelLeg['origin'], string> = {
  currentLocation: 'From where you are',
  previousItem: 'From the previous item',
  venue: 'From the venue',
};

interface LegConditions {
  now: number;
  isOnline: boolean;
  isLocationAllowed: boolean;
  isAlarmOff: boolean;
}

/** "17:15" or "22:40 day before". */
export function formatLeaveTime({ leaveAt, dayLabel }: Drive, format: TimeFormat): string {
  return formatTime(leaveAt, format) + (dayLabel ? ` ${dayLabel}` : '');
}

/** "Leave 17:15 · 35 min", or two lines where one would break inside the time or the duration. */
export function formatDriveLabel(
  drive: Drive,
  format: TimeFormat,
  { now, isNarrow }: { now: number; isNarrow: boolean },
): string {
  const leaveLabel = `Leave ${drive.leaveAt <= now ? 'now' : formatLeaveTime(drive, format)}`;
  const duration = formatDuration(drive.minutes);
  const oneLine = `${leaveLabel} · ${duration}`;
  const fitsOneLine = !isNarrow && oneLine.length <= MAXIMUM_LINE_LENGTH;
  return fitsOneLine ? oneLine : `${leaveLabel}\n${duration} drive`;
}

/** What limits the leave time's accuracy, in the user's words. */
export function listLegCaveats(
  { drive, origin, destination }: TravelLeg,
  { now, isOnline, isLocationAllowed, isAlarmOff }: LegConditions,
): string[] {
  if (drive === null) {
    const needsPosition = origin === 'venue' && destination.coordinates !== null;
    return needsPosition && !isLocationAllowed ? ['Or allow location for an estimate'] : [];
  }
  const caveats = isAlarmOff ? ['Alarm off'] : [];
  if (drive.computedAt === null) return caveats;

  const ageMs = now - drive.computedAt;
  if (!isOnline || (origin === 'currentLocation' && ageMs > STALE_ESTIMATE_MS)) {
    caveats.push(`Estimated ${formatAge(ageMs)}`);
  }
  if (origin !== 'currentLocation' && !isLocationAllowed) {
    caveats.push(`${ORIGIN_LABELS[origin]}, as location is off`);
  } else if (origin === 'venue') {
    caveats.push(ORIGIN_LABELS.venue);
  }
  if (destination.isApproximate) caveats.push('To the town only');
  return caveats;
}
