import { LIMITS, type ParsedRunSheet } from '@cuelight/domain';
import type { Clock } from '../language/clocks';
import { collapseWhitespace, hasLetterOrDigit } from '../language/phrases';
import { type Draft, type Entry, isDraft } from '../rows/types';
import { RunSheetError } from '../RunSheetError';
import { getShare } from '../statistics';
import { applyPartsOfDay } from './applyPartsOfDay';
import { createItem } from './createItem';
import { describeEvent } from './describeEvent';
import { isRunSheet } from './isRunSheet';
import { resolveDays } from './resolveDays';
import { scheduleDay } from './scheduleDay';
import { markShortDateHeadings } from './shortDateHeadings';

const ARROW_OR_SPACE = /[→>]|[\dm] +\d/i;

function is24HourClock({ hour, hasLeadingZero, meridiem, notation }: Clock): boolean {
  const isMilitary = hasLeadingZero && !meridiem && notation !== 'colon' && notation !== 'dot';
  return hour > 12 || hour === 0 || isMilitary;
}

/** A sheet uses the 24-hour clock when it has an hour past 12, or one padded as in 0430. */
function uses24HourClock(drafts: Draft[]): boolean {
  const clocks = drafts.flatMap(({ time }) => [time?.start ?? [], time?.end ?? []].flat());
  return (
    getShare(clocks, is24HourClock) > getShare(clocks, ({ meridiem }) => meridiem !== null) / 2
  );
}

/** Two times with an arrow or a space between them may be a change, unless most rows have them. */
function warnAboutDoubtfulRanges(drafts: Draft[]): void {
  const doubtfulDrafts = drafts.filter(({ time }) => time?.end && ARROW_OR_SPACE.test(time.text));
  if (doubtfulDrafts.length >= drafts.length / 2) return;
  for (const draft of doubtfulDrafts) {
    draft.warnings.push({
      code: 'lowConfidence',
      message: 'Read as a start and an end. Is it a new time?',
    });
  }
}

function isBareDay(entry: Entry): boolean {
  return (
    entry.kind === 'day' &&
    !hasLetterOrDigit(
      entry.text.slice(0, entry.day.startIndex) + entry.text.slice(entry.day.endIndex),
    )
  );
}

/** `referenceDate` supplies a missing year and decides between day-first and month-first dates. */
export function buildRunSheet(entries: Entry[], referenceDate: string): ParsedRunSheet {
  const drafts = entries.filter(isDraft);
  if (!isRunSheet(entries)) throw new RunSheetError('notRunSheet');
  if (drafts.length > LIMITS.itemsPerJob) throw new RunSheetError('tooManyItems');

  warnAboutDoubtfulRanges(drafts);
  const is24Hour = uses24HourClock(drafts);
  applyPartsOfDay(entries);
  const { sections, startDate } = resolveDays(markShortDateHeadings(entries), referenceDate);
  const items = sections
    .flatMap((section) => scheduleDay(section, is24Hour))
    .map((row) => createItem(row, is24Hour));
  if (items.some((item) => item.dayOffset >= LIMITS.daysPerJob)) {
    throw new RunSheetError('tooManyDays');
  }
  const unassignedLines = entries
    .flatMap((entry) => (isDraft(entry) || isBareDay(entry) ? [] : collapseWhitespace(entry.text)))
    .filter((text) => hasLetterOrDigit(text));
  return { items, startDate, ...describeEvent(entries), unassignedLines };
}
