import { LIMITS, type ParsedRunSheet } from '@cuelight/domain';
import { findDay } from '../language/days';
import { isHeaderRow, parseLabelledValue } from '../language/fieldNames';
import { countWords, hasWord, trimDecoration } from '../language/phrases';
import { CONTACT_DETAILS, METADATA, PLACE, STREET_ADDRESS, WEDDING } from '../language/vocabulary';
import { type Entry, isDraft } from '../rows/types';
import { truncateText } from './createItem';

const BAR_BEFORE_WEDDING = / \| (?=wedding)/i;
const CEREMONY = /ceremony|church|vows/i;
const LABEL = /^[\p{L} ]+: /u;
const HEADING_MARKER = /^#+/;
const DOCUMENT_NAME =
  /\b(?:(?:final|master|draft) )?(?:run ?sheet|run of show|running order|(?:day )?timeline|itinerary|schedule|order of the day|call sheet|day sheet|timings|agenda)\b/i;
const SUBJECT = /^subject:\s*(?:(?:re|fwd?):\s*)*/i;
const GREETING = /^(?:hi+|hey+|hello|dear|morning|thanks?)\b|[,.!?]$/i;
const SEGMENT_SEPARATOR = /\t| {2}| [|·•] /;
const NOT_THE_VENUE = /hospital|clinic|\d:\d\d|\d ?[ap]m\b/i;
const COUPLE = /^\p{Lu}\p{L}+ (?:&|\+|and) \p{Lu}\p{L}+$/u;
const LONGEST_TITLE_WORDS = 12;

function removeDay(text: string): string {
  const day = findDay(text);
  return day && (day.dates.length > 0 || day.startIndex === 0)
    ? text.slice(0, day.startIndex)
    : text;
}

function findTitle(lines: string[]): { line: string; title: string } | undefined {
  const subject = lines.find((line) => SUBJECT.test(line));
  return (subject ? [subject] : lines.slice(0, 4))
    .filter((line) => line === subject || !(METADATA.test(line) || GREETING.test(line)))
    .filter((line) => !CONTACT_DETAILS.test(line) && !isHeaderRow(line.split(SEGMENT_SEPARATOR)))
    .map((line) => {
      const labelled = parseLabelledValue(line);
      const text = labelled?.field === 'title' ? labelled.value : line.replace(SUBJECT, '');
      const name = removeDay(text.replace(HEADING_MARKER, ''))
        .replace(DOCUMENT_NAME, '')
        .replace(BAR_BEFORE_WEDDING, ' ');
      return {
        line,
        title:
          labelled && labelled.field !== 'title' && line !== subject ? '' : trimDecoration(name),
      };
    })
    .find(({ title }) => hasWord(title) && countWords(title) <= LONGEST_TITLE_WORDS);
}

function findVenue(lines: string[]): string | undefined {
  const segments = lines.flatMap((line) => line.split(SEGMENT_SEPARATOR));
  const labelled = [...lines, ...segments]
    .map(parseLabelledValue)
    .find((candidate) => candidate?.field === 'location');
  if (labelled) return labelled.value.split(SEGMENT_SEPARATOR)[0];
  const candidates = segments.filter(
    (text) => !CONTACT_DETAILS.test(text) && !NOT_THE_VENUE.test(text),
  );
  return (
    candidates.find((text) => STREET_ADDRESS.test(text))?.replace(LABEL, '') ??
    candidates.find(
      (text) =>
        PLACE.test(text) && countWords(text) <= 6 && !text.includes(':') && !GREETING.test(text),
    )
  );
}

/** Reads the event's name and venue from the text above the first row. */
export function describeEvent(
  entries: Entry[],
): Pick<ParsedRunSheet, 'title' | 'venue' | 'isWedding'> {
  const texts = entries.map((entry) => (isDraft(entry) ? entry.title : entry.text));
  const preamble = texts.slice(0, entries.findIndex(isDraft)).filter(hasWord);
  const heading = findTitle(preamble);
  const venue = findVenue(preamble.filter((line) => line !== heading?.line));
  const isCoupleWithCeremony =
    COUPLE.test(heading?.title ?? '') && texts.some((text) => CEREMONY.test(text));
  return {
    title: heading ? truncateText(heading.title, LIMITS.titleCharacters) : null,
    venue: venue ? truncateText(trimDecoration(venue), LIMITS.addressCharacters) : null,
    isWedding: isCoupleWithCeremony || texts.some((text) => WEDDING.test(text)),
  };
}
