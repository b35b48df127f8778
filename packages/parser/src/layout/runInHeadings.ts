import { countWords } from '../language/phrases';
import { createLine } from './lines';
import type { Line, TextRun } from './types';

const FEWEST_HEADINGS = 3;
const FEWEST_SENTENCE_WORDS = 4;
const HEADING_ENDING = /(?<!\b(?:and|the|from|with|for|by|of|to))(?<=\p{L}{3})$/u;
const STARTS_WITH_CAPITAL = /^\p{Lu}/u;

/** Returns the run of `line` that is a title in its own font, directly before a sentence. */
function findHeading({ runs }: Line): TextRun | undefined {
  return runs.find((run, index) => {
    const next = runs[index + 1];
    return (
      next !== undefined &&
      next.style !== run.style &&
      next.left - run.right < run.size / 2 &&
      STARTS_WITH_CAPITAL.test(next.text) &&
      countWords(next.text) >= FEWEST_SENTENCE_WORDS &&
      HEADING_ENDING.test(run.text)
    );
  });
}

/** Where only bold type sets titles apart from their descriptions, puts a dash between them. */
export function separateRunInHeadings(lines: Line[]): Line[] {
  const headings = lines.map(findHeading);
  if (headings.filter(Boolean).length < FEWEST_HEADINGS) return lines;
  return lines.map((line, index) =>
    headings[index]
      ? createLine(
          line.runs.map((run) =>
            run === headings[index] ? { ...run, text: `${run.text} —` } : run,
          ),
        )
      : line,
  );
}
