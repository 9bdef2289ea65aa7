import path from 'node:path';
import { getSiblingDatabaseUrl, REPOSITORY_DIRECTORY, startStack } from '../../support/stack';

/** Keeps its database and tile cache between runs, because a real catalog is slow to import. */
export default function setUpScreenshots() {
  const isSample = !process.env.DATA_DIRECTORY;
  const name = isSample ? 'screenshots_sample' : 'screenshots';
  return startStack({
    isSample,
    serverEnvironment: { VIDEO_RENDERING: 'on', VIDEO_FRAME_RATE: '1' },
    databaseUrl: getSiblingDatabaseUrl(name),
    storageDirectory: path.join(REPOSITORY_DIRECTORY, 'storage', name),
  });
}
