import { LIMITS, parsedRunSheetSchema } from '@cuelight/domain';
import { strToU8, unzipSync, zipSync } from 'fflate';
import sharp from 'sharp';
import { afterAll, describe, expect, it } from 'vitest';
import {
  createPdfFile,
  createTextFile,
  formatItems,
  parseFiles,
  parseLines,
  type PdfText,
  readFixture,
} from '../fixtures/builders';
import { type RunSheetFile, stopOcrWorker } from './index';

const TWELVE_STARTS =
  '10:00 11:30 13:00 14:00 14:45 15:30 17:30 18:00 19:15 20:00 20:15 23:00'.split(' ');

async function createBlankImage(width: number, height: number): Promise<RunSheetFile> {
  const bytes = await sharp({ create: { width, height, channels: 3, background: 'white' } })
    .jpeg()
    .toBuffer();
  return { name: 'blank.jpg', bytes };
}

async function expectRefusal(result: Promise<unknown>, reason: string): Promise<void> {
  await expect(result).rejects.toMatchObject({ name: 'RunSheetError', reason });
}

afterAll(stopOcrWorker);

describe('formats', () => {
  const names = ['.txt', '.pdf', '.docx', '.xlsx', '.png', '.heic', '-scan.pdf'].map(
    (suffix) => `twelve-items${suffix}`,
  );

  it.each(names)('reads every row of %s', async (name) => {
    const sheet = parsedRunSheetSchema.parse(await parseFiles(readFixture(name)));
    expect(sheet.items.map((item) => item.startTime)).toEqual(TWELVE_STARTS);
  });

  it('gives each row of a merged DOCX cell its value', async () => {
    const { items } = await parseFiles(readFixture('twelve-items.docx'));
    expect(items.slice(3, 6).map((item) => item.location)).toEqual(Array(3).fill('East Lawn'));
  });

  it('recognises a PDF whose name has no extension', async () => {
    const { items } = await parseFiles({ ...readFixture('twelve-items.pdf'), name: 'download' });
    expect(items).toHaveLength(12);
  });

  it('leaves the bytes of the caller intact', async () => {
    const file = readFixture('twelve-items.pdf');
    await parseFiles(file);
    expect(file.bytes).toEqual(readFixture('twelve-items.pdf').bytes);
  });
});

describe('photos', () => {
  const { bytes } = readFixture('twelve-items.png');

  it.each([
    ['sideways', () => sharp(bytes).rotate(90)],
    ['upside down', () => sharp(bytes).rotate(180)],
    ['skewed on a dark desk', () => sharp(bytes).rotate(7, { background: '#443322' })],
    ['in dark mode', () => sharp(bytes).negate({ alpha: false })],
    ['dim and blurred', () => sharp(bytes).linear(0.4, 20).blur(0.9)],
  ])('reads a page that is %s', async (_, distort) => {
    const { items } = await parseFiles({
      name: 'photo.jpg',
      bytes: await distort().jpeg().toBuffer(),
    });
    expect(items.map((item) => item.startTime)).toEqual(TWELVE_STARTS);
  });

  it('reads several images as the pages of one sheet', async () => {
    const expected = await formatItems(parseFiles(readFixture('twelve-items.png')));
    const { width, height } = await sharp(bytes).metadata();
    const foldY = 642;
    const halves = await Promise.all([
      sharp(bytes).extract({ left: 0, top: 0, width, height: foldY }).toBuffer(),
      sharp(bytes)
        .extract({ left: 0, top: foldY, width, height: height - foldY })
        .toBuffer(),
    ]);
    const files = halves.map((half) => ({ name: 'page.png', bytes: half }));
    expect(await formatItems(parseFiles(...files))).toEqual(expected);
  });

  it('refuses an upload with one illegible page, whose rows would be missing', async () => {
    await expectRefusal(
      parseFiles(readFixture('twelve-items.png'), await createBlankImage(600, 800)),
      'unreadable',
    );
  });
});

describe('refusals', () => {
  it('refuses an empty file', async () => {
    await expectRefusal(parseLines(' ', ''), 'empty');
  });

  it('refuses a type that it cannot read', async () => {
    await expectRefusal(
      parseFiles({ ...createTextFile('2pm Vows'), name: 'sheet.pages' }),
      'unsupportedType',
    );
  });

  it('refuses UTF-16 text', async () => {
    await expectRefusal(
      parseFiles({ name: 'sheet.txt', bytes: Buffer.from('2pm Vows', 'utf16le') }),
      'unsupportedEncoding',
    );
  });

  it('refuses two documents in one upload', async () => {
    await expectRefusal(
      parseFiles(createTextFile('2pm Vows'), createTextFile('3pm Drinks')),
      'mixedFiles',
    );
  });

  it.each(['pdf', 'png', 'heic', 'docx', 'xlsx'])(
    'refuses a truncated %s file',
    async (extension) => {
      const { name, bytes } = readFixture(`twelve-items.${extension}`);
      await expectRefusal(parseFiles({ name, bytes: bytes.subarray(0, 2000) }), 'corrupt');
    },
  );

  it('refuses a PDF with a password', async () => {
    await expectRefusal(parseFiles(readFixture('password-protected.pdf')), 'passwordProtected');
  });

  it.each([
    [
      'an invoice',
      ['Invoice 204', 'Prints   12.30', 'Postage   14.45', 'Parking   15.00', 'Subtotal   41.75'],
    ],
    ['a chat', ['[02/03/2027, 09:12] Ada: is the album here?', '[02/03/2027, 09:30] Sam: yes']],
    ['a remark', ['Thanks for the call. I am away until 3pm on most days, so write instead.']],
  ])('refuses %s', async (_, lines) => {
    await expectRefusal(parseLines(...lines), 'notRunSheet');
  });
});

describe('limits', () => {
  it('refuses too many bytes', async () => {
    await expectRefusal(
      parseFiles({ name: 'a.pdf', bytes: new Uint8Array(LIMITS.uploadBytes + 1) }),
      'tooManyBytes',
    );
  });

  it('refuses too many images', async () => {
    const files = Array.from({ length: LIMITS.imagesPerUpload + 1 }, () =>
      readFixture('twelve-items.png'),
    );
    await expectRefusal(parseFiles(...files), 'tooManyFiles');
  });

  it('refuses too many pages', async () => {
    const pages = Array.from({ length: LIMITS.pdfPages + 1 }, (): PdfText[] => [
      [50, 50, '2pm Vows'],
    ]);
    await expectRefusal(parseFiles(createPdfFile(pages)), 'tooManyPages');
  });

  it('refuses too many scanned pages', async () => {
    const pages = Array.from({ length: LIMITS.scannedPdfPages + 1 }, () => []);
    await expectRefusal(parseFiles(createPdfFile(pages)), 'tooManyScannedPages');
  });

  it('refuses too many pixels', async () => {
    await expectRefusal(parseFiles(await createBlankImage(8000, 7501)), 'tooManyPixels');
  });

  it('refuses too many characters', async () => {
    await expectRefusal(parseLines('a'.repeat(LIMITS.textCharacters + 1)), 'tooManyCharacters');
  });

  it('refuses a workbook whose farthest cell implies too many cells', async () => {
    const entries = unzipSync(readFixture('twelve-items.xlsx').bytes);
    const sheet =
      '<worksheet><sheetData><row><c r="XFD1048576"><v>1</v></c></row></sheetData></worksheet>';
    const bytes = zipSync({ ...entries, 'xl/worksheets/sheet1.xml': strToU8(sheet) });
    await expectRefusal(parseFiles({ name: 'sheet.xlsx', bytes }), 'tooManyCharacters');
  });

  it('refuses too many items', async () => {
    await expectRefusal(parseLines('2pm Vows\n'.repeat(LIMITS.itemsPerJob + 1)), 'tooManyItems');
  });

  it('refuses too many days', async () => {
    await expectRefusal(
      parseLines('1 March', '2pm Load in', '1 April', '2pm Load out'),
      'tooManyDays',
    );
  });

  it('states the limit in the message', async () => {
    const result = parseLines('2pm Vows\n'.repeat(LIMITS.itemsPerJob + 1));
    await expect(result).rejects.toMatchObject({
      userMessage: expect.stringContaining('1,000 items'),
    });
  });
});
