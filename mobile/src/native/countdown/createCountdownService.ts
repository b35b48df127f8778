import type { CountdownSegment } from '@cuelight/domain';
import createLimiter from 'p-limit';
import type { CountdownService } from '../../services/CountdownService';
import { nativeCountdown } from '../specs/NativeCountdown';
import { getActivityStartTimes } from './getActivityStartTimes';

/** Keeps a segment within ActivityKit's 4 KB limit, even in 4-byte characters. */
const MAXIMUM_TEXT_LENGTH = 60;

export function createCountdownService(): CountdownService {
  const runSerially = createLimiter(1);
  return {
    show: (segments) =>
      runSerially(() =>
        nativeCountdown.show(
          JSON.stringify(segments.map(truncateSegment)),
          getActivityStartTimes(segments, Date.now()),
        ),
      ),
  };
}

function truncateSegment(segment: CountdownSegment): CountdownSegment {
  return {
    ...segment,
    jobTitle: truncateText(segment.jobTitle),
    current: segment.current && { ...segment.current, title: truncateText(segment.current.title) },
    upcoming: segment.upcoming.map((entry) => ({
      ...entry,
      title: truncateText(entry.title),
      detail: truncateText(entry.detail),
    })),
  };
}

/** Counts code points, because Swift's JSON decoder rejects half of a surrogate pair. */
function truncateText(text: string): string {
  const codePoints = Array.from(text);
  return codePoints.length <= MAXIMUM_TEXT_LENGTH
    ? text
    : `${codePoints.slice(0, MAXIMUM_TEXT_LENGTH - 1).join('')}…`;
}
