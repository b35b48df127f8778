import { findDayHeading } from '../language/days';
import { extractDuration, parseDuration } from '../language/durations';
import { parseLabelledValue } from '../language/fieldNames';
import {
  countWords,
  getBullet,
  hasLetterOrDigit,
  hasWord,
  trimDecoration,
} from '../language/phrases';
import { findTimes, isCertainTime } from '../language/times';
import type { Draft, Entry } from './types';

const NUMBERED_NAME = /^\p{L}+\.? ?\d+\w?$|\b(?:INT|EXT)\b/u;
const LOCATION_IN_TITLE =
  /(?:(?<=^|[\s(])@ ?|📍 ?|[([]?\b(?:location|loc|venue|where|room|place|ort|lieu|lugar): ?)(?<location>[^\d\s].*?|\d+(?:st|nd|rd|th)? \p{L}.*?)(?=[)\]]?$| [-–—|] | \(|[)\]] |\. \p{Lu}{1}\p{Ll}+ \p{Ll})[)\]]?/iu;
const END_IN_TITLE = /[(,]? ?\b(?:and )?(?:until|till?|ends?(?: at)?|finish(?:es)?(?: at)?|to) $/i;
const TRAILING_BRACKETS = /\s[([](?<remark>[^()[\]]+)[)\]]$/;
const LEADING_BRACKETS = /^\s*\((?<remark>[^()]+ [^()]+)\)(?=.*\p{L})/u;
const REMARK_SEPARATOR =
  /\s[-–—]{1,2}\s|\s\/\/\s|;\s|(?<=[\p{L})]{2})(?<!\b(?:mrs?|ms|dr|st|prof|rev|sc|int|ext|vs|no|feat|ft|incl|approx))[.!]\s|\s(?=(?:notes?|nb):)/iu;
const FIELD_BOUNDARY =
  /\s[·•|]\s|(?:\s[–—-]\s|\t|,\s)(?=\s*(?:\p{L}+:|@))|\s(?=(?:Who|Lead|Contact|Duration|Notes?|Pax|Guests|Setup)(?:: |\t))/u;
const LOCATION_DELIMITERS = /^\s*[@<]|>\s*$/g;
const REMARK_AFTER_LOCATION = /, (?=\p{Ll}+ )/u;
/** Unlike "Capt.", a word in lower case or a long one is no abbreviation before a name. */
const SENTENCE_END = /(?: \p{Ll}+|\p{L}{6})[.!]\s$/u;
const FEWEST_REMARK_WORDS = 4;

export function createDraft(values: Partial<Draft>): Draft {
  return {
    kind: 'draft',
    time: null,
    followsPrevious: false,
    durationMinutes: null,
    title: '',
    location: null,
    notes: [],
    sourceLines: [],
    timeConfidence: 1,
    titleConfidence: 1,
    warnings: [],
    middle: 0,
    ...values,
  };
}

/** Sets the end from a text such as "4:30pm". Returns whether the text has one. */
export function setEndTime(draft: Draft, text: string): boolean {
  const end = findTimes(text)[0]?.start;
  if (!end || !draft.time) return false;
  draft.time = { ...draft.time, end };
  return true;
}

/** Adds text from under or beside the title: a labelled field, a duration or else a note. */
export function addDetail(draft: Draft, text: string): void {
  const parts = text.split(FIELD_BOUNDARY);
  const hasFields = parts.some((part) => parseLabelledValue(part) || parseDuration(part) !== null);
  for (const part of hasFields ? parts : [text]) addField(draft, part);
}

export function trimLocation(text: string): string {
  return trimDecoration(text.replace(LOCATION_DELIMITERS, ''));
}

function setLocation(draft: Draft, text: string): void {
  const [location = '', ...remarks] = text.split(REMARK_AFTER_LOCATION);
  draft.location = trimLocation(location);
  draft.notes.push(...remarks);
}

function addField(draft: Draft, text: string): void {
  const { field, value = text } = parseLabelledValue(text) ?? {};
  const minutes = parseDuration(value);
  if (field === 'location' && draft.location === null) setLocation(draft, value);
  else if (field === 'title' && draft.title === '') draft.title = value;
  else if (field === 'end' && setEndTime(draft, value)) return;
  else if (minutes !== null && draft.durationMinutes === null) draft.durationMinutes = minutes;
  else if (field === 'notes') draft.notes.push(value);
  else if (hasLetterOrDigit(text)) draft.notes.push(text.slice(getBullet(text).length).trim());
}

function moveEndTime(draft: Draft): void {
  if (!draft.time || draft.time.end) return;
  const end = findTimes(draft.title).findLast(isCertainTime);
  if (!end || hasLetterOrDigit(draft.title.slice(end.endIndex))) return;
  const connector = END_IN_TITLE.exec(draft.title.slice(0, end.startIndex));
  if (connector && setEndTime(draft, end.text)) draft.title = draft.title.slice(0, connector.index);
}

export function hasLocationMarker(text: string): boolean {
  return hasWord(text.slice(0, Math.max(0, text.search(LOCATION_IN_TITLE))));
}

function moveLocation(draft: Draft): void {
  const match = LOCATION_IN_TITLE.exec(draft.title);
  if (!match || draft.location !== null || !hasLocationMarker(draft.title)) return;
  setLocation(draft, match.groups?.location ?? '');
  addDetail(draft, trimDecoration(draft.title.slice(match.index + match[0].length)));
  draft.title = draft.title.slice(0, match.index);
}

function moveLeadingRemark(draft: Draft): void {
  const brackets = LEADING_BRACKETS.exec(draft.title);
  if (!brackets) return;
  draft.notes.unshift(brackets.groups?.remark ?? '');
  draft.title = draft.title.slice(brackets[0].length);
}

/** One word in brackets, as in "Soundcheck (band)", tells rows apart and stays in the title. */
function moveRemarks(draft: Draft): void {
  const brackets = TRAILING_BRACKETS.exec(draft.title);
  const bracketed = brackets?.groups?.remark ?? '';
  if (brackets && countWords(bracketed) > 1) {
    draft.notes.unshift(bracketed);
    draft.title = draft.title.slice(0, brackets.index);
  }
  const separator = REMARK_SEPARATOR.exec(draft.title);
  if (!separator) return;
  const remark = draft.title.slice(separator.index + separator[0].length);
  const isNumberedName = NUMBERED_NAME.test(draft.title.slice(0, separator.index));
  const isSentence = SENTENCE_END.test(draft.title.slice(0, -remark.length));
  if ((isSentence || countWords(remark) >= FEWEST_REMARK_WORDS) && !isNumberedName) {
    draft.notes.unshift(remark);
    draft.title = draft.title.slice(0, separator.index);
  }
}

/**
 * Moves the duration, end and location that the title contains to their fields. In a list, where
 * notes have no column of their own, it also moves remarks to the notes.
 */
export function refineTitle(draft: Draft, { hasRemarks }: { hasRemarks: boolean }): void {
  const { title, minutes } = extractDuration(draft.title);
  draft.title = title.trim();
  draft.durationMinutes ??= minutes;
  moveLocation(draft);
  moveEndTime(draft);
  moveLeadingRemark(draft);
  draft.title = trimDecoration(draft.title);
  if (hasRemarks) moveRemarks(draft);
  draft.title = trimDecoration(draft.title);
}

export function createLooseEntry(text: string): Entry {
  const day = findDayHeading(text);
  return day ? { kind: 'day', day, text } : { kind: 'text', text };
}
