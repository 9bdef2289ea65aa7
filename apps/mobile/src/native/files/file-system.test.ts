import * as fs from '@dr.pogodin/react-native-fs';
import { NetworkError } from '@hiking/api/errors';
import { resetNativeEnvironment, setPlatform } from '../../../test/native-environment';
import { writeJsonFile } from '../../platform/json-file';
import { nativeFileSystem as fileSystem } from './file-system';
import { uploadFile } from './file-transfer';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  CachesDirectoryPath: '/cache',
  DocumentDirectoryPath: '/documents',
  ...jest
    .requireActual('../../../test/native-environment')
    .createNativeModuleMock(
      'appendFile',
      'downloadFile',
      'exists',
      'mkdir',
      'moveFile',
      'readDir',
      'stat',
      'unlink',
      'writeFile',
    ),
}));

const FILE_URL = 'https://api.example.com/file';

beforeEach(() => {
  resetNativeEnvironment();
  fs.exists.mockResolvedValue(true);
});

describe('file system', () => {
  test('writes bytes as base64 under a created parent directory', async () => {
    await fileSystem.writeBytes('/documents/a/b.bin', Uint8Array.of(0, 255, 16));

    expect(fs.mkdir).toHaveBeenCalledWith('/documents/a');
    expect(fs.writeFile).toHaveBeenCalledWith('/documents/a/b.bin', 'AP8Q', 'base64');
  });

  test('appends bytes as base64', async () => {
    await fileSystem.appendBytes('/cache/a.zip', Uint8Array.of(0, 255, 16));

    expect(fs.appendFile).toHaveBeenCalledWith('/cache/a.zip', 'AP8Q', 'base64');
  });

  test('writes text as UTF-8', async () => {
    await fileSystem.writeText('/documents/a.txt', '산');

    expect(fs.writeFile).toHaveBeenCalledWith(expect.any(String), '7IKw', 'base64');
  });

  test('replaces a text file on Android by renaming a complete one', async () => {
    await fileSystem.writeText('/documents/a.txt', 'text');

    const [temporaryPath] = fs.writeFile.mock.lastCall;
    expect(fs.moveFile).toHaveBeenCalledWith(temporaryPath, '/documents/a.txt');
  });

  test('never removes a JSON file on iOS to replace it', async () => {
    setPlatform('ios');

    await writeJsonFile(fileSystem, '/documents/a.json', {});

    expect(fs.unlink).not.toHaveBeenCalled();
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

  test('lists entries under the requested path, not under its symbolic link target', async () => {
    fs.readDir.mockResolvedValue([
      {
        name: 'b',
        path: '/private/var/a/b',
        size: 3,
        mtime: new Date(1000),
        isDirectory: () => false,
      },
    ]);

    expect(await fileSystem.listDirectory('/var/a')).toEqual([
      { name: 'b', path: '/var/a/b', byteCount: 3, modifiedAtMs: 1000, isDirectory: false },
    ]);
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
  beforeEach(() => {
    fs.downloadFile.mockReturnValue({
      promise: Promise.resolve({ statusCode: 200, bytesWritten: 9 }),
    });
  });

  test('sets an idle timeout of 60 s', async () => {
    await fileSystem.downloadFile(FILE_URL, '/documents/a');

    expect(fs.downloadFile.mock.calls[0][0]).toMatchObject({
      connectionTimeout: 60_000,
      readTimeout: 60_000,
    });
  });

  test('moves a complete response to its path', async () => {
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

  test('rejects with NetworkError when no response arrives', async () => {
    const responsePromise = uploadFile(upload);

    request.onerror();

    await expect(responsePromise).rejects.toThrow(NetworkError);
  });

  test('rejects with the file system error for a missing file', async () => {
    fs.stat.mockRejectedValueOnce(new Error('ENOENT'));

    await expect(fileSystem.uploadFile(upload)).rejects.toThrow('ENOENT');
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
