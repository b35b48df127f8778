import type { PDFPageProxy } from 'pdfjs-dist';
import { normalizeCharacters } from '../language/phrases';
import type { TextRun } from '../layout/types';
import { findMaximum } from '../statistics';
import { isLetterSpaced, removeLetterSpacing } from './letterSpacing';

/** A number among the glyphs is a kerning adjustment. */
type ShowTextArguments = [glyphs: ({ unicode: string } | number)[]];

/** The height of the middle of a line above its baseline, in font sizes. */
const MIDDLE_ABOVE_BASELINE = 0.35;
const ROTATIONS = [0, 90, 180, 270];
const ANGLE_TOLERANCE_DEGREES = 5;

/** Returns the characters that `page` draws, in order, with no spaces inferred from gaps. */
async function readGlyphText(page: PDFPageProxy): Promise<string> {
  const { OPS } = await import('pdfjs-dist/legacy/build/pdf.mjs');
  const { fnArray, argsArray } = await page.getOperatorList();
  const glyphs = fnArray.flatMap((operator, index) =>
    operator === OPS.showText ? (argsArray[index] as ShowTextArguments)[0] : [],
  );
  page.cleanup();
  return normalizeCharacters(
    glyphs.map((glyph) => (typeof glyph === 'number' ? '' : glyph.unicode)).join(''),
  );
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
  // The operator list decodes the page's images, so it is read only where it is needed.
  const hasLetterSpacing = runs.some((run) => isLetterSpaced(run.text));
  return hasLetterSpacing ? removeLetterSpacing(runs, await readGlyphText(page)) : runs;
}
