import { groupLines } from '../layout/lines';
import type { TextRun } from '../layout/types';
import { RunSheetError } from '../RunSheetError';
import type { GrayImage, Page } from './GrayImage';
import { markIllegibleTimes } from './markIllegibleTimes';
import { rotateHalfTurn } from './orientation';
import { preparePage } from './preparePage';
import { getMeanConfidence, improveReading, readSegmentOnce } from './recognizeSegment';
import { removeCheckboxes } from './removeCheckboxes';
import { findSegments, type Segment } from './segments';
import { straightenColumns } from './straightenColumns';

const SAMPLE_SIZE = 6;
const UPRIGHT_CONFIDENCE = 0.7;
const LOWEST_LEGIBLE_CONFIDENCE = 0.45;
const LOWEST_TEXT_CONFIDENCE = 0.55;
/** In glyph heights. */
const NARROWEST_WORD = 1.5;
const SHORT_TEXT = /^(?:.{0,2}\d.{0,2}|(?!O$)\p{Lu}\p{L}{0,2}|[ap]m|to|of|in|on|up|at)$/u;
const SUBSTANTIAL_TEXT = /\d\S?\d|\d ?[ap]m|\p{L}{4}/iu;
/** Several times what a dense page has. It bounds the time that a photo of a texture can take. */
const MOST_SEGMENTS = 1200;
/** A phone's clock, alone or before the network and battery indicators. */
const STATUS_BAR = /^\d\d?[:.]\d\d(?: ?[ap]m)?(?:\s+(?:\S{1,3}|\S*\d+%\S*|wi-?fi))*$/i;
const TALLEST_PAGE_ASPECT = 1.7;

/** A page, and the readings of a few of its segments. */
interface Sample {
  page: Page;
  segments: Segment[];
  readings: Map<Segment, TextRun[]>;
  confidence: number;
}

function getAspect(segment: Segment): number {
  return (segment.right - segment.left) / segment.glyphHeight;
}

async function samplePage(page: Page): Promise<Sample> {
  const segments = findSegments(page);
  const widest = segments.toSorted((a, b) => getAspect(b) - getAspect(a));
  const stride = Math.ceil(widest.length / 2 / SAMPLE_SIZE);
  const sampled = widest.filter((_, index) => index % stride === 0).slice(0, SAMPLE_SIZE);
  const readings = new Map(
    await Promise.all(
      sampled.map(async (segment) => [segment, await readSegmentOnce(page, segment)] as const),
    ),
  );
  return { page, segments, readings, confidence: getMeanConfidence([...readings.values()].flat()) };
}

/** The shapes of capitals and digits do not show which way is up, but a trial reading does. */
async function sampleUprightPage(page: Page): Promise<Sample> {
  const sample = await samplePage(page);
  if (sample.confidence >= UPRIGHT_CONFIDENCE) return sample;
  const turned = await samplePage(rotateHalfTurn(page));
  return turned.confidence > sample.confidence ? turned : sample;
}

function removeStatusBar(words: TextRun[]): TextRun[] {
  const [first] = groupLines(words);
  return first && STATUS_BAR.test(first.text)
    ? words.filter((word) => !first.runs.includes(word))
    : words;
}

/** Icons and textures read as a few doubtful letters. A doubtful time or long word is kept. */
function isText(segment: Segment, words: TextRun[]): boolean {
  const text = words.map((word) => word.text).join(' ');
  const confidence = getMeanConfidence(words);
  if (text.length <= 2 || getAspect(segment) <= NARROWEST_WORD) {
    return confidence > LOWEST_TEXT_CONFIDENCE && SHORT_TEXT.test(text);
  }
  return confidence > LOWEST_TEXT_CONFIDENCE || SUBSTANTIAL_TEXT.test(text);
}

async function recognizePage(photo: GrayImage): Promise<TextRun[]> {
  const prepared = preparePage(photo);
  if (!prepared) return [];
  const { page, segments, readings, confidence } = await sampleUprightPage(prepared);
  if (confidence < LOWEST_LEGIBLE_CONFIDENCE || segments.length > MOST_SEGMENTS) return [];

  const allReadings = await Promise.all(
    segments.map(async (segment) => {
      const first = readings.get(segment) ?? (await readSegmentOnce(page, segment));
      const best =
        getAspect(segment) > NARROWEST_WORD ? await improveReading(page, segment, first) : first;
      return { segment, words: isText(segment, best) ? best : [] };
    }),
  );
  const words = removeCheckboxes(markIllegibleTimes(allReadings));
  const isScreenshot = photo.height > photo.width * TALLEST_PAGE_ASPECT;
  return straightenColumns(isScreenshot ? removeStatusBar(words) : words);
}

/**
 * Returns the positioned words of each image. Images load one at a time to bound the memory.
 * An illegible page fails the upload unless `allowsBlankPages`, since its rows would be missing.
 */
export async function recognizePages(
  loaders: (() => Promise<GrayImage>)[],
  { allowsBlankPages }: { allowsBlankPages: boolean },
): Promise<TextRun[][]> {
  const pages: TextRun[][] = [];
  for (const loadImage of loaders) {
    const words = await recognizePage(await loadImage());
    if (words.length === 0 && !allowsBlankPages) throw new RunSheetError('unreadable');
    pages.push(words);
  }
  return pages;
}
