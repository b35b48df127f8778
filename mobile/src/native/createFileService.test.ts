import { beforeEach, expect, it, vi } from 'vitest';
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
vi.mock('react-native', () => ({ Platform: { OS: 'android' } }));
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
