import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

const createdDirectories: string[] = [];

/** Under Jest, the directory is removed after the last test of the file. */
export function createTemporaryDirectory(): string {
  const directory = mkdtempSync(join(tmpdir(), 'hiking-mobile-'));
  createdDirectories.push(directory);
  return directory;
}

export function removeTemporaryDirectories(): void {
  for (const directory of createdDirectories.splice(0)) {
    rmSync(directory, { recursive: true, force: true, maxRetries: 3 });
  }
}
