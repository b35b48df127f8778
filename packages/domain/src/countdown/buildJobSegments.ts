import type { AlarmSettings, AlarmSource } from '../alarms';
import { createTimeLabeler } from '../alarms/createTimeLabeler';
import { formatDate, getLocalDate } from '../time';
import type { TimedItem } from '../timeline';
import type { CountdownWindow } from './getCountdownWindow';
import { listUpcomingEntries } from './listUpcomingEntries';
import type { CountdownCurrentItem, CountdownSegment } from './types';

const UPCOMING_ENTRY_COUNT = 4;

/** More than a day's boundaries. Each run of the app extends the list. */
const MAXIMUM_ENTRY_COUNT = 100;

interface ItemsAtInstant {
  /** Of the items in progress, the one that started last, as in the timeline's banner. */
  currentItem: TimedItem | undefined;
  nextItem: TimedItem | undefined;
}

/** The result must be called with ascending instants. All calls together make one pass. */
function createItemCursor(timedItems: readonly TimedItem[]): (instant: number) => ItemsAtInstant {
  let itemsInProgress: TimedItem[] = [];
  let nextIndex = 0;
  return (instant) => {
    const firstIndex = nextIndex;
    while ((timedItems[nextIndex]?.start ?? Infinity) <= instant) nextIndex++;
    itemsInProgress = itemsInProgress
      .concat(timedItems.slice(firstIndex, nextIndex))
      .filter(({ currentUntil }) => currentUntil > instant);
    const latestStart = itemsInProgress.at(-1)?.start;
    return {
      currentItem: itemsInProgress.find(({ start }) => start === latestStart),
      nextItem: timedItems[nextIndex],
    };
  };
}

/** The segments of one job from `now`, or from the start of `window`, in time order. */
export function buildJobSegments(
  source: AlarmSource,
  window: CountdownWindow,
  settings: AlarmSettings,
  now: number,
): CountdownSegment[] {
  const { job, timedItems } = source;
  const labelTime = createTimeLabeler(job.timeZone, settings);
  let startsAt = Math.max(window.startsAt, now);
  const entries = listUpcomingEntries(source, startsAt, MAXIMUM_ENTRY_COUNT)
    .filter((entry) => entry.startsAt <= window.endsAt)
    .map((entry) => ({
      entry: { ...entry, timeLabel: labelTime(entry.startsAt) },
      date: getLocalDate(entry.startsAt, job.timeZone),
    }));
  const lastEntry = entries[MAXIMUM_ENTRY_COUNT - 1]?.entry;
  const lastBoundary = lastEntry?.startsAt ?? window.endsAt;

  function describeCurrentItem(
    { item, start, end, currentUntil }: TimedItem,
    nextItem: TimedItem | undefined,
  ): CountdownCurrentItem {
    const isEndKnown = currentUntil === end || currentUntil === nextItem?.start;
    return {
      title: item.title,
      startsAt: start,
      endsAt: Math.min(currentUntil, window.endsAt),
      endLabel: isEndKnown ? `until ${labelTime(currentUntil)}` : '',
    };
  }

  const findItemsAt = createItemCursor(timedItems);
  const segments: CountdownSegment[] = [];
  let entryIndex = 0;
  while (startsAt < lastBoundary) {
    while ((entries[entryIndex]?.entry.startsAt ?? Infinity) <= startsAt) entryIndex++;
    const { currentItem, nextItem } = findItemsAt(startsAt);
    const current = currentItem ? describeCurrentItem(currentItem, nextItem) : null;
    const segmentDate = getLocalDate(startsAt, job.timeZone);
    const upcoming = entries
      .slice(entryIndex, entryIndex + UPCOMING_ENTRY_COUNT)
      .map(({ entry, date }) =>
        date === segmentDate
          ? entry
          : { ...entry, timeLabel: `${formatDate(date, 'weekday')} ${entry.timeLabel}` },
      );
    const endsAt = Math.min(upcoming[0]?.startsAt ?? lastBoundary, current?.endsAt ?? lastBoundary);
    segments.push({ jobId: job.id, jobTitle: job.title, startsAt, endsAt, current, upcoming });
    startsAt = endsAt;
  }
  return segments;
}
