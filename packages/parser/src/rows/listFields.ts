import { parseDuration } from '../language/durations';
import { parseLabelledValue } from '../language/fieldNames';
import { countWords, hasLetterOrDigit, hasWord, trimDecoration } from '../language/phrases';
import { PLACE } from '../language/vocabulary';
import { getShare } from '../statistics';
import { isPlaceList } from './columnRoles';
import { addDetail, refineTitle } from './drafts';
import type { Draft } from './types';

const LEADING_SEPARATOR = /^[-–—,]\s*/;
const FIELD_SEPARATOR = /\t|\s?\|\s?|\s[·•]\s|\.{4,}/;
/** These separate fields only in a sheet that has one on most rows. */
const OCCASIONAL_SEPARATORS = [
  /\s[-–—]{1,2}\s/,
  /\s\/{1,2}\s/,
  /\s[>→]\s/,
  /;\s/,
  /(?<!\([^)]{0,20}|^\p{L}{1,12} \d\d?):\s/u,
  /,\s(?=\p{Lu})/u,
];
const TITLE_LABEL =
  /^\W*(?:event|activity|function|item|what|title|task|session|segment)(?: ?:-? ?|\t)/i;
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

function splitTitle(draft: Draft, separator: RegExp | undefined): void {
  const fields = splitFields(draft.title, FIELD_SEPARATOR)
    .flatMap((field) =>
      separator && !parseLabelledValue(field) ? splitFields(field, separator) : field,
    )
    .map((field) => field.trim());
  const candidates = fields.filter((field) => parseDuration(field) === null);
  const title = candidates.find(hasWord) ?? candidates[0] ?? '';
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
    draft.location ??= trimDecoration(draft.notes.splice(index, 1).join('')) || null;
  }
}

/** True for "Town Hall" and "Room 2", and not for "Bar opens". */
export function isPlaceName(text: string): boolean {
  return (
    countWords(text) <= LONGEST_PLACE_NAME_WORDS &&
    PLACE.test(text.split(' ').findLast(hasWord) ?? '')
  );
}

/** A row may have its room beside the time and its title on the line below. */
function swapPlacesAndTitles(drafts: Draft[]): void {
  const firstNotes = drafts.flatMap(({ notes, location }) => (location === null && notes[0]) || []);
  const areTitlesPlaces = getShare(drafts, ({ title }) => isPlaceName(title)) >= USUAL_SHARE;
  if (
    drafts.length < 3 ||
    firstNotes.length < drafts.length ||
    !areTitlesPlaces ||
    isPlaceList(firstNotes)
  )
    return;
  for (const draft of drafts) {
    draft.location = draft.title;
    draft.title = draft.notes.shift() ?? '';
  }
}

/** Splits titles such as "Ceremony | Elm Lawn | 30 mins", and moves each field to its property. */
export function distributeFields(drafts: Draft[]): void {
  for (const draft of drafts) draft.title = draft.title.replace(TITLE_LABEL, '');
  const separator = findUsualSeparator(drafts.map((draft) => draft.title));
  for (const draft of drafts) splitTitle(draft, separator);
  swapPlacesAndTitles(drafts);
  moveLocations(drafts);
  for (const draft of drafts) refineTitle(draft, { hasRemarks: true });
}
