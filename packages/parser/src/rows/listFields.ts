import { parseDuration } from '../language/durations';
import { parseLabelledValue } from '../language/fieldNames';
import {
  countWords,
  hasLetterOrDigit,
  hasWord,
  IN_BRACKETS,
  trimDecoration,
} from '../language/phrases';
import { PLACE, SUPPLIER } from '../language/vocabulary';
import { isOnlyTime } from '../layout/timeColumns';
import { getShare } from '../statistics';
import { isPlaceList } from './columnRoles';
import { addDetail, refineTitle, setEndTime, trimLocation } from './drafts';
import type { Draft } from './types';

const LEADING_SEPARATOR = /^[-–—,]\s*/;
const FIELD_SEPARATOR = /\t|\s?\|\s?|\s[·•]\s|\.{4,}/;
/** These separate fields only in a sheet that has one on most rows. */
const OCCASIONAL_SEPARATORS = [
  /(?<!^\W{0,4}(?:session|part|act|set|round|panel|talk|workshop) \d\d?)\s[-–—]{1,2}\s/i,
  /\s\/{1,2}\s/,
  /\s[>→]\s/,
  /;\s/,
  /(?<!\([^)]{0,20}|^\p{L}{1,12} \d\d?):\s/u,
  /,\s(?=\p{Lu})/u,
  // A title in capitals before a sentence.
  /(?<=^[^\p{Ll}]{0,60}\p{Lu}{4})\s(?=\p{Lu}\p{Ll}* \p{Ll}+ \S+ \S)/u,
];
const TITLE_LABEL =
  /^\W*(?:event|activity|function|item|what|title|task|session|segment)(?: ?:-? ?|(?: \d+)?\t)/i;
const BRACKETED_ENDING = /(?<=\p{L}) [([]([^()[\]:@]+)[)\]]$/u;
const LONGEST_PLACE_NAME_WORDS = 3;
const USUAL_SHARE = 0.6;

function splitFields(text: string, separator: RegExp): string[] {
  return text.split(separator).filter((field) => hasLetterOrDigit(field));
}

function findUsualSeparator(titles: string[]): RegExp | undefined {
  const firstFields = titles.map((title) =>
    trimDecoration(splitFields(title, FIELD_SEPARATOR)[0] ?? ''),
  );
  return OCCASIONAL_SEPARATORS.find(
    (separator) =>
      titles.length > 2 &&
      getShare(firstFields, (text) => splitFields(text, separator).length > 1) >= USUAL_SHARE,
  );
}

/** Sets the end from a field near the start that is only a time, and returns the other `fields`. */
function takeEndTime(draft: Draft, fields: string[]): string[] {
  const end = fields
    .slice(0, 2)
    .find((field) => isOnlyTime(field) && parseDuration(field) === null);
  const isEnd =
    end !== undefined && fields.length > 1 && !draft.time?.end && setEndTime(draft, end);
  return isEnd ? fields.filter((field) => field !== end) : fields;
}

function splitTitle(draft: Draft, separator: RegExp | undefined): void {
  const texts = splitFields(draft.title, FIELD_SEPARATOR)
    .flatMap((field) =>
      separator && !parseLabelledValue(field) ? splitFields(field, separator) : field,
    )
    .map((field) => field.trim());
  const fields = takeEndTime(draft, texts);
  const candidates = fields.filter((field) => parseDuration(field) === null);
  const title =
    candidates.find((field) => hasWord(field) && !IN_BRACKETS.test(field)) ??
    candidates.find(hasWord) ??
    candidates[0] ??
    '';
  const laterNotes = draft.notes.splice(0);
  draft.title = title;
  for (const field of fields) {
    if (field !== title) addDetail(draft, field.replace(LEADING_SEPARATOR, ''));
  }
  draft.notes.push(...laterNotes);
}

/** The same unlabelled field of most rows is their location when its values read as places. */
export function moveLocations(drafts: Draft[]): void {
  const index = [0, 1].find((candidate) => {
    const values = drafts.flatMap(
      ({ notes, location }) => (location === null && notes[candidate]) || [],
    );
    return (
      values.length >= drafts.length * USUAL_SHARE &&
      isPlaceList(values.filter((value) => !value.includes(': ')))
    );
  });
  if (index === undefined) return;
  for (const draft of drafts) {
    if (countWords(draft.notes[index] ?? '') > 8) continue;
    draft.location ??= trimLocation(draft.notes.splice(index, 1).join('')) || null;
  }
}

/** True for "Town Hall" and "Room 2", and not for "Bar opens". */
export function isPlaceName(text: string): boolean {
  return (
    countWords(text) <= LONGEST_PLACE_NAME_WORDS &&
    PLACE.test(text.split(' ').findLast(hasWord) ?? '')
  );
}

/** True for the owners or the kinds of rows, which recur or name a supplier. */
function areCategories(texts: string[]): boolean {
  return (
    new Set(texts).size <= texts.length * USUAL_SHARE ||
    getShare(texts, (text) => countWords(text) === 1 && SUPPLIER.test(text)) >= USUAL_SHARE
  );
}

/** The field beside the time may be a room or an owner, with the title after it or below it. */
function promoteSecondFields(drafts: Draft[]): void {
  const titles = drafts.map(({ title }) => trimDecoration(title));
  const seconds = drafts.flatMap(({ notes }) => notes[0] ?? []);
  const areSecondsTitles =
    seconds.length >= Math.max(3, drafts.length * 0.9) &&
    new Set(seconds).size > seconds.length * 0.8 &&
    getShare(seconds, isPlaceName) < 0.4 &&
    !seconds.some((text) => parseLabelledValue(text));
  if (!areSecondsTitles) return;
  const areTitlesPlaces = getShare(titles, isPlaceName) >= USUAL_SHARE;
  if (!areTitlesPlaces && !areCategories(titles)) return;
  for (const draft of drafts.filter(({ notes }) => notes.length > 0)) {
    const first = trimDecoration(draft.title);
    draft.title = draft.notes.shift() ?? '';
    if (areTitlesPlaces && draft.location === null) draft.location = first;
    else draft.notes.push(first);
  }
}

/** Where most titles end in a place in brackets, makes it a field of its own. */
function separateBracketedPlaces(drafts: Draft[]): void {
  const places = drafts.flatMap(({ title }) => BRACKETED_ENDING.exec(title)?.[1] ?? []);
  if (places.length < Math.max(3, drafts.length * USUAL_SHARE) || !isPlaceList(places)) return;
  for (const draft of drafts) draft.title = draft.title.replace(BRACKETED_ENDING, '\t@ $1');
}

/** Splits titles such as "Ceremony | Elm Lawn | 30 mins", and moves each field to its property. */
export function distributeFields(drafts: Draft[]): void {
  for (const draft of drafts) draft.title = draft.title.replace(TITLE_LABEL, '');
  separateBracketedPlaces(drafts);
  const separator = findUsualSeparator(drafts.map((draft) => draft.title));
  for (const draft of drafts) splitTitle(draft, separator);
  promoteSecondFields(drafts);
  moveLocations(drafts);
  for (const draft of drafts) refineTitle(draft, { hasRemarks: true });
}
