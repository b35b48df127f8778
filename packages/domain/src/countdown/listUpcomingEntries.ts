import type { AlarmSource } from '../alarms';
import { formatCount } from '../formatCount';
import { getSunEvents } from '../sun';
import { formatDuration } from '../time';
import type { CountdownEntry } from './types';

/** The label depends on the day on which the entry is displayed, so each segment adds it. */
type UnlabeledEntry = Omit<CountdownEntry, 'timeLabel'>;

const SUN_TITLES = { goldenHour: 'Golden hour', sunset: 'Sunset' };

function listItemEntries(
  source: AlarmSource,
  after: number,
  maximumCount: number,
): UnlabeledEntry[] {
  const shotCounts = new Map<string, number>();
  for (const { itemId } of source.checklistEntries) {
    shotCounts.set(itemId, (shotCounts.get(itemId) ?? 0) + 1);
  }
  return source.timedItems
    .filter(({ start }) => start > after)
    .slice(0, maximumCount)
    .map(({ item, start }) => {
      const shotCount = shotCounts.get(item.id);
      const details = [item.location, shotCount && formatCount(shotCount, 'shot')];
      const detail = details.filter(Boolean).join(' · ');
      return { kind: 'item', title: item.title, detail, startsAt: start };
    });
}

function listLeaveEntries({ legs }: AlarmSource): UnlabeledEntry[] {
  return legs.flatMap(({ itemTitle, drive }) => {
    if (drive === null) return [];
    const detail = `${formatDuration(drive.minutes)} drive`;
    return { kind: 'leave', title: `Leave for ${itemTitle}`, detail, startsAt: drive.leaveAt };
  });
}

function listSunEntries({ job, timedItems }: AlarmSource): UnlabeledEntry[] {
  return getSunEvents(job, timedItems).map(({ kind, start }) => ({
    kind: 'sun',
    title: SUN_TITLES[kind],
    detail: '',
    startsAt: start,
  }));
}

/** The earliest `maximumCount` items, leave times and sun events that start after `after`. */
export function listUpcomingEntries(
  source: AlarmSource,
  after: number,
  maximumCount: number,
): UnlabeledEntry[] {
  return [
    ...listLeaveEntries(source),
    ...listItemEntries(source, after, maximumCount),
    ...listSunEntries(source),
  ]
    .filter(({ startsAt }) => startsAt > after)
    .sort((first, second) => first.startsAt - second.startsAt)
    .slice(0, maximumCount);
}
