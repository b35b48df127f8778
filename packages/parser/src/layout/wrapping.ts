import { parseLabelledValue } from '../language/fieldNames';
import { getBullet, isUpperCase, startsInLowerCase } from '../language/phrases';
import { getLineGap } from './lines';
import type { TextRun } from './types';

const HYPHENATED_ENDING = /\p{L}-$/u;
const OPEN_ENDING = /(?:[,&+/–-]|\b(?:and|or|the|an?|of|to|for|with|by|at|from|into|their))$/;
const SENTENCE_END = /[.!?:]$/;
const WIDEST_LINE_PITCH = 2.3;
const WIDEST_HEADLINE_PITCH = 1.5;
/** A column narrower than this many characters is the extent of short texts, not a margin. */
const NARROWEST_WRAPPING_TEXT = 8;

function canContinue(previous: TextRun, next: TextRun): boolean {
  return (
    previous.style === next.style &&
    next.middle - previous.middle <= previous.size * WIDEST_LINE_PITCH &&
    !getBullet(next.text) &&
    !parseLabelledValue(next.text)
  );
}

/** True when `previous` ends in a word such as "and", so that `next` must continue it. */
export function isUnfinishedLine(previous: TextRun, next: TextRun): boolean {
  return OPEN_ENDING.test(previous.text) && canContinue(previous, next);
}

/**
 * True when `next` continues the paragraph of `previous`. `wrapWidth` is the width at which text
 * of their column wraps, or Infinity when it is unknown.
 */
export function isWrappedLine(previous: TextRun, next: TextRun, wrapWidth: number): boolean {
  if (!canContinue(previous, next)) return false;
  if (OPEN_ENDING.test(previous.text)) return true;
  if (SENTENCE_END.test(previous.text) || next.text.startsWith('(')) return false;

  const characterWidth = (next.right - next.left) / next.text.length;
  const firstWordWidth = (next.text.search(/\s|$/) + 1) * characterWidth;
  const requiredWidth = previous.right - previous.left + firstWordWidth;
  if (startsInLowerCase(next.text))
    return wrapWidth === Infinity || requiredWidth > wrapWidth * 0.7;
  // OCR reports no fonts, but a note in smaller type than its title has narrower characters.
  const isSmaller =
    next.text.length > 12 &&
    characterWidth < ((previous.right - previous.left) / previous.text.length) * 0.88;
  return !isSmaller && requiredWidth > wrapWidth && previous.text.length >= NARROWEST_WRAPPING_TEXT;
}

/** True for two close lines of capitals in one font, as a title on a narrow card has. */
export function isWrappedHeadline(previous: TextRun, next: TextRun): boolean {
  return (
    previous.style !== '' &&
    previous.style === next.style &&
    isUpperCase(previous.text) &&
    isUpperCase(next.text) &&
    getLineGap(previous, next) < WIDEST_HEADLINE_PITCH
  );
}

/** Joins the lines of a cell, with a newline between paragraphs. */
export function joinCellLines(lines: TextRun[], wrapWidth: number): string {
  return lines
    .map((line, index) => {
      const previous = lines[index - 1];
      if (!previous) return line.text;
      if (!isWrappedLine(previous, line, wrapWidth)) return `\n${line.text}`;
      return HYPHENATED_ENDING.test(previous.text) ? line.text : ` ${line.text}`;
    })
    .join('');
}
