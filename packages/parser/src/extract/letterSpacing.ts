import type { TextRun } from '../layout/types';
import { getShare } from '../statistics';

const TWO_SPACED_LETTERS = /^\S \S$/;
/** pdf.js reports wide letter spacing as spaces: "2 : 3 0 P M". */
const LETTER_SPACED = /^(?:\S{1,3} ){2,}\S{1,3}$/;
/** In font sizes. */
const WORD_GAP = 0.3;
const WIDEST_SPACED_WORD_GAP = 1.4;

export function isLetterSpaced(text: string): boolean {
  const tokens = text.split(' ');
  return LETTER_SPACED.test(text) && getShare(tokens, (token) => token.length === 1) >= 0.7;
}

/** Letter spacing widens the space after a word until it passes for a gap between columns. */
function narrowWordSpace(run: TextRun, next: TextRun | undefined): TextRun {
  if (next?.middle !== run.middle || next.left - run.right > run.size * WIDEST_SPACED_WORD_GAP)
    return run;
  return { ...run, right: Math.max(run.right, next.left - run.size * WORD_GAP) };
}

/** Returns the text of each run with only the spaces that `glyphText` has between its letters. */
function restoreWordSpaces(runs: TextRun[], glyphText: string): string[] {
  const letters = glyphText.replace(/\s/g, '');
  const offsets = [...glyphText.matchAll(/\S/g)].map(({ index }) => index);
  let searchIndex = 0;
  return runs.map(({ text }) => {
    const runLetters = text.replace(/\s/g, '');
    const index = letters.indexOf(runLetters, searchIndex);
    if (index === -1) return runLetters;
    searchIndex = index + runLetters.length;
    const restored = glyphText.slice(offsets[index], offsets[searchIndex]).trim();
    // The author typed a space after each letter.
    return isLetterSpaced(restored) || TWO_SPACED_LETTERS.test(restored) ? runLetters : restored;
  });
}

/**
 * Joins letter-spaced text into words. `glyphText` is the page's characters in drawing order, the
 * order of `runs`. A run too short to judge, such as "I N", follows the other runs of its style.
 */
export function removeLetterSpacing(runs: TextRun[], glyphText: string): TextRun[] {
  const spacedStyles = new Set(
    runs.filter((run) => isLetterSpaced(run.text)).map((run) => run.style),
  );
  const restoredTexts = restoreWordSpaces(runs, glyphText);
  return runs.map((run, index) => {
    if (!spacedStyles.has(run.style)) return run;
    const isSpaced = isLetterSpaced(run.text) || TWO_SPACED_LETTERS.test(run.text);
    return {
      ...narrowWordSpace(run, runs[index + 1]),
      text: isSpaced ? (restoredTexts[index] ?? run.text) : run.text,
    };
  });
}
