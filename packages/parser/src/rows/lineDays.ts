import { type DayMention, findDay, mayBeFraction } from '../language/days';
import { hasLetterOrDigit } from '../language/phrases';

/** A day that a row names for itself, and the text without it. */
export interface DayInText {
  day: DayMention | null;
  text: string;
}

const BEFORE_WORD = /^ \p{L}/u;
const FIELD_SEPARATOR = /(\t| ?\| ?| [-–—·] |, (?=\p{Lu})| ?[()])/u;
/** "Sun" and "Sat" are also words. */
const LONGEST_ABBREVIATION = 4;

/** Removes the day from "Sat 2pm Vows". */
export function extractLeadingDay(text: string): DayInText {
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
