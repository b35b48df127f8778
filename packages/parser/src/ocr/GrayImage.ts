/** One byte a pixel, row by row. 0 is black. */
export interface GrayImage {
  pixels: Uint8Array;
  width: number;
  height: number;
}

/** An image of text alone. */
export interface Page extends GrayImage {
  /** 1 for each pixel at which a vertical rule was erased. */
  verticalRules: Uint8Array;
}

export const WHITE = 255;

export function createImage(width: number, height: number): GrayImage {
  return { pixels: new Uint8Array(width * height).fill(WHITE), width, height };
}

/** Encodes a binary PGM, which Tesseract reads with no decompression. */
export function encodePgm({ pixels, width, height }: GrayImage): Buffer {
  return Buffer.concat([Buffer.from(`P5\n${width} ${height}\n${WHITE}\n`), pixels]);
}

/** Interpolates the level between pixels. Outside the image it is white. */
export function sampleLevel({ pixels, width, height }: GrayImage, x: number, y: number): number {
  if (!(x >= 0 && y >= 0 && x < width - 1 && y < height - 1)) return WHITE;
  const column = Math.trunc(x);
  const row = Math.trunc(y);
  const index = row * width + column;
  const weight = x - column;
  const upper = (pixels[index] ?? 0) * (1 - weight) + (pixels[index + 1] ?? 0) * weight;
  const lower =
    (pixels[index + width] ?? 0) * (1 - weight) + (pixels[index + width + 1] ?? 0) * weight;
  return upper + (lower - upper) * (y - row);
}
