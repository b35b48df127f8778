import type { FileService, PickedFile } from '../../mobile/src/services/FileService';

export interface FileContent {
  name: string;
  bytes: Uint8Array;
  /** A URI that an `Image` can load. The default is a `file:` URI that only this fake resolves. */
  uri?: string;
}

export type PickerKind = 'document' | 'images' | 'camera';

export type FilePicker = (kind: PickerKind) => Promise<FileContent[]>;

export interface FakeFiles extends FileService {
  /** Sets the result of the next picker. */
  queuePick(files: FileContent[]): void;
  readBytes(uri: string): Uint8Array;
  readText(uri: string): string;
}

/** `openPicker` serves a pick when none is queued. By default the user cancels. */
export function createFakeFiles(openPicker: FilePicker = async () => []): FakeFiles {
  const bytesByUri = new Map<string, Uint8Array>();
  const queuedPicks: FileContent[][] = [];
  let fileCount = 0;

  function storeFile(file: FileContent): PickedFile {
    fileCount += 1;
    const { name, bytes, uri = `file:///fake/${fileCount}/${name}` } = file;
    bytesByUri.set(uri, bytes);
    return { uri, name, sizeBytes: bytes.length };
  }

  function readBytes(uri: string): Uint8Array {
    const bytes = bytesByUri.get(uri);
    if (!bytes) throw new Error(`No file exists at uri ${uri}`);
    return bytes;
  }

  async function pickFiles(kind: PickerKind, maximumCount: number): Promise<PickedFile[]> {
    const files = queuedPicks.shift() ?? (await openPicker(kind));
    return files.slice(0, maximumCount).map(storeFile);
  }

  return {
    pickDocument: () => pickFiles('document', 1),
    pickImages: (maximumCount) => pickFiles('images', maximumCount),
    takePhoto: () => pickFiles('camera', 1),
    readBase64: async (uri) =>
      btoa(Array.from(readBytes(uri), (byte) => String.fromCharCode(byte)).join('')),
    writeTextFile: async (name, content) =>
      storeFile({ name, bytes: new TextEncoder().encode(content) }).uri,
    deleteAllFiles: async () => bytesByUri.clear(),
    queuePick: (files) => void queuedPicks.push(files),
    readBytes,
    readText: (uri) => new TextDecoder().decode(readBytes(uri)),
  };
}
