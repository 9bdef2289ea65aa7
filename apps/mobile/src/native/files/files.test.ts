import * as fs from '@dr.pogodin/react-native-fs';
import { NetworkError } from '@hiking/api/errors';
import { Linking, NativeModules } from 'react-native';
import {
  createNativeModuleMock,
  resetNativeEnvironment,
  setPlatform,
} from '../../../test/native-environment';
import { NativeDocumentPicker } from './document-picker';
import { nativeFileSystem as fileSystem } from './file-system';
import { uploadFile } from './file-transfer';
import { nativeShareSheet } from './share-sheet';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  CachesDirectoryPath: '/cache',
  DocumentDirectoryPath: '/documents',
  ...jest
    .requireActual('../../../test/native-environment')
    .createNativeModuleMock(
      'copyFile',
      'downloadFile',
      'exists',
      'mkdir',
      'moveFile',
      'readDir',
      'readFile',
      'stat',
      'unlink',
      'writeFile',
    ),
}));

const FILE_URL = 'https://api.example.com/file';

const pickerModule = createNativeModuleMock('pick');
const shareModule = { ...createNativeModuleMock('open', 'isBase64File'), getConstants: () => ({}) };
Object.assign(NativeModules, { RNDocumentPicker: pickerModule, RNShare: shareModule });

beforeEach(() => {
  resetNativeEnvironment();
  fs.exists.mockResolvedValue(true);
  fs.stat.mockResolvedValue({ size: 3 });
  fs.readFile.mockResolvedValue('AP8Q');
});

describe('file system', () => {
  test('writes bytes as base64 under a created parent directory', async () => {
    await fileSystem.writeBytes('/documents/a/b.bin', Uint8Array.of(0, 255, 16));

    expect(fs.mkdir).toHaveBeenCalledWith('/documents/a');
    expect(fs.writeFile).toHaveBeenCalledWith('/documents/a/b.bin', 'AP8Q', 'base64');
  });

  test('writes text as UTF-8', async () => {
    await fileSystem.writeText('/documents/a.txt', '산');

    expect(fs.writeFile).toHaveBeenCalledWith('/documents/a.txt', '7IKw', 'base64');
  });

  test('reads text through a file URI', async () => {
    const fetchFile = jest.spyOn(global, 'fetch').mockResolvedValueOnce(new Response('산'));

    expect(await fileSystem.readText('/documents/a b.txt')).toBe('산');
    expect(fetchFile).toHaveBeenCalledWith('file:///documents/a%20b.txt');
  });

  test('removes an existing destination before a move on iOS', async () => {
    setPlatform('ios');

    await fileSystem.moveFile('/cache/a', '/documents/b');

    expect(fs.unlink).toHaveBeenCalledWith('/documents/b');
  });

  test('keeps the destination when the source of a move is missing', async () => {
    setPlatform('ios');
    fs.exists.mockImplementation(async (path) => path === '/documents/b');
    fs.moveFile.mockRejectedValueOnce(new Error('ENOENT'));

    await expect(fileSystem.moveFile('/cache/a', '/documents/b')).rejects.toThrow('ENOENT');
    expect(fs.unlink).not.toHaveBeenCalled();
  });

  test('lists a missing directory as empty', async () => {
    fs.exists.mockResolvedValue(false);

    expect(await fileSystem.listDirectory('/cache/a')).toEqual([]);
  });

  test('excludes a no-backup directory from iCloud', async () => {
    await fileSystem.createNoBackupDirectory('/documents/maps');

    expect(fs.mkdir).toHaveBeenCalledWith('/documents/maps', {
      NSURLIsExcludedFromBackupKey: true,
    });
  });
});

describe('download', () => {
  test('moves a complete response to its path', async () => {
    fs.downloadFile.mockReturnValue({
      promise: Promise.resolve({ statusCode: 200, bytesWritten: 9 }),
    });

    expect(await fileSystem.downloadFile(FILE_URL, '/documents/a')).toEqual({ byteCount: 9 });
    expect(fs.moveFile).toHaveBeenCalledWith(
      fs.downloadFile.mock.calls[0][0].toFile,
      '/documents/a',
    );
  });

  test.each([
    ['status 404', async () => ({ statusCode: 404 })],
    ['a connection error', () => Promise.reject(new Error('Connection reset'))],
    ['a resumable interruption', ({ resumable }) => new Promise(() => resumable())],
  ])('leaves no file after %s', async (_case, runDownload) => {
    fs.downloadFile.mockImplementation((options) => ({ promise: runDownload(options) }));

    await expect(fileSystem.downloadFile(FILE_URL, '/documents/a')).rejects.toThrow(NetworkError);
    expect(fs.moveFile).not.toHaveBeenCalled();
    expect(fs.unlink).toHaveBeenCalledWith(fs.downloadFile.mock.calls[0][0].toFile);
  });
});

describe('upload', () => {
  const upload = { path: '/documents/a b.gz', url: FILE_URL, contentType: 'application/gzip' };
  let request;

  beforeEach(() => {
    jest.useFakeTimers();
    request = { upload: {}, open: jest.fn(), setRequestHeader: jest.fn(), send: jest.fn() };
    request.abort = jest.fn(() => request.onabort());
    global.XMLHttpRequest = jest.fn(() => request);
  });

  afterEach(() => jest.useRealTimers());

  test('sends the file URI as the body of a PUT request', () => {
    uploadFile(upload);

    expect(request.open).toHaveBeenCalledWith('PUT', FILE_URL);
    expect(request.setRequestHeader).toHaveBeenCalledWith('content-type', 'application/gzip');
    expect(request.send).toHaveBeenCalledWith({ uri: 'file:///documents/a%20b.gz' });
  });

  test('resolves with an error response', async () => {
    const responsePromise = uploadFile(upload);

    Object.assign(request, { status: 413, responseText: '{}' }).onload();

    expect(await responsePromise).toEqual({ status: 413, body: '{}' });
  });

  test('rejects with NetworkError after 60 s without progress', async () => {
    const responsePromise = uploadFile(upload);

    jest.advanceTimersByTime(60_000);

    await expect(responsePromise).rejects.toThrow(NetworkError);
  });

  test('progress restarts the idle timeout', () => {
    uploadFile(upload);

    jest.advanceTimersByTime(50_000);
    request.upload.onprogress();
    jest.advanceTimersByTime(50_000);

    expect(request.abort).not.toHaveBeenCalled();
  });
});

describe('document picker', () => {
  test('reports the size of a picked file without reading it', async () => {
    pickerModule.pick.mockResolvedValue([{ uri: 'content://files/1', name: 'a.gpx', size: 12e6 }]);

    const [pickedDocument] = await new NativeDocumentPicker().pickDocuments();

    expect(await pickedDocument.getByteCount()).toBe(12e6);
    expect(fs.readFile).not.toHaveBeenCalled();
  });

  test('reads a percent-encoded file URI', async () => {
    pickerModule.pick.mockResolvedValue([
      { uri: 'file:///tmp/%EC%82%B0%201.gpx', name: '산 1.gpx', size: 3 },
    ]);

    const [pickedDocument] = await new NativeDocumentPicker().pickDocuments();

    expect(await pickedDocument.readBytes()).toEqual(Uint8Array.of(0, 255, 16));
    expect(fs.readFile).toHaveBeenCalledWith('/tmp/산 1.gpx', 'base64');
  });

  test('measures a copy when the provider reports no size', async () => {
    pickerModule.pick.mockResolvedValue([{ uri: 'content://files/1', name: 'a.gpx', size: null }]);

    const [pickedDocument] = await new NativeDocumentPicker().pickDocuments();

    expect(await pickedDocument.getByteCount()).toBe(3);
    expect(fs.copyFile).toHaveBeenCalledWith('content://files/1', fs.stat.mock.calls[0][0]);
  });

  test('maps cancellation to an empty list', async () => {
    pickerModule.pick.mockRejectedValue({ code: 'OPERATION_CANCELED' });

    expect(await new NativeDocumentPicker().pickDocuments()).toEqual([]);
  });

  test.each([
    ['content://files/primary%3ADownload%2Fridge.gpx', ['ridge.gpx']],
    ['hikingmapgps://crew', []],
  ])('two subscriptions after a launch with %s receive %j', async (launchUrl, expectedNames) => {
    Linking.getInitialURL.mockResolvedValue(launchUrl);
    const picker = new NativeDocumentPicker();
    const names = [];

    picker.subscribeToOpenedDocuments(({ name }) => names.push(name));
    picker.subscribeToOpenedDocuments(({ name }) => names.push(name));
    await Linking.getInitialURL();

    expect(names).toEqual(expectedNames);
  });
});

describe('share sheet', () => {
  test('shares a file by its encoded URI', async () => {
    shareModule.open.mockResolvedValue({ success: true });

    await nativeShareSheet.shareFile({
      path: '/cache/Hike #1.gpx',
      contentType: 'application/gpx+xml',
    });

    expect(shareModule.open.mock.calls[0][0]).toMatchObject({
      url: 'file:///cache/Hike%20%231.gpx',
      type: 'application/gpx+xml',
    });
  });

  test('resolves when the user cancels', async () => {
    shareModule.open.mockResolvedValue({ success: false });

    await expect(nativeShareSheet.shareText('PIN 123456')).resolves.toBeUndefined();
  });
});
