import { clamp } from '../statistics';
import { createImage, type GrayImage, WHITE } from './GrayImage';

export interface EvenImage {
  image: GrayImage;
  /** The brightness that the background had at a pixel. */
  getPaperLevel(x: number, y: number): number;
}

/** The paper's brightness is estimated on a grid of cells of this many pixels a side. */
const CELL = 8;
/** Dark features narrower than twice this many cells are ink, and wider ones are shadow. */
const PHOTO_RADIUS = 4;
/** Once the text has its standard size, anything this wide is the shading of a row. */
const PAGE_RADIUS = 2;
const SAMPLE_STEP = 5;
const DARKEST_PAPER = 24;

/** Text is a thin minority, so it pulls the mean of its neighbourhood to its side of the median. */
function hasLightText({ pixels, width, height }: GrayImage): boolean {
  let skewness = 0;
  const samples = new Uint8Array(64);
  for (let top = 0; top + 40 < height; top += 40) {
    for (let left = 0; left + 40 < width; left += 40) {
      for (let index = 0; index < samples.length; index += 1) {
        const [x, y] = [left + (index % 8) * SAMPLE_STEP, top + (index >> 3) * SAMPLE_STEP];
        samples[index] = pixels[y * width + x] ?? 0;
      }
      samples.sort();
      skewness += (samples[62] ?? 0) + (samples[1] ?? 0) - 2 * (samples[32] ?? 0);
    }
  }
  return skewness > 0;
}

/** Each cell gets the mean of its brightest pixel row, which sensor noise barely raises. */
function measureCells({ pixels, width, height }: GrayImage): GrayImage {
  const cells = createImage(Math.ceil(width / CELL), Math.ceil(height / CELL));
  cells.pixels.fill(0);
  for (let y = 0; y < height; y += 1) {
    for (let left = 0; left < width; left += CELL) {
      const right = Math.min(width, left + CELL);
      let sum = 0;
      for (let x = left; x < right; x += 1) sum += pixels[y * width + x] ?? 0;
      const index = Math.floor(y / CELL) * cells.width + left / CELL;
      cells.pixels[index] = Math.max(cells.pixels[index] ?? 0, sum / (right - left));
    }
  }
  return cells;
}

/** Takes the maximum along each row and transposes, so that two calls filter a square window. */
function dilateRows({ pixels, width, height }: GrayImage, radius: number): GrayImage {
  const result = createImage(height, width);
  for (let y = 0; y < height; y += 1) {
    for (let x = 0; x < width; x += 1) {
      let value = 0;
      const last = Math.min(width - 1, x + radius);
      for (let other = Math.max(0, x - radius); other <= last; other += 1) {
        value = Math.max(value, pixels[y * width + other] ?? 0);
      }
      result.pixels[x * height + y] = value;
    }
  }
  return result;
}

function dilateImage(image: GrayImage, radius: number): GrayImage {
  return dilateRows(dilateRows(image, radius), radius);
}

function invertImage(image: GrayImage): GrayImage {
  return { ...image, pixels: image.pixels.map((level) => WHITE - level) };
}

/** A morphological closing, which removes text and keeps the edges of shadows in place. */
function estimatePaper(image: GrayImage, radius: number): GrayImage {
  const dilated = dilateImage(measureCells(image), radius);
  return invertImage(dilateImage(invertImage(dilated), radius));
}

/** Returns the factor that makes the paper white, for each cell along the pixel row `y`. */
function getGains(paper: GrayImage, y: number): Float32Array {
  const row = clamp(y / CELL - 0.5, 0, paper.height - 1);
  const [above, below] = [Math.floor(row) * paper.width, Math.ceil(row) * paper.width];
  const weight = row - Math.floor(row);
  const gains = new Float32Array(paper.width);
  for (let column = 0; column < paper.width; column += 1) {
    const level =
      (paper.pixels[above + column] ?? 0) * (1 - weight) +
      (paper.pixels[below + column] ?? 0) * weight;
    gains[column] = WHITE / Math.max(DARKEST_PAPER, level);
  }
  return gains;
}

function divideByPaper({ pixels, width, height }: GrayImage, paper: GrayImage): GrayImage {
  const levels = new Uint8ClampedArray(pixels.length);
  for (let y = 0; y < height; y += 1) {
    const gains = getGains(paper, y);
    // The gain changes linearly from the centre of one cell to the centre of the next.
    for (let column = 0; column <= paper.width; column += 1) {
      let gain = gains[Math.max(0, column - 1)] ?? 0;
      const step = ((gains[Math.min(column, paper.width - 1)] ?? 0) - gain) / CELL;
      const start = y * width + Math.max(0, column * CELL - CELL / 2);
      const end = y * width + Math.min(width, column * CELL + CELL / 2);
      for (let index = start; index < end; index += 1) {
        levels[index] = (pixels[index] ?? 0) * gain;
        gain += step;
      }
    }
  }
  return { pixels: new Uint8Array(levels.buffer), width, height };
}

/** Returns `photo` as dark text on white, without shadows or the colour of the paper. */
export function evenLighting(photo: GrayImage): EvenImage {
  const positive = hasLightText(photo) ? invertImage(photo) : photo;
  const paper = estimatePaper(positive, PHOTO_RADIUS);
  return {
    image: divideByPaper(positive, paper),
    getPaperLevel(x, y) {
      const column = clamp(Math.floor(x / CELL), 0, paper.width - 1);
      const row = clamp(Math.floor(y / CELL), 0, paper.height - 1);
      return paper.pixels[row * paper.width + column] ?? 0;
    },
  };
}

/** Whitens the shaded rows of a straightened page. */
export function removeShading(page: GrayImage): GrayImage {
  return divideByPaper(page, estimatePaper(page, PAGE_RADIUS));
}
