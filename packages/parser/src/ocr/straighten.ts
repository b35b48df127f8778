import { getMedian } from '../statistics';
import { type Alignment, findAlignment, getOffset, type Point } from './alignment';
import type { Blob } from './blobs';
import { createImage, type GrayImage, sampleLevel, WHITE } from './GrayImage';

/** The height in pixels that letters are scaled to. */
export const GLYPH_HEIGHT = 24;
const MOST_PIXELS = 9_000_000;
/** About 20 degrees. */
const STEEPEST_SLOPE = 0.36;
const MARGIN_IN_GLYPHS = 3;

/** Maps a straightened page to the photo: a rotation about the centre, after a perspective. */
interface Projection {
  centerX: number;
  centerY: number;
  angle: number;
  alignment: Alignment;
}

function toPoint(blob: Blob, { centerX, centerY, angle }: Projection): Point {
  const x = (blob.left + blob.right) / 2 - centerX;
  const y = (blob.top + blob.bottom) / 2 - centerY;
  return {
    along: x * Math.cos(angle) + y * Math.sin(angle),
    across: y * Math.cos(angle) - x * Math.sin(angle),
  };
}

function findProjection(blobs: Blob[], glyphHeight: number): Projection {
  const level: Projection = {
    centerX: getMedian(blobs.map((blob) => blob.left)),
    centerY: getMedian(blobs.map((blob) => blob.top)),
    angle: 0,
    alignment: { slope: 0, convergence: 0 },
  };
  const binSize = glyphHeight / 4;
  const { slope } = findAlignment(
    blobs.map((blob) => toPoint(blob, level)),
    binSize,
    STEEPEST_SLOPE,
  );
  const rotated = { ...level, angle: Math.atan(slope) };
  return {
    ...rotated,
    alignment: findAlignment(
      blobs.map((blob) => toPoint(blob, rotated)),
      binSize,
      0,
    ),
  };
}

function getRange(values: number[], margin: number): [number, number] {
  return [Math.min(...values) - margin, Math.max(...values) + margin];
}

/** Crops `image` to the text in `blobs`, with level lines, full contrast and a standard size. */
export function straightenText(
  image: GrayImage,
  blobs: Blob[],
  glyphHeight: number,
  strokeLevel: number,
): GrayImage {
  const projection = findProjection(blobs, glyphHeight);
  const { centerX, centerY, angle, alignment } = projection;
  const points = blobs.map((blob) => toPoint(blob, projection));
  const [left, right] = getRange(
    points.map((point) => point.along),
    glyphHeight * MARGIN_IN_GLYPHS * 1.5,
  );
  const [top, bottom] = getRange(
    points.map((point) => getOffset(point, alignment)),
    glyphHeight * MARGIN_IN_GLYPHS,
  );
  const scale = Math.min(
    GLYPH_HEIGHT / glyphHeight,
    Math.sqrt(MOST_PIXELS / ((right - left) * (bottom - top))),
  );

  const result = createImage(Math.ceil((right - left) * scale), Math.ceil((bottom - top) * scale));
  const [cosine, sine] = [Math.cos(angle), Math.sin(angle)];
  const contrast = WHITE / (WHITE - strokeLevel);
  for (let row = 0; row < result.height; row += 1) {
    const offset = top + row / scale;
    const slope = alignment.slope + alignment.convergence * offset;
    for (let column = 0; column < result.width; column += 1) {
      const along = left + column / scale;
      const across = offset + slope * along;
      const level = sampleLevel(
        image,
        centerX + along * cosine - across * sine,
        centerY + along * sine + across * cosine,
      );
      result.pixels[row * result.width + column] = Math.max(0, (level - strokeLevel) * contrast);
    }
  }
  return result;
}
