import { LIMITS } from '@cuelight/domain';
import type { Sharp } from 'sharp';
import type { TextRun } from '../layout/types';
import type { GrayImage } from '../ocr/GrayImage';
import { recognizePages } from '../ocr/recognizePages';
import { RunSheetError } from '../RunSheetError';
import type { Format } from './detectFormat';

/** Enough for 8-point text on a page that fills two thirds of the frame. */
const WORKING_PIXELS = 5_000_000;

interface RgbaImage {
  data: Uint8ClampedArray;
  width: number;
  height: number;
}

function checkPixelCount({ width, height }: { width: number; height: number }): void {
  if (width * height > LIMITS.imagePixels) throw new RunSheetError('tooManyPixels');
}

/** The area is bounded instead of the sides, so that a long screenshot keeps its detail. */
async function convertToGray(image: Sharp, width: number, height: number): Promise<GrayImage> {
  const scale = Math.min(1, Math.sqrt(WORKING_PIXELS / (width * height)));
  const { data, info } = await image
    .resize({ width: Math.max(1, Math.round(width * scale)) })
    .flatten({ background: 'white' })
    .grayscale()
    .raw()
    .toBuffer({ resolveWithObject: true });
  return { pixels: data, width: info.width, height: info.height };
}

export async function decodePixels({ data, width, height }: RgbaImage): Promise<GrayImage> {
  const { default: sharp } = await import('sharp');
  return convertToGray(sharp(data, { raw: { width, height, channels: 4 } }), width, height);
}

async function decodeImage(bytes: Uint8Array): Promise<GrayImage> {
  const { default: sharp } = await import('sharp');
  const image = sharp(bytes, { autoOrient: true, limitInputPixels: false, failOn: 'truncated' });
  const { autoOrient: size } = await image.metadata();
  checkPixelCount(size);
  return convertToGray(image, size.width, size.height);
}

async function decodeHeic(bytes: Uint8Array): Promise<GrayImage> {
  const { default: decode } = await import('heic-decode');
  const images = await decode.all({ buffer: bytes });
  try {
    const [image] = images;
    if (!image) throw new RunSheetError('empty');
    checkPixelCount(image);
    return await decodePixels(await image.decode());
  } finally {
    images.dispose();
  }
}

/** Returns the positioned text of each image. */
export function extractImages(
  files: { bytes: Uint8Array; format: Format }[],
): Promise<TextRun[][]> {
  const loaders = files.map(
    ({ bytes, format }) =>
      () =>
        (format === 'heic' ? decodeHeic(bytes) : decodeImage(bytes)).catch((cause: unknown) => {
          throw cause instanceof RunSheetError ? cause : new RunSheetError('corrupt', { cause });
        }),
  );
  return recognizePages(loaders, { allowsBlankPages: false });
}
