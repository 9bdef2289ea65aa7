import { existsSync, mkdirSync, renameSync, writeFileSync } from 'node:fs';
import fs from 'node:fs/promises';
import { dirname, join } from 'node:path';
import type { FetchFunction } from '@hiking/api/client';
import { NetworkError } from '@hiking/api/errors';
import type { FileEntry, FileSystem, FileUpload } from '../src/platform/file-system';
import { fetchOffline } from './fakes';
import { createTemporaryDirectory } from './temporary-directory';

/** A FileSystem on a real temporary directory. Downloads and uploads go through `fetch`. */
export class NodeFileSystem implements FileSystem {
  readonly documentDirectory: string;
  readonly cacheDirectory: string;
  readonly noBackupDirectories = new Set<string>();
  freeByteCount = 64_000_000_000;
  private readonly fetch: FetchFunction;

  constructor({ rootDirectory = createTemporaryDirectory(), fetch = fetchOffline } = {}) {
    this.documentDirectory = join(rootDirectory, 'documents');
    this.cacheDirectory = join(rootDirectory, 'cache');
    this.fetch = fetch;
  }

  async exists(path: string) {
    return existsSync(path);
  }

  async readBytes(path: string) {
    return new Uint8Array(await fs.readFile(path));
  }

  readText(path: string) {
    return fs.readFile(path, 'utf8');
  }

  async writeBytes(path: string, bytes: Uint8Array) {
    await createParentDirectory(path);
    await fs.writeFile(path, bytes);
  }

  async appendBytes(path: string, bytes: Uint8Array) {
    await createParentDirectory(path);
    await fs.appendFile(path, bytes);
  }

  /** Synchronous, so that no other operation sees a partial file. */
  async writeText(path: string, text: string) {
    mkdirSync(dirname(path), { recursive: true });
    writeFileSync(`${path}.partial`, text);
    renameSync(`${path}.partial`, path);
  }

  async copyFile(sourcePath: string, destinationPath: string) {
    await createParentDirectory(destinationPath);
    await fs.copyFile(sourcePath, destinationPath);
  }

  async moveFile(sourcePath: string, destinationPath: string) {
    await createParentDirectory(destinationPath);
    await fs.rename(sourcePath, destinationPath);
  }

  removePath(path: string) {
    return fs.rm(path, { recursive: true, force: true });
  }

  async listDirectory(path: string) {
    const names = existsSync(path) ? await fs.readdir(path) : [];
    return Promise.all(names.map((name) => readFileEntry(path, name)));
  }

  async createNoBackupDirectory(path: string) {
    await fs.mkdir(path, { recursive: true });
    this.noBackupDirectories.add(path);
  }

  async getFreeByteCount() {
    return this.freeByteCount;
  }

  async getFileUri(path: string) {
    return `file://${path}`;
  }

  async downloadFile(url: string, path: string) {
    const { status, body } = await this.sendRequest(url);
    if (status !== 200) throw new NetworkError(`GET ${url} returned status ${status}`);
    await this.writeBytes(path, body);
    return { byteCount: body.length };
  }

  async uploadFile({ path, url, contentType }: FileUpload) {
    const { status, body } = await this.sendRequest(url, {
      method: 'PUT',
      headers: { 'content-type': contentType },
      body: await this.readBytes(path),
    });
    return { status, body: body.toString() };
  }

  private async sendRequest(url: string, init?: RequestInit) {
    try {
      const response = await this.fetch(url, init);
      return { status: response.status, body: Buffer.from(await response.arrayBuffer()) };
    } catch (error) {
      throw new NetworkError(`Request to ${url} failed`, { cause: error });
    }
  }
}

async function createParentDirectory(path: string) {
  await fs.mkdir(dirname(path), { recursive: true });
}

async function readFileEntry(directory: string, name: string): Promise<FileEntry> {
  const path = join(directory, name);
  const stats = await fs.stat(path);
  return {
    name,
    path,
    byteCount: stats.size,
    isDirectory: stats.isDirectory(),
    modifiedAtMs: stats.mtimeMs,
  };
}
