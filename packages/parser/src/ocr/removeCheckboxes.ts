import { groupLines } from '../layout/lines';
import type { TextRun } from '../layout/types';

/** Tesseract reads an empty circle or square as round letters, and a bullet as e. */
const MISREAD_CHECKBOX = /^(?:[([]?[OoQC0©J]{1,2}[)\]]?|e)$/;
const FEWEST_CHECKBOXES = 3;

/** Removes the checkbox at the start of each line of a to-do list. */
export function removeCheckboxes(words: TextRun[]): TextRun[] {
  const checkboxes = new Set(
    groupLines(words).flatMap(({ runs: [first, second] }) =>
      first && second && MISREAD_CHECKBOX.test(first.text) ? first : [],
    ),
  );
  return checkboxes.size < FEWEST_CHECKBOXES
    ? words
    : words.filter((word) => !checkboxes.has(word));
}
