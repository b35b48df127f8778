/** One byte a pixel, row by row. 0 is black. */
export interface GrayImage {
  pixels: Uint8Array;
  width: number;
  height: number;
}

export const WHITE = 255;
/** In an image with even lighting, a pixel below this level is ink. */
export const INK_LEVEL = 160;

export function createImage(width: number, height: number): GrayImage {
  return { pixels: new Uint8Array(width * height).fill(WHITE), width, height };
}

/** Encodes a binary PGM, which Tesseract reads with no decompression. */
export function encodePgm({ pixels, width, height }: GrayImage): Buffer {
  return Buffer.concat([Buffer.from(`P5\n${width} ${height}\n${WHITE}\n`), pixels]);
}
