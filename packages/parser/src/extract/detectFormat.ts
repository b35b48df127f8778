import { RunSheetError } from '../RunSheetError';

export type Format = 'text' | 'pdf' | 'image' | 'heic' | 'docx' | 'xlsx';

const FORMATS_BY_SIGNATURE: Record<string, Format> = {
  pdf: 'pdf',
  jpg: 'image',
  png: 'image',
  webp: 'image',
  avif: 'image',
  heic: 'heic',
  docx: 'docx',
  xlsx: 'xlsx',
};
const TEXT_NAME = /\.(?:txt|text|csv|tsv|md)$|^[^.]*$/i;
const OFFICE_NAME = /\.(?:docx|xlsx)$/i;
const BINARY_NAME = /\.(?:pdf|jpe?g|png|webp|avif|hei[cf]|docx|xlsx)$/i;

/** Binary formats are recognised by their content. Text has no signature, so its name decides. */
export async function detectFormat(bytes: Uint8Array, name: string): Promise<Format> {
  if (bytes.length === 0) throw new RunSheetError('empty');
  const { fileTypeFromBuffer } = await import('file-type');
  const signature = await fileTypeFromBuffer(bytes).catch((cause: unknown) => {
    throw new RunSheetError('corrupt', { cause });
  });
  const format = FORMATS_BY_SIGNATURE[signature?.ext ?? ''];
  if (format) return format;
  if (TEXT_NAME.test(name)) return 'text';
  // Office wraps an encrypted document in a Compound File Binary container.
  if (signature?.ext === 'cfb' && OFFICE_NAME.test(name))
    throw new RunSheetError('passwordProtected');
  const isDamaged = BINARY_NAME.test(name) && (!signature || signature.ext === 'zip');
  throw new RunSheetError(isDamaged ? 'corrupt' : 'unsupportedType');
}
