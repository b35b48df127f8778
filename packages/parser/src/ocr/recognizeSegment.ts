import { hasDigit, hasLetterOrDigit } from '../language/phrases';
import { findLeadingTime } from '../language/times';
import type { TextRun } from '../layout/types';
import { findMaximum } from '../statistics';
import { createImage, encodePgm, type GrayImage, sampleLevel, WHITE } from './GrayImage';
import { getOcrScheduler } from './ocrWorker';
import { repairTime } from './repairTime';
import type { Segment } from './segments';
import { GLYPH_HEIGHT } from './straighten';

/** How a segment is drawn for Tesseract. */
interface Rendering {
  scaleX: number;
  scaleY: number;
  /** Below 1 it lightens the midtones, which thins strokes that blur has thickened. */
  gamma: number;
}

const STARTS_WITH_MERIDIEM = /^\S*[ap]m\b/i;
/** The line of a form that a value is written on. */
const UNDERLINE = /^_+|_+$/g;
const PART_OF_TIME = /\d|[ap]m/i;
const FIRST_RENDERING: Rendering = { scaleX: 1, scaleY: 1, gamma: 1 };
const OTHER_RENDERINGS: Rendering[] = [
  { scaleX: 1.7, scaleY: 1.1, gamma: 0.7 },
  { scaleX: 1.25, scaleY: 1.25, gamma: 1.4 },
];
const FONT_SIZE_PER_GLYPH_HEIGHT = 1.4;
const VOTE_WEIGHT = 0.3;
/** Recognition time grows with the width, so the white border is narrow. */
const PADDING = 6;
const EDGE = 3;
const TRUSTED_CONFIDENCE = 0.85;
const LOWEST_SHORT_WORD_CONFIDENCE = 0.3;
const MEANINGFUL_SYMBOL = /^[-–—&+@~•*/:?|]$/;
const IMPOSSIBLE_HOUR = /^(?:0|1[3-9]|2\d)(?:[:.]\d\d)? ?[ap]/i;
/** Tesseract merges two narrow digits, and reads 11:15 as 1:15 with full confidence. */
const ONE_O_CLOCK = /^1[:.]\d/;
const TIME_LIKE = /^\W?\w{0,2}\d|^\S{0,6} ?[ap]m\b/i;

function drawSegment(
  page: GrayImage,
  segment: Segment,
  { scaleX, scaleY, gamma }: Rendering,
): GrayImage {
  const width = Math.ceil((segment.right - segment.left + 2 * EDGE) * scaleX);
  const height = Math.ceil((segment.bottom - segment.top + 2 * EDGE) * scaleY);
  const image = createImage(width + 2 * PADDING, height + 2 * PADDING);
  const levels = Uint8Array.from({ length: WHITE + 1 }, (_, level) => {
    const lightness = Math.max(0, level - segment.darkestLevel) / (WHITE - segment.darkestLevel);
    return WHITE * lightness ** gamma;
  });
  for (let y = 0; y < height; y += 1) {
    for (let x = 0; x < width; x += 1) {
      const level = sampleLevel(
        page,
        segment.left - EDGE + x / scaleX,
        segment.top - EDGE + y / scaleY,
      );
      image.pixels[(y + PADDING) * image.width + x + PADDING] = levels[Math.round(level)] ?? WHITE;
    }
  }
  return image;
}

function isNoise({ text, confidence }: TextRun): boolean {
  if (!hasLetterOrDigit(text)) return !MEANINGFUL_SYMBOL.test(text);
  return text.length <= 2 && confidence < LOWEST_SHORT_WORD_CONFIDENCE && !PART_OF_TIME.test(text);
}

async function readWords(
  page: GrayImage,
  segment: Segment,
  rendering: Rendering,
): Promise<TextRun[]> {
  const scheduler = await getOcrScheduler();
  const image = encodePgm(drawSegment(page, segment, rendering));
  const { data } = await scheduler.addJob('recognize', image, {}, { blocks: true, text: false });
  const words = (data.blocks ?? [])
    .flatMap((block) => block.paragraphs)
    .flatMap((paragraph) => paragraph.lines)
    .flatMap((line) => line.words);

  // A word with no tall letter measures small, so only clearly larger text gets its own size.
  const glyphHeight = segment.glyphHeight > GLYPH_HEIGHT * 1.5 ? segment.glyphHeight : GLYPH_HEIGHT;
  const size = glyphHeight * FONT_SIZE_PER_GLYPH_HEIGHT;
  const lefts = words.map(
    ({ bbox }) => segment.left - EDGE + (bbox.x0 - PADDING) / rendering.scaleX,
  );
  return words
    .map(({ text: rawText, bbox, confidence }, index): TextRun => {
      const text = rawText.replace(UNDERLINE, '');
      const left = lefts[index] ?? 0;
      const right = left + (bbox.x1 - bbox.x0) / rendering.scaleX;
      const nextLeft = lefts[index + 1];
      return {
        text: repairTime(text),
        left,
        // Word boxes are loose, so each gap is kept within the range of a word space.
        right:
          nextLeft === undefined
            ? segment.right
            : Math.min(Math.max(right, nextLeft - size * 0.7), nextLeft - size * 0.2),
        middle: segment.baseline - glyphHeight / 2,
        size,
        style: '',
        endsCell: nextLeft === undefined && segment.isBeforeRule,
        confidence: repairTime(text) === text ? confidence / 100 : Math.min(0.5, confidence / 100),
      };
    })
    .filter((word) => !isNoise(word));
}

function joinWords(words: TextRun[]): string {
  return words.map((word) => word.text).join(' ');
}

/** The mean confidence of the characters. */
export function getMeanConfidence(words: TextRun[]): number {
  const length = words.reduce((sum, word) => sum + word.text.length, 0);
  return words.reduce((sum, word) => sum + (word.confidence * word.text.length) / length, 0);
}

/** The digits of the time that `words` start with. Null for "15 PM", which has lost a character. */
function getTimeDigits(words: TextRun[]): string | null {
  const time = findLeadingTime(joinWords(words));
  return time?.start && !IMPOSSIBLE_HOUR.test(time.text) ? time.text.replace(/\D/g, '') : null;
}

function hasDoubtfulTime(words: TextRun[]): boolean {
  const text = joinWords(words);
  if (!TIME_LIKE.test(text)) return false;
  if (getTimeDigits(words) === null) return words.length <= 2 || STARTS_WITH_MERIDIEM.test(text);
  return words
    .slice(0, 3)
    .some((word) => hasDigit(word.text) && word.confidence < TRUSTED_CONFIDENCE);
}

export function readSegmentOnce(page: GrayImage, segment: Segment): Promise<TextRun[]> {
  const scale = Math.min(1, (GLYPH_HEIGHT * 1.3) / segment.glyphHeight);
  return readWords(page, segment, { ...FIRST_RENDERING, scaleX: scale, scaleY: scale });
}

/** Reads a doubtful segment again in other renderings, and returns the best of the readings. */
export async function improveReading(
  page: GrayImage,
  segment: Segment,
  first: TextRun[],
): Promise<TextRun[]> {
  const isDoubtful =
    hasDoubtfulTime(first) || ONE_O_CLOCK.test(joinWords(first)) || getMeanConfidence(first) < 0.6;
  if (!isDoubtful) return first;
  const readings = [first];
  for (const rendering of OTHER_RENDERINGS) {
    const reading = await readWords(page, segment, rendering);
    readings.push(reading);
    if (
      getTimeDigits(reading) === getTimeDigits(first) &&
      !hasDoubtfulTime(reading) &&
      getMeanConfidence(reading) >= 0.6
    )
      break;
  }
  const times = readings.map(getTimeDigits).filter((digits) => digits !== null);
  const best =
    findMaximum(readings, (words) => {
      // A reading that lacks only a leading 1 supports the longer one.
      const own = getTimeDigits(words);
      const voteCount = times.filter(
        (digits) => digits === own || (digits.startsWith('1') && `1${digits}` === own),
      ).length;
      return getMeanConfidence(words) + voteCount * VOTE_WEIGHT;
    }) ?? first;
  // Agreement between renderings says more about a time than Tesseract's confidence does.
  const isUnanimous = times.length === readings.length && new Set(times).size === 1;
  if (times.length === 0) return best;
  return best.map((word) => {
    if (!hasDigit(word.text)) return word;
    return {
      ...word,
      confidence: isUnanimous
        ? word.confidence + (1 - word.confidence) / 2
        : Math.min(word.confidence, 0.6),
    };
  });
}
