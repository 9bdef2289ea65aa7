import * as v from 'valibot';
import type { FileSystem } from './file-system';

/** Returns null for a file that is missing, truncated or in another format. */
export async function readJsonFile<Value>(
  fileSystem: FileSystem,
  path: string,
  schema: v.GenericSchema<unknown, Value>,
): Promise<Value | null> {
  try {
    return v.parse(schema, JSON.parse(await fileSystem.readText(path)));
  } catch {
    return null;
  }
}

export function writeJsonFile(fileSystem: FileSystem, path: string, value: unknown): Promise<void> {
  return fileSystem.writeText(path, JSON.stringify(value));
}
