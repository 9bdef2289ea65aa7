import { execFile } from 'node:child_process';
import { join } from 'node:path';
import { promisify } from 'node:util';

export const APP_DIRECTORY = join(import.meta.dirname, '../..');
export const WORKSPACE_ROOT = join(APP_DIRECTORY, '../..');
export const NODE_MODULES = join(WORKSPACE_ROOT, 'node_modules');
export const PLATFORMS = ['android', 'ios'];

/** Returns the standard output. */
export async function runCommand(command, ...args) {
  const options = { cwd: APP_DIRECTORY, maxBuffer: Infinity };
  return (await promisify(execFile)(command, args, options)).stdout;
}
