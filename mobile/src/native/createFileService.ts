import {
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
  types,
} from '@react-native-documents/picker';
import { Platform } from 'react-native';
import FileSystem from 'react-native-fs';
import {
  launchCamera,
  launchImageLibrary,
  type ImagePickerResponse,
} from 'react-native-image-picker';
import type { FileService, PickedFile } from '../services/FileService';
import { downscaleImage, IMAGE_QUALITY, MAXIMUM_IMAGE_SIDE } from './downscaleImage';

const PICKED_DIRECTORY = `${FileSystem.DocumentDirectoryPath}/picked`;
/** On Android, react-native-share can share files only from the cache directory. */
const EXPORT_DIRECTORY = `${FileSystem.CachesDirectoryPath}/exports`;
const IMAGE_OPTIONS = {
  mediaType: 'photo',
  maxWidth: MAXIMUM_IMAGE_SIDE,
  maxHeight: MAXIMUM_IMAGE_SIDE,
  quality: IMAGE_QUALITY,
  assetRepresentationMode: 'compatible',
} as const;

export function createFileService(): FileService {
  return {
    pickDocument,
    pickImages: async (maximumCount) =>
      storeImages(await launchImageLibrary({ ...IMAGE_OPTIONS, selectionLimit: maximumCount })),
    takePhoto: async () => storeImages(await launchCamera(IMAGE_OPTIONS)),
    readBase64: (uri) => FileSystem.readFile(toCurrentPath(uri), 'base64'),
    async writeTextFile(name, content) {
      const path = `${EXPORT_DIRECTORY}/${name.replace(/[/#%?]/g, '-')}`;
      await FileSystem.mkdir(EXPORT_DIRECTORY);
      await FileSystem.writeFile(path, content, 'utf8');
      return toUri(path);
    },
    async deleteAllFiles() {
      await Promise.all([PICKED_DIRECTORY, EXPORT_DIRECTORY].map(deleteIfPresent));
    },
  };
}

async function pickDocument(): Promise<PickedFile[]> {
  const imageTypes =
    Platform.OS === 'ios' ? ['public.jpeg', 'public.png'] : ['image/jpeg', 'image/png'];
  const type = [types.pdf, types.docx, types.xlsx, types.csv, types.plainText, imageTypes].flat();
  try {
    const [document] = await pick({ type });
    const name = document.name ?? 'Run sheet';
    const [copy] = await keepLocalCopy({
      files: [{ uri: document.uri, fileName: createStorageName(name) }],
      destination: 'cachesDirectory',
    });
    if (copy.status === 'error') {
      throw new Error(`Failed to copy "${name}": ${copy.copyError}`);
    }
    // The server accepts a full-size image too, so a failure to downscale costs only upload time.
    const uri = /\.(jpe?g|png)$/i.test(name)
      ? await downscaleImage(copy.localUri).catch(() => copy.localUri)
      : copy.localUri;
    return [await storeFile(uri, name)];
  } catch (error) {
    if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) {
      return [];
    }
    throw error;
  }
}

async function storeImages(response: ImagePickerResponse): Promise<PickedFile[]> {
  if (response.errorCode) {
    throw new Error(`Image picker failed with "${response.errorCode}": ${response.errorMessage}`);
  }
  return Promise.all(
    (response.assets ?? []).flatMap(({ uri, fileName }) =>
      uri ? [storeFile(uri, fileName ?? 'Photo.jpg')] : [],
    ),
  );
}

/** The pickers write to directories that the system can empty while the app is closed. */
async function storeFile(temporaryUri: string, name: string): Promise<PickedFile> {
  const path = `${PICKED_DIRECTORY}/${createStorageName(name)}`;
  await FileSystem.mkdir(PICKED_DIRECTORY, { NSURLIsExcludedFromBackupKey: true });
  await FileSystem.moveFile(toPath(temporaryUri), path);
  const { size } = await FileSystem.stat(path);
  return { uri: toUri(path), name, sizeBytes: Number(size) };
}

/** A unique name with the extension of `name`. Other apps supply `name`, so it is not a safe path. */
function createStorageName(name: string): string {
  const extension = /\.\w+$/.exec(name)?.[0] ?? '';
  return `${Date.now()}-${Math.random().toString(36).slice(2)}${extension}`;
}

async function deleteIfPresent(path: string): Promise<void> {
  if (await FileSystem.exists(path)) {
    await FileSystem.unlink(path);
  }
}

function toUri(path: string): string {
  return `file://${path.split('/').map(encodeURIComponent).join('/')}`;
}

function toPath(uri: string): string {
  return decodeURIComponent(uri.replace(/^file:(\/\/)?/, ''));
}

/** iOS moves the app's directories in an update, which invalidates the URI of a picked file. */
function toCurrentPath(uri: string): string {
  return toPath(uri).replace(/^.*\/picked(?=\/[^/]+$)/, PICKED_DIRECTORY);
}
