import { beforeEach, describe, expect, it, vi } from 'vitest';
import { createFileService } from './createFileService';

const { fileSystem, documents, images } = vi.hoisted(() => ({
  fileSystem: {
    DocumentDirectoryPath: '/documents',
    CachesDirectoryPath: '/cache',
    mkdir: vi.fn(),
    moveFile: vi.fn(),
    stat: async () => ({ size: 2048 }),
    readFile: vi.fn(),
    writeFile: vi.fn(),
    exists: vi.fn(),
    unlink: vi.fn(),
  },
  documents: {
    types: {},
    errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
    isErrorWithCode: (error: object) => 'code' in error,
    pick: vi.fn(async () => [{ uri: 'content://1', name: '../Run sheet #2.pdf' }]),
    keepLocalCopy: vi.fn(),
  },
  images: { launchCamera: vi.fn(), launchImageLibrary: vi.fn() },
}));
const getSize = vi.hoisted(() => vi.fn(async () => ({ width: 3000, height: 4000 })));
const cropImage = vi.hoisted(() => vi.fn(async () => ({ uri: 'file:///cache/small.jpg' })));
vi.mock('react-native', () => ({ Image: { getSize }, Platform: { OS: 'android' } }));
vi.mock('@react-native-community/image-editor', () => ({ default: { cropImage } }));
vi.mock('react-native-fs', () => ({ default: fileSystem }));
vi.mock('@react-native-documents/picker', () => documents);
vi.mock('react-native-image-picker', () => images);

const files = createFileService();

beforeEach(() => vi.resetAllMocks());

it('stores a picked document under a generated name', async () => {
  documents.keepLocalCopy.mockResolvedValue([
    { status: 'success', localUri: 'file:///cache/a.pdf' },
  ]);
  expect(await files.pickDocument()).toEqual([
    {
      uri: expect.stringMatching(/^file:\/\/\/documents\/picked\/[\w-]+\.pdf$/),
      name: '../Run sheet #2.pdf',
      sizeBytes: 2048,
    },
  ]);
});

it('returns no file when the document picker is cancelled', async () => {
  documents.pick.mockRejectedValue({ code: 'OPERATION_CANCELED' });
  expect(await files.pickDocument()).toEqual([]);
});

it('rejects when a document cannot be copied', async () => {
  documents.keepLocalCopy.mockResolvedValue([{ status: 'error', copyError: 'Not downloaded' }]);
  await expect(files.pickDocument()).rejects.toThrow('Not downloaded');
});

describe('an image from the document picker', () => {
  beforeEach(() => {
    documents.pick.mockResolvedValue([{ uri: 'content://1', name: 'Sheet.JPG' }]);
    documents.keepLocalCopy.mockResolvedValue([
      { status: 'success', localUri: 'file:///cache/a.JPG' },
    ]);
  });

  it('is stored with a longer side of 3,000 pixels', async () => {
    await files.pickDocument();
    expect(cropImage).toHaveBeenCalledWith(
      'file:///cache/a.JPG',
      expect.objectContaining({ displaySize: { width: 2250, height: 3000 } }),
    );
    expect(fileSystem.moveFile).toHaveBeenCalledWith('/cache/small.jpg', expect.any(String));
  });

  it('is not enlarged', async () => {
    getSize.mockResolvedValue({ width: 1200, height: 1600 });
    await files.pickDocument();
    expect(cropImage).not.toHaveBeenCalled();
  });

  it('is stored unchanged when downscaling fails', async () => {
    cropImage.mockRejectedValue(new Error('Cannot decode bitmap'));
    await files.pickDocument();
    expect(fileSystem.moveFile).toHaveBeenCalledWith('/cache/a.JPG', expect.any(String));
  });
});

it('reads a picked file after an update moved the app’s directories', async () => {
  await files.readBase64('file:///previous/documents/picked/1-a.pdf');
  expect(fileSystem.readFile).toHaveBeenCalledWith('/documents/picked/1-a.pdf', 'base64');
});

it('returns the picked images in order', async () => {
  const assets = ['1.jpg', '2.jpg'].map((fileName) => ({ fileName, uri: `file:///${fileName}` }));
  images.launchImageLibrary.mockResolvedValue({ assets });
  expect(await files.pickImages(10)).toMatchObject([{ name: '1.jpg' }, { name: '2.jpg' }]);
});

it('returns no file when the camera is cancelled', async () => {
  images.launchCamera.mockResolvedValue({ didCancel: true });
  expect(await files.takePhoto()).toEqual([]);
});

it('rejects when the camera is unavailable', async () => {
  images.launchCamera.mockResolvedValue({ errorCode: 'camera_unavailable' });
  await expect(files.takePhoto()).rejects.toThrow('camera_unavailable');
});

it('reads back the path that it wrote for a name with reserved characters', async () => {
  await files.readBase64(await files.writeTextFile('Zoë / Sam #1.edl', 'text'));
  const path = '/cache/exports/Zoë - Sam -1.edl';
  expect(fileSystem.writeFile).toHaveBeenCalledWith(path, 'text', 'utf8');
  expect(fileSystem.readFile).toHaveBeenCalledWith(path, 'base64');
});

it('deletes only the directories that exist', async () => {
  fileSystem.exists.mockImplementation(async (path) => path === '/cache/exports');
  await files.deleteAllFiles();
  expect(fileSystem.unlink).toHaveBeenCalledExactlyOnceWith('/cache/exports');
});
