import { LIMITS } from '@cuelight/domain';
import { analyzePages } from '../layout/analyzePages';
import { analyzeText } from '../layout/analyzeText';
import type { Block } from '../layout/types';
import { RunSheetError } from '../RunSheetError';
import { getSum } from '../statistics';
import { checkTextLength } from './checkTextLength';
import { detectFormat, type Format } from './detectFormat';
import { extractDocx } from './extractDocx';
import { extractImages } from './extractImages';
import { extractPdf } from './extractPdf';
import { extractXlsx } from './extractXlsx';

export interface RunSheetFile {
  bytes: Uint8Array;
  name: string;
}

function extractText(bytes: Uint8Array): Block[] {
  const text = new TextDecoder().decode(bytes);
  if (text.includes('\0')) throw new RunSheetError('unsupportedEncoding');
  checkTextLength([text]);
  return analyzeText(text);
}

function isImage({ format }: { format: Format }): boolean {
  return format === 'image' || format === 'heic';
}

/** Reads `files` with the extractor for their format, and analyses the layout. */
export async function extractBlocks(files: RunSheetFile[]): Promise<Block[]> {
  if (files.length > LIMITS.imagesPerUpload) throw new RunSheetError('tooManyFiles');
  if (getSum(files.map(({ bytes }) => bytes.length)) > LIMITS.uploadBytes) {
    throw new RunSheetError('tooManyBytes');
  }
  const inputs = await Promise.all(
    files.map(async ({ bytes, name }) => ({ bytes, format: await detectFormat(bytes, name) })),
  );
  const [first] = inputs;
  if (!first) throw new RunSheetError('empty');
  if (inputs.length > 1 && !inputs.every(isImage)) throw new RunSheetError('mixedFiles');

  switch (first.format) {
    case 'text':
      return extractText(first.bytes);
    case 'pdf':
      return analyzePages(await extractPdf(first.bytes));
    case 'docx':
      return extractDocx(first.bytes);
    case 'xlsx':
      return extractXlsx(first.bytes);
    case 'image':
    case 'heic':
      return analyzePages(await extractImages(inputs));
  }
}
