import type { PDFPageProxy } from 'pdfjs-dist';
import { normalizeCharacters } from '../language/phrases';
import type { TextRun } from '../layout/types';
import { findMaximum, getShare } from '../statistics';

const TWO_SPACED_LETTERS = /^\S \S$/;
/** The height of the middle of a line above its baseline, in font sizes. */
const MIDDLE_ABOVE_BASELINE = 0.35;
/** In font sizes. */
const WORD_GAP = 0.3;
const WIDEST_SPACED_WORD_GAP = 1.4;
const ROTATIONS = [0, 90, 180, 270];
const ANGLE_TOLERANCE_DEGREES = 5;
/** pdf.js reports wide letter spacing as spaces: "2 : 3 0 P M". */
const LETTER_SPACED = /^(?:\S{1,3} ){2,}\S{1,3}$/;

function isLetterSpaced(text: string): boolean {
  const tokens = text.split(' ');
  return LETTER_SPACED.test(text) && getShare(tokens, (token) => token.length === 1) >= 0.7;
}

/** Letter spacing widens the space after a word until it passes for a gap between columns. */
function narrowWordSpace(run: TextRun, next: TextRun | undefined): TextRun {
  if (next?.middle !== run.middle || next.left - run.right > run.size * WIDEST_SPACED_WORD_GAP)
    return run;
  return { ...run, right: Math.max(run.right, next.left - run.size * WORD_GAP) };
}

/** A run too short to judge, such as "I N", follows the other runs of its style. */
function removeLetterSpacing(runs: TextRun[]): TextRun[] {
  const spacedStyles = new Set(
    runs.filter((run) => isLetterSpaced(run.text)).map((run) => run.style),
  );
  return runs.map((run, index) => {
    const isSpaced =
      isLetterSpaced(run.text) ||
      (spacedStyles.has(run.style) && TWO_SPACED_LETTERS.test(run.text));
    return {
      ...(spacedStyles.has(run.style) ? narrowWordSpace(run, runs[index + 1]) : run),
      text: isSpaced ? run.text.replaceAll(' ', '') : run.text,
    };
  });
}

function isAtAngle(transform: number[], degrees: number): boolean {
  const [a = 1, b = 0] = transform;
  const difference = ((Math.atan2(b, a) * 180) / Math.PI - degrees + 720) % 360;
  return Math.min(difference, 360 - difference) < ANGLE_TOLERANCE_DEGREES;
}

/** Returns the text of `page`, turned so that most of it is upright. Watermarks are left out. */
export async function readPageText(page: PDFPageProxy): Promise<TextRun[]> {
  const content = await page.getTextContent();
  const items = content.items.filter((item) => 'str' in item).filter((item) => item.str.trim());
  const rotation =
    findMaximum(
      ROTATIONS,
      (degrees) => items.filter((item) => isAtAngle(item.transform, degrees)).length,
    ) ?? 0;
  const viewport = page.getViewport({ scale: 1, rotation });
  const positions = new Set<string>();
  const runs = items.flatMap((item) => {
    const [, , c = 0, d = 0, x = 0, y = 0] = item.transform as number[];
    const [left = 0, baseline = 0] = viewport.convertToViewportPoint(x, y) as number[];
    // Shadows and simulated bold print the same text twice.
    const position = `${item.str} ${Math.round(left / 2)} ${Math.round(baseline / 2)}`;
    if (positions.has(position) || !isAtAngle(item.transform, rotation)) return [];
    positions.add(position);
    const size = Math.hypot(c, d);
    return {
      text: normalizeCharacters(item.str).replaceAll('\0', '').trim(),
      left,
      right: left + item.width,
      middle: baseline - size * MIDDLE_ABOVE_BASELINE,
      size,
      style: `${item.fontName} ${size.toFixed(1)}`,
      confidence: 1,
    };
  });
  return removeLetterSpacing(runs);
}
