import { isMeridiem } from '../language/clocks';
import { replaceSpans } from './lines';
import type { Line, TextRun } from './types';

const DIGITS = /^\d\d?(?:[:.]\d\d)?$/;
/** In font sizes of the digits. */
const WIDEST_DISTANCE = 1.5;
const SEARCHED_LINE_COUNT = 3;

function isNear(digits: TextRun, meridiem: TextRun): boolean {
  const distance = digits.size * WIDEST_DISTANCE;
  return (
    meridiem.right > digits.left &&
    meridiem.left - digits.right < distance &&
    meridiem.middle - digits.middle < distance
  );
}

/** Designs set the am or pm small, under or beside large digits. Moves it into their span. */
export function joinMeridiems(lines: Line[]): Line[] {
  const replacementsBySpan = new Map<TextRun, TextRun[]>();
  for (const [index, line] of lines.entries()) {
    for (const meridiem of line.spans.filter(({ text }) => isMeridiem(text))) {
      const digits = lines
        .slice(Math.max(0, index + 1 - SEARCHED_LINE_COUNT), index + 1)
        .flatMap(({ spans }) => spans)
        .findLast((span) => DIGITS.test(span.text) && isNear(span, meridiem));
      if (!digits) continue;
      replacementsBySpan.set(digits, [{ ...digits, text: `${digits.text} ${meridiem.text}` }]);
      replacementsBySpan.set(meridiem, []);
    }
  }
  return replaceSpans(lines, replacementsBySpan);
}
