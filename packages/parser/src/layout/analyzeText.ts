import { normalizeCharacters, removeEmphasis } from '../language/phrases';
import { findLeadingTime } from '../language/times';
import { splitWhere } from '../statistics';
import { analyzeSections } from './analyzePages';
import { findFlattenedTable } from './flattenedTables';
import { createGridBlock, findDelimitedTable } from './grids';
import { createLine } from './lines';
import { findPanelSplit } from './panels';
import { joinStackedRanges } from './stackedRanges';
import { isOnlyTime } from './timeColumns';
import { analyzeTimesAcross } from './timesAcross';
import type { Block, Line, TextRun } from './types';

const LINE_BREAK = /\r\n|[\n\r\f\u2028]/;
const HTML_LINE_BREAK = /<br ?\/?>/g;
const WIKI_HEADER = /^\|\|.+\|\|$/;
const BOXED_ROW = /^\s*(?:\|.*\||[+┌├└╔╠╚][-=─═].*)\s*$/;
/** Plain text is positioned as a monospaced page on which a character is 1 unit wide. */
const FONT_SIZE = 2;
const LINE_PITCH = 2.4;
const TAB_AS_SPACES = '    ';
const WORDS_WITH_SINGLE_SPACES = /\S+(?: \S+)*/g;
const QUOTE_MARKERS = /^(?:> ?)+/;
const CHAT_TIMESTAMP =
  /^(?:\[(?=[^\]]*\d[/.-]\d+[/.-]\d|[^\]]*\d\/\d)(?=[^\]]*\d:\d\d)[^\]]{8,30}\]|\d\d?\/\d\d?\/\d{2,4}, \d\d?:\d\d(?: ?[ap]m)? -) [^:]{1,40}: |^\[(?:yesterday|today),? [^\]]{4,12}\]/i;
/** A row can look like this too, so it is a timestamp only where other lines start with a time. */
const SHORT_CHAT_TIMESTAMP = /^\[\d\d?:\d\d(?: ?[ap]m)?\] [\p{L} ]{1,30}: /iu;
const STARTS_WITH_DIGIT = /^\d/;
const EMOJI_SHORTCODE = /(?<![\p{L}\d]):[a-z+][a-z\d_+-]+:/gu;
/** Copying from a web page can lose the space in "2:30pmCeremony". */
const TIME_BEFORE_TITLE =
  /(\d ?(?:[ap]m|[AP]M)|\d:\d\d|^\d{4}(?:-\d{4})?)(?![AP]m\b)(?=\p{Lu}\p{Ll})/u;
const BOLD_TITLE_BEFORE_SENTENCE = /\p{L}{3}\*\*(?= \p{Lu}\p{Ll}*(?: \S+){3})/u;
const RANGE_CONNECTOR = /^\s*(?:[-–—]|to)\s*$/;
const MARKDOWN_LINK = /\[([^[\]]+)\]\((https?:[^\s()]+)\)/g;
const RULE = /^[\s\-=_*+|:~─-╿]*$/;
const VERTICAL_BAR = /[│┃║]/g;

function createTextLine(text: string, lineIndex: number): Line {
  const runs = [...text.replaceAll('\t', TAB_AS_SPACES).matchAll(WORDS_WITH_SINGLE_SPACES)].map(
    (match): TextRun => ({
      text: match[0],
      left: match.index,
      right: match.index + match[0].length,
      middle: lineIndex * LINE_PITCH,
      size: FONT_SIZE,
      style: '',
      confidence: 1,
    }),
  );
  return createLine(runs);
}

function isUnderline(text: string, above: string): boolean {
  return text.length > 2 && text.length === above.length && RULE.test(text);
}

function isRangeDash(text: string, above: string): boolean {
  return RANGE_CONNECTOR.test(text) && isOnlyTime(above.trim());
}

/** Positions lines of plain text. A blank line or a rule leaves a gap. */
export function createTextLines(texts: string[]): Line[] {
  return texts
    .filter(
      (text, index) =>
        !isUnderline(text, texts[index - 1] ?? '') && !isRangeDash(text, texts[index - 1] ?? ''),
    )
    .flatMap((text, index) => (RULE.test(text) ? [] : createTextLine(text, index)));
}

function analyzeTextLines(lines: Line[]): Block[] {
  const hasTwoTimes = lines.some(({ spans }) =>
    spans.slice(1).some(({ text }) => findLeadingTime(text)),
  );
  const transposed = hasTwoTimes && analyzeTimesAcross(lines);
  if (transposed) return transposed;
  const split = hasTwoTimes ? findPanelSplit(lines) : null;
  if (!split || split.right.length < split.left.length / 2) {
    return analyzeSections(lines, () => null);
  }
  return [
    { kind: 'list', lines: split.above },
    { kind: 'panels', panels: [analyzeTextLines(split.left), analyzeTextLines(split.right)] },
    { kind: 'list', lines: split.below },
  ];
}

/** Replaces the timestamp and the sender of each chat message with a blank line. */
function separateMessages(texts: string[]): string[] {
  const hasRowsInMessages =
    texts.filter((text) => SHORT_CHAT_TIMESTAMP.test(text)).length > 1 &&
    texts.filter((text) => STARTS_WITH_DIGIT.test(text)).length > 2;
  const timestamp = hasRowsInMessages ? SHORT_CHAT_TIMESTAMP : CHAT_TIMESTAMP;
  return texts.flatMap((text) => (timestamp.test(text) ? ['', text.replace(timestamp, '')] : text));
}

function cleanLine(text: string): string {
  return removeEmphasis(
    text
      .replace(QUOTE_MARKERS, '')
      .replace(MARKDOWN_LINK, '$1  $2')
      .replace(EMOJI_SHORTCODE, '')
      .replace(BOLD_TITLE_BEFORE_SENTENCE, '$& —'),
  )
    .replace(TIME_BEFORE_TITLE, '$1 ')
    .replace(VERTICAL_BAR, '|');
}

function isBoxedRow(text: string): boolean {
  return BOXED_ROW.test(text);
}

function splitBoxedRow(text: string): string[] {
  return text
    .trim()
    .replace(WIKI_HEADER, (row) => row.replaceAll('||', '|'))
    .slice(1, -1)
    .replaceAll(HTML_LINE_BREAK, '\n')
    .split('|');
}

/** Finds the tables and lists in pasted or typed text, CSV included. */
export function analyzeText(text: string): Block[] {
  const texts = separateMessages(normalizeCharacters(text).split(LINE_BREAK)).map(cleanLine);
  const grid = findDelimitedTable(texts) ?? findFlattenedTable(texts);
  if (grid) return [createGridBlock(grid)];

  const hasColumns = texts.some((row) => isBoxedRow(row) && splitBoxedRow(row).length > 1);
  const sections = splitWhere(
    texts,
    (previous, next) => hasColumns && isBoxedRow(previous) !== isBoxedRow(next),
  );
  return sections.flatMap((section) =>
    section.every(isBoxedRow)
      ? createGridBlock(section.filter((row) => !RULE.test(row)).map(splitBoxedRow))
      : analyzeTextLines(joinStackedRanges(createTextLines(section))),
  );
}
