import { promisify } from 'node:util';
import { gunzip, gzipSync } from 'node:zlib';
import type { EncodedMountainIndex } from '@hiking/domain/catalog';

export function compressIndex(index: EncodedMountainIndex): Buffer {
  return gzipSync(JSON.stringify(index));
}

/** Returns the index as UTF-8 JSON. */
export function decompressIndex(indexGzip: Buffer): Promise<Buffer> {
  return promisify(gunzip)(indexGzip);
}
