import { type DayMention, findDay, mayBeFraction } from '../language/days';
import { hasLetterOrDigit } from '../language/phrases';

/** A day that a row names for itself, and the text without it. */
export interface DayInText {
  day: DayMention | null;
  text: string;
}

const PREPOSITION_AT_END = /\bon $/;
const BEFORE_WORD = /^ \p{L}/u;
/** The 15.07 of "15.07  5pm Talk", which a time in another notation shows to be a date. */
const DOTTED_DATE_BEFORE_TIME =
  /^(\d\d?)\.(0[1-9]|1[0-2])\.?(?=\t(?:\d\d?:\d\d|\d[\d. –-]*[ap]m\b))/i;
const FIELD_SEPARATOR = /(\t| ?\| ?| [-–—·] |, (?=\p{Lu})| ?[()])/u;
/** "Sun" and "Sat" are also words. */
const LONGEST_ABBREVIATION = 4;

/** Removes the day from "Sat 2pm Vows". */
export function extractLeadingDay(lineText: string): DayInText {
  const text = lineText.replace(DOTTED_DATE_BEFORE_TIME, '$1/$2');
  const day = findDay(text);
  if (!day || hasLetterOrDigit(text.slice(0, day.startIndex))) return { day: null, text };
  const rest = text.slice(day.endIndex);
  const isWord =
    day.endIndex - day.startIndex <= LONGEST_ABBREVIATION &&
    BEFORE_WORD.test(rest) &&
    !rest.startsWith(' at ');
  return isWord ? { day: null, text } : { day, text: rest };
}

/** Removes the day from "Vows | 13 March | Chapel", where it has a field to itself. */
export function extractDayField(text: string): DayInText {
  const day = findDay(text);
  if (!day || day.startIndex === 0 || day.daysAfterPrevious !== null) return { day: null, text };
  const [before, after] = [text.slice(0, day.startIndex), text.slice(day.endIndex)];
  const isOwnField =
    FIELD_SEPARATOR.test(before) &&
    !hasLetterOrDigit(before.split(FIELD_SEPARATOR).at(-1) ?? '') &&
    !hasLetterOrDigit(after.split(FIELD_SEPARATOR)[0] ?? '') &&
    !mayBeFraction(text, day);
  return isOwnField
    ? { day, text: `${before.replace(/\($/, '')}\t${after.replace(/^\)/, '')}` }
    : { day: null, text };
}

/** Returns the day of a text that is only a date, such as " on Saturday 1st May". */
export function findOnlyDay(text: string): DayMention | null {
  const day = findDay(text);
  if (!day || day.dates.length === 0 || mayBeFraction(text, day)) return null;
  const rest =
    text.slice(0, day.startIndex).replace(PREPOSITION_AT_END, '') + text.slice(day.endIndex);
  return hasLetterOrDigit(rest) ? null : day;
}
