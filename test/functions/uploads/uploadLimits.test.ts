import { LIMITS, parseUploadCallable } from '@cuelight/domain';
import type { RunSheetFile } from '@cuelight/parser';
import sharp from 'sharp';
import { describe, expect, it } from 'vitest';
import {
  createPdfFile,
  createTextFile,
  readFixture,
  type PdfText,
} from '../../../packages/parser/fixtures/builders';
import { createId, createTestUser, SAMPLE_DATE, type TestUser } from '../../support';
import { readStoredUser } from '../../support/storedDocuments';

const SHEET_TEXT = '1:00pm First look\n2:00pm Ceremony\n6:00pm Dinner\n';
const SHEET_PAGE = SHEET_TEXT.trim()
  .split('\n')
  .map((line, index): PdfText => [50, 50 + 20 * index, line]);
const IMAGE_WIDTH = 6000;

/** An image decoder ignores the bytes after the image. */
function buildPaddedImage(byteCount: number): RunSheetFile[] {
  const { name, bytes } = readFixture('twelve-items.png');
  return [{ name, bytes: Buffer.concat([bytes], byteCount) }];
}

function buildPdf(pageCount: number): RunSheetFile[] {
  return [createPdfFile(Array<PdfText[]>(pageCount).fill(SHEET_PAGE))];
}

/** A page without text counts as scanned. */
function buildScannedPdf(pageCount: number): RunSheetFile[] {
  return [createPdfFile([SHEET_PAGE, ...Array<PdfText[]>(pageCount).fill([])])];
}

async function buildLargeImage(pixelCount: number): Promise<RunSheetFile[]> {
  const bytes = await sharp(readFixture('twelve-items.png').bytes)
    .resize(IMAGE_WIDTH, Math.ceil(pixelCount / IMAGE_WIDTH), {
      fit: 'contain',
      background: 'white',
    })
    .jpeg()
    .toBuffer();
  return [{ name: 'photo.jpg', bytes }];
}

function buildImages(imageCount: number): RunSheetFile[] {
  return Array<RunSheetFile>(imageCount).fill(readFixture('twelve-items.png'));
}

function buildPaddedText(characterCount: number): RunSheetFile[] {
  return [createTextFile(SHEET_TEXT.padEnd(characterCount, '\n'))];
}

function buildItems(itemCount: number): RunSheetFile[] {
  return [createTextFile('2pm Vows\n'.repeat(itemCount))];
}

function buildDays(dayCount: number): RunSheetFile[] {
  const lastDay = dayCount <= 31 ? `${dayCount} March` : `${dayCount - 31} April`;
  return [createTextFile(`1 March\n2pm Load in\n${lastDay}\n2pm Load out`)];
}

function uploadFiles(user: TestUser, files: RunSheetFile[]): Promise<unknown> {
  return user.call(parseUploadCallable, {
    uploadId: createId(),
    jobId: null,
    timeZone: 'Europe/Rome',
    today: SAMPLE_DATE,
    kind: 'pdf',
    content: {
      files: files.map(({ name, bytes }) => ({
        name,
        base64: Buffer.from(bytes).toString('base64'),
      })),
    },
  });
}

describe.each([
  { name: 'uploadBytes', buildFiles: buildPaddedImage, limitText: '20 MB' },
  { name: 'pdfPages', buildFiles: buildPdf, limitText: '30-page' },
  { name: 'scannedPdfPages', buildFiles: buildScannedPdf, limitText: '10-page' },
  { name: 'imagePixels', buildFiles: buildLargeImage, limitText: '60-megapixel' },
  { name: 'imagesPerUpload', buildFiles: buildImages, limitText: '10 photos' },
  { name: 'textCharacters', buildFiles: buildPaddedText, limitText: '200,000 characters' },
  { name: 'itemsPerJob', buildFiles: buildItems, limitText: '1,000 items' },
  { name: 'daysPerJob', buildFiles: buildDays, limitText: '31 days' },
] as const)('parseUpload and LIMITS.$name', ({ name, buildFiles, limitText }) => {
  it('reads an upload at the limit', { timeout: 150_000 }, async () => {
    const user = await createTestUser({ planTier: 'solo' });

    await uploadFiles(user, await buildFiles(LIMITS[name]));

    expect(await readStoredUser(user.id)).toMatchObject({ periodUploadsUsed: 1 });
  });

  it('refuses one above it at no cost, and names the limit', async () => {
    const user = await createTestUser({ planTier: 'solo' });

    await expect(uploadFiles(user, await buildFiles(LIMITS[name] + 1))).rejects.toMatchObject({
      details: { userMessage: expect.stringContaining(limitText) },
    });
    expect(await readStoredUser(user.id)).toMatchObject({ periodUploadsUsed: 0 });
  });
});
