import { existsSync } from 'node:fs';
import path from 'node:path';

/** In order of preference: the headless shell starts a profile with a quarter less CPU time. */
const EXECUTABLE_NAMES = [
  'chromium-headless-shell',
  'chromium',
  'chromium-browser',
  'google-chrome',
];

export function findChromiumPath() {
  const directories = (process.env.PATH ?? '').split(path.delimiter);
  const candidatePaths = EXECUTABLE_NAMES.flatMap((name) =>
    directories.map((directory) => path.join(directory, name)),
  );
  const executablePath = process.env.CHROMIUM_PATH ?? candidatePaths.find(existsSync);
  if (!executablePath)
    throw new Error('Chromium is not on PATH; set CHROMIUM_PATH to its executable');
  return executablePath;
}
