import { LIMITS, type ParseUploadRequest, type UploadKind } from '@cuelight/domain';
import { z } from 'zod';
import type { FileService, PickedFile } from '../../services/FileService';
import { RequestError } from '../../sync/createFunctionCaller';

const BYTES_PER_MEGABYTE = 1024 * 1024;

const pickedFileSchema = z.object({ uri: z.string(), name: z.string(), sizeBytes: z.number() });

/** What the user uploaded. It stays on the phone, so that the review can show it. */
export const uploadSourceSchema = z.union([
  z.object({ text: z.string() }),
  z.object({ files: z.array(pickedFileSchema).min(1) }),
]);
export type UploadSource = z.infer<typeof uploadSourceSchema>;

function getFileKind({ name }: PickedFile): UploadKind {
  if (/\.pdf$/i.test(name)) return 'pdf';
  return /\.(jpe?g|png|webp|hei[cf])$/i.test(name) ? 'image' : 'text';
}

export function getSourceKind(source: UploadSource): UploadKind {
  return 'files' in source && source.files[0] ? getFileKind(source.files[0]) : 'text';
}

export function isSameSource(first: UploadSource, second: UploadSource): boolean {
  return JSON.stringify(first) === JSON.stringify(second);
}

export function describeSource(source: UploadSource): string {
  if ('text' in source) return 'Pasted text';
  const [firstFile, ...otherFiles] = source.files;
  return firstFile && otherFiles.length === 0 ? firstFile.name : `${source.files.length} photos`;
}

/** Refuses an upload over a limit before it is sent, which could take minutes. */
export async function readSourceContent(
  source: UploadSource,
  fileService: FileService,
): Promise<ParseUploadRequest['content']> {
  if ('text' in source) {
    if (source.text.length <= LIMITS.textCharacters) return source;
    throw new RequestError(
      'tooManyCharacters',
      `This is over the limit of ${LIMITS.textCharacters.toLocaleString('en')} characters. Paste only the part with the schedule.`,
    );
  }
  if (source.files.reduce((sum, { sizeBytes }) => sum + sizeBytes, 0) > LIMITS.uploadBytes) {
    throw new RequestError(
      'tooManyBytes',
      `This upload is over the ${LIMITS.uploadBytes / BYTES_PER_MEGABYTE} MB limit. Upload only the pages with the schedule.`,
    );
  }
  try {
    const files = await Promise.all(
      source.files.map(async ({ name, uri }) => ({
        name,
        base64: await fileService.readBase64(uri),
      })),
    );
    return { files };
  } catch (cause) {
    throw new RequestError('fileUnreadable', 'This file couldn’t be opened. Choose it again.', {
      cause,
    });
  }
}
