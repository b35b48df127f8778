import { RunSheetError } from '../RunSheetError';

/** Far more markup than the character limit needs, and little enough to parse in memory. */
const MOST_XML_BYTES = 30 * 1024 * 1024;

/** Runs `read` on a DOCX or XLSX archive, once its directory shows a size that fits in memory. */
export async function readOfficeFile<Content>(
  bytes: Uint8Array,
  read: (buffer: Buffer) => Promise<Content>,
): Promise<Content> {
  const { unzipSync } = await import('fflate');
  let xmlBytes = 0;
  try {
    unzipSync(bytes, {
      filter({ name, originalSize }) {
        if (name.endsWith('.xml')) xmlBytes += originalSize;
        return false;
      },
    });
    if (xmlBytes <= MOST_XML_BYTES) return await read(Buffer.from(bytes));
  } catch (cause) {
    throw cause instanceof RunSheetError ? cause : new RunSheetError('corrupt', { cause });
  }
  throw new RunSheetError('tooManyCharacters');
}
