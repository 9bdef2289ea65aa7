import * as fs from '@dr.pogodin/react-native-fs';
import { fromBase64, toBase64 } from '@exodus/bytes/base64.js';
import { utf8fromStringLoose } from '@exodus/bytes/utf8.js';
import { Platform } from 'react-native';
import type { FileEntry, FileSystem } from '../../platform/file-system';
import { createUuid } from '../uuid';
import { downloadToPath, uploadFile } from './file-transfer';
import { toFileUri } from './file-uri';

export const nativeFileSystem: FileSystem = {
  documentDirectory: fs.DocumentDirectoryPath,
  cacheDirectory: fs.CachesDirectoryPath,
  exists: (path) => fs.exists(path),
  readBytes: async (path) => fromBase64(await fs.readFile(path, 'base64')),
  writeBytes,
  async appendBytes(path, bytes) {
    await createParentDirectory(path);
    await fs.appendFile(path, toBase64(bytes), 'base64');
  },
  // react-native-fs converts UTF-8 in JavaScript, which takes seconds for the mountain index.
  // readText and writeText convert it natively.
  readText: async (path) => (await fetch(toFileUri(path))).text(),
  writeText: (path, text) => writeAtomically(path, utf8fromStringLoose(text)),
  async copyFile(sourcePath, destinationPath) {
    await prepareDestination(sourcePath, destinationPath);
    await fs.copyFile(sourcePath, destinationPath);
  },
  moveFile,
  removePath,
  listDirectory,
  // The option applies to iOS; the Android manifest disables cloud backup for all files.
  createNoBackupDirectory: (path) => fs.mkdir(path, { NSURLIsExcludedFromBackupKey: true }),
  getFreeByteCount: async () => (await fs.getFSInfo()).freeSpace,
  getFileUri: async (path) => toFileUri(path),
  downloadFile,
  async uploadFile(upload) {
    // The request would report a missing file as a network error, which callers retry.
    await getFileByteCount(upload.path);
    return uploadFile(upload);
  },
};

export function createTemporaryPath(extension: string): string {
  return `${fs.CachesDirectoryPath}/${createUuid()}.${extension}`;
}

export async function getFileByteCount(path: string): Promise<number> {
  return (await fs.stat(path)).size;
}

function createParentDirectory(path: string): Promise<void> {
  return fs.mkdir(path.slice(0, path.lastIndexOf('/')));
}

async function writeBytes(path: string, bytes: Uint8Array): Promise<void> {
  await createParentDirectory(path);
  await fs.writeFile(path, toBase64(bytes), 'base64');
}

async function writeAtomically(path: string, bytes: Uint8Array): Promise<void> {
  // On iOS a write replaces a file atomically and a move does not. Android is the opposite.
  if (Platform.OS === 'ios') return writeBytes(path, bytes);
  const temporaryPath = `${path}.${createUuid()}.partial`;
  await moveWhenWritten(writeBytes(temporaryPath, bytes), temporaryPath, path);
}

/** Removes `temporaryPath` when the write or the move fails. */
async function moveWhenWritten<Result>(
  writePromise: Promise<Result>,
  temporaryPath: string,
  path: string,
): Promise<Result> {
  try {
    const result = await writePromise;
    await moveFile(temporaryPath, path);
    return result;
  } catch (error) {
    await removePath(temporaryPath);
    throw error;
  }
}

async function prepareDestination(sourcePath: string, destinationPath: string): Promise<void> {
  await createParentDirectory(destinationPath);
  // Android replaces an existing destination, whereas iOS rejects it.
  if (Platform.OS === 'ios' && (await fs.exists(sourcePath))) await removePath(destinationPath);
}

async function moveFile(sourcePath: string, destinationPath: string): Promise<void> {
  await prepareDestination(sourcePath, destinationPath);
  await fs.moveFile(sourcePath, destinationPath);
}

async function removePath(path: string): Promise<void> {
  if (await fs.exists(path)) await fs.unlink(path);
}

async function listDirectory(path: string): Promise<FileEntry[]> {
  const items = (await fs.exists(path)) ? await fs.readDir(path) : [];
  return items.map((item) => ({
    name: item.name,
    // On iOS, item.path resolves the /var symbolic link and so does not start with `path`.
    path: `${path}/${item.name}`,
    byteCount: item.size,
    isDirectory: item.isDirectory(),
    modifiedAtMs: item.mtime?.getTime() ?? 0,
  }));
}

async function downloadFile(url: string, path: string): Promise<{ byteCount: number }> {
  const temporaryPath = createTemporaryPath('download');
  const byteCount = await moveWhenWritten(downloadToPath(url, temporaryPath), temporaryPath, path);
  return { byteCount };
}
