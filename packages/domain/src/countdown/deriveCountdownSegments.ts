import type { AlarmSettings, AlarmSource } from '../alarms';
import { buildJobSegments } from './buildJobSegments';
import { getCountdownWindow } from './getCountdownWindow';
import type { CountdownSegment } from './types';

/** Covers a busy weekend on which the app never runs. */
const MAXIMUM_JOB_COUNT = 4;

/**
 * Makes the jobs' segments disjoint. Where jobs overlap, it keeps the segment that ends first,
 * because that job has the next thing to happen.
 */
function mergeSegments(segmentsByJob: CountdownSegment[][]): CountdownSegment[] {
  const merged: CountdownSegment[] = [];
  const queues = segmentsByJob.map((segments) => [...segments]);
  let instant = -Infinity;
  for (;;) {
    for (const queue of queues) while (queue[0] && queue[0].endsAt <= instant) queue.shift();
    const heads = queues.flatMap((queue) => queue[0] ?? []);
    if (heads.length === 0) return merged;

    const [segment] = heads
      .filter(({ startsAt }) => startsAt <= instant)
      .sort((first, second) => first.endsAt - second.endsAt);
    const nextStart = Math.min(
      ...heads.map(({ startsAt }) => startsAt).filter((start) => start > instant),
    );
    const endsAt = Math.min(segment?.endsAt ?? Infinity, nextStart);
    if (segment) merged.push({ ...segment, startsAt: instant, endsAt });
    instant = endsAt;
  }
}

/** What the Lock Screen and the widgets display from `now` on: ordered, disjoint segments. */
export function deriveCountdownSegments(
  sources: readonly AlarmSource[],
  settings: AlarmSettings,
  now: number,
): CountdownSegment[] {
  const segmentsByJob = sources
    .flatMap((source) => {
      const window = getCountdownWindow(source, settings);
      return window && window.endsAt > now ? { source, window } : [];
    })
    .sort((first, second) => first.window.startsAt - second.window.startsAt)
    .slice(0, MAXIMUM_JOB_COUNT)
    .map(({ source, window }) => buildJobSegments(source, window, settings, now));
  return mergeSegments(segmentsByJob);
}
