import type { FetchFunction } from '@hiking/api/client';
import { NetworkError } from '@hiking/api/errors';
import type { FileEntry, FileSystem } from '../../src/platform/file-system';

// Files live in the browser's origin private file system, so each profile has its own.

let pendingOperationCount = 0;

/** Resolves when no operation is running, and none has started as the continuation of another. */
export async function waitForFileOperations(): Promise<void> {
  do await new Promise((resolve) => setTimeout(resolve));
  while (pendingOperationCount > 0);
}

function trackOperation<Arguments extends unknown[], Result>(
  operation: (...args: Arguments) => Promise<Result>,
) {
  return (...args: Arguments) => {
    pendingOperationCount++;
    return operation(...args).finally(() => pendingOperationCount--);
  };
}

async function openDirectory(path: string, create: boolean): Promise<FileSystemDirectoryHandle> {
  let directory = await navigator.storage.getDirectory();
  for (const name of path.split('/').filter(Boolean)) {
    directory = await directory.getDirectoryHandle(name, { create });
  }
  return directory;
}

export function getFileName(path: string): string {
  return path.slice(path.lastIndexOf('/') + 1);
}

function openParentDirectory(path: string, create: boolean): Promise<FileSystemDirectoryHandle> {
  return openDirectory(path.slice(0, path.lastIndexOf('/')), create);
}

async function openFile(path: string, create: boolean): Promise<FileSystemFileHandle> {
  return (await openParentDirectory(path, create)).getFileHandle(getFileName(path), { create });
}

/** Returns a copy, because a File becomes unreadable once its entry is moved or rewritten. */
export async function readBlob(path: string): Promise<Blob> {
  const file = await (await openFile(path, false)).getFile();
  return new Blob([await file.arrayBuffer()], { type: file.type });
}

export async function writeBlob(path: string, blob: Blob): Promise<void> {
  const stream = await (await openFile(path, true)).createWritable();
  await stream.write(blob);
  await stream.close();
}

async function exists(path: string): Promise<boolean> {
  const results = await Promise.allSettled([openFile(path, false), openDirectory(path, false)]);
  return results.some(({ status }) => status === 'fulfilled');
}

async function removePath(path: string): Promise<void> {
  if (!(await exists(path))) return;
  const parentDirectory = await openParentDirectory(path, false);
  await parentDirectory.removeEntry(getFileName(path), { recursive: true });
}

async function copyFile(sourcePath: string, destinationPath: string): Promise<void> {
  await writeBlob(destinationPath, await readBlob(sourcePath));
}

async function moveFile(sourcePath: string, destinationPath: string): Promise<void> {
  await copyFile(sourcePath, destinationPath);
  await removePath(sourcePath);
}

async function listDirectory(path: string): Promise<FileEntry[]> {
  if (!(await exists(path))) return [];
  const entries: FileEntry[] = [];
  for await (const handle of (await openDirectory(path, false)).values()) {
    const file = handle instanceof FileSystemFileHandle ? await handle.getFile() : null;
    entries.push({
      name: handle.name,
      path: `${path}/${handle.name}`,
      byteCount: file?.size ?? 0,
      isDirectory: file === null,
      modifiedAtMs: file?.lastModified ?? 0,
    });
  }
  return entries;
}

export function createBrowserFileSystem(fetch: FetchFunction): FileSystem {
  function sendRequest(url: string, init?: RequestInit): Promise<Response> {
    return fetch(url, init).catch((cause: unknown) => {
      throw new NetworkError('File transfer received no response', { cause });
    });
  }

  return {
    documentDirectory: '/documents',
    cacheDirectory: '/cache',
    exists: trackOperation(exists),
    copyFile: trackOperation(copyFile),
    moveFile: trackOperation(moveFile),
    removePath: trackOperation(removePath),
    listDirectory,
    readBytes: async (path) => new Uint8Array(await (await readBlob(path)).arrayBuffer()),
    readText: async (path) => (await readBlob(path)).text(),
    writeBytes: trackOperation((path, bytes) => writeBlob(path, new Blob([bytes.slice()]))),
    writeText: trackOperation((path, text) => writeBlob(path, new Blob([text]))),
    getFileUri: async (path) => URL.createObjectURL(await readBlob(path)),
    async appendBytes(path, bytes) {
      const existingContent = (await exists(path)) ? await readBlob(path) : '';
      await writeBlob(path, new Blob([existingContent, bytes.slice()]));
    },
    async createNoBackupDirectory(path) {
      await openDirectory(path, true);
    },
    async getFreeByteCount() {
      const { quota = 0, usage = 0 } = await navigator.storage.estimate();
      return quota - usage;
    },
    async downloadFile(url, path) {
      const response = await sendRequest(url);
      if (response.status !== 200) {
        throw new NetworkError(`Download to ${path} returned status ${response.status}`);
      }
      const blob = await response.blob();
      await writeBlob(path, blob);
      return { byteCount: blob.size };
    },
    async uploadFile({ path, url, contentType }) {
      const response = await sendRequest(url, {
        method: 'PUT',
        headers: { 'content-type': contentType },
        body: await readBlob(path),
      });
      return { status: response.status, body: await response.text() };
    },
  };
}
