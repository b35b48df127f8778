import { LIMITS, type ParsedItem, type RowWarning } from '@cuelight/domain';
import { formatMinutes, listReadings, MINUTES_PER_DAY } from '../language/clocks';
import { parseLabelledValue } from '../language/fieldNames';
import {
  collapseWhitespace,
  getBullet,
  hasDigit,
  hasLetterOrDigit,
  hasWord,
} from '../language/phrases';
import { findLeadingTime, findTimes, isCertainTime } from '../language/times';
import { REVISION } from '../language/vocabulary';
import type { ScheduledRow } from './scheduleDay';

const LONE_HIGH_SURROGATE = /[\ud800-\udbff]$/;
const ENDS_WITH_SEPARATOR = /(?:[-–—:|] |\t)$/;
const UNTITLED = 'Untitled';
const LOWEST_TRUSTED_TIME_CONFIDENCE = 0.8;
const LOWEST_TRUSTED_TITLE_CONFIDENCE = 0.55;
const LONGEST_USUAL_MINUTES = 14 * 60;
const LONGEST_SOURCE_TEXT = 500;
const UNDECODED_CHARACTER = '\ufffd';

function namePartOfDay(minutes: number): string {
  const hour = (minutes % MINUTES_PER_DAY) / 60;
  if (hour < 5) return 'After midnight';
  if (hour < 12) return 'Morning';
  return hour < 18 ? 'Afternoon' : 'Evening';
}

function warnAboutTime({ draft, start, end }: ScheduledRow, is24Hour: boolean): RowWarning[] {
  const { time } = draft;
  if (!time) {
    const isExplained = start !== null || draft.warnings.length > 0;
    return isExplained ? [] : [{ code: 'missingTime', message: 'No time given' }];
  }
  const quoted = `“${collapseWhitespace(time.text)}”`;
  if (!time.start || start === null)
    return [{ code: 'missingTime', message: `Sheet says ${quoted}` }];

  const warnings: RowWarning[] = [];
  const isLiteral = start % MINUTES_PER_DAY === time.start.hour * 60 + time.start.minute;
  const isSettledByEnd = time.end !== null && listReadings(time.end).length === 1;
  if (listReadings(time.start).length > 1 && !isSettledByEnd && !(is24Hour && isLiteral)) {
    warnings.push({
      code: 'inferredMeridiem',
      message: `Read from ${quoted}. ${namePartOfDay(start)}?`,
    });
  }
  if (time.isApproximate)
    warnings.push({ code: 'approximateTime', message: `Sheet says ${quoted}` });
  if (draft.timeConfidence < LOWEST_TRUSTED_TIME_CONFIDENCE) {
    warnings.push({ code: 'lowConfidence', message: 'The time was hard to read. Check it.' });
  }
  if (draft.sourceLines.some((line) => REVISION.test(line))) {
    warnings.push({
      code: 'lowConfidence',
      message: 'The sheet mentions a change. Check the time.',
    });
  }
  if (end !== null && end - start > LONGEST_USUAL_MINUTES) {
    warnings.push({ code: 'lowConfidence', message: 'Runs unusually long. Check the end time.' });
  }
  return warnings;
}

/** True for a note that has its time where a row would: first, or last after a separator. */
function mayBeRow(line: string): boolean {
  const time = findTimes(line).find(isCertainTime);
  if (!time || !hasWord(line.replace(time.text, '')) || parseLabelledValue(line)) return false;
  const isFirst = !hasLetterOrDigit(line.slice(getBullet(line).length, time.startIndex));
  const isLast =
    time.endIndex === line.length && ENDS_WITH_SEPARATOR.test(line.slice(0, time.startIndex));
  return isFirst || isLast;
}

function warnAboutText({ draft }: ScheduledRow, notes: string): RowWarning[] {
  if (draft.title === '' || findLeadingTime(draft.title)?.text === draft.title)
    return [{ code: 'missingTitle', message: 'No title given' }];
  if (
    draft.titleConfidence < LOWEST_TRUSTED_TITLE_CONFIDENCE ||
    draft.title.includes(UNDECODED_CHARACTER)
  ) {
    return [{ code: 'lowConfidence', message: 'The title was hard to read. Check it.' }];
  }
  if (draft.sourceLines.slice(1).some(mayBeRow)) {
    return [
      { code: 'lowConfidence', message: 'Times in the notes get no alarm. Add them as rows?' },
    ];
  }
  if (findTimes(draft.title).some((time) => isCertainTime(time) && hasDigit(time.text))) {
    return [
      { code: 'lowConfidence', message: 'The title has another time. Is it a row of its own?' },
    ];
  }
  return notes.length > LIMITS.notesCharacters
    ? [{ code: 'lowConfidence', message: 'The notes were too long and have been cut short.' }]
    : [];
}

/** Shortens `text` to `length` UTF-16 code units without leaving half a surrogate pair. */
export function truncateText(text: string, length: number): string {
  return text.length <= length
    ? text
    : `${text.slice(0, length - 1).replace(LONE_HIGH_SURROGATE, '')}…`;
}

export function createItem(row: ScheduledRow, is24Hour: boolean): ParsedItem {
  const { draft, dayOffset, start, end } = row;
  const overflow = [
    draft.title.length > LIMITS.titleCharacters ? draft.title : '',
    (draft.location?.length ?? 0) > LIMITS.addressCharacters ? (draft.location ?? '') : '',
  ];
  const notes = [...overflow, ...draft.notes].map(collapseWhitespace).filter(Boolean).join('\n');
  return {
    title: truncateText(draft.title || UNTITLED, LIMITS.titleCharacters),
    dayOffset,
    startTime: start === null ? null : formatMinutes(start),
    endTime: end === null ? null : formatMinutes(end),
    location: draft.location ? truncateText(draft.location, LIMITS.addressCharacters) : null,
    notes: truncateText(notes, LIMITS.notesCharacters),
    sourceText: truncateText(
      draft.sourceLines.map(collapseWhitespace).join('\n'),
      LONGEST_SOURCE_TEXT,
    ),
    warnings: [
      ...draft.warnings,
      ...warnAboutTime(row, is24Hour),
      ...row.warnings,
      ...warnAboutText(row, notes),
    ],
  };
}
