import { execFile } from 'node:child_process';
import { mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { writeGpx } from '@hiking/domain/gpx';
import { buildTrackPoints } from '@hiking/domain/test/track-builder';
import { expect, onTestFinished, test } from 'vitest';

const COMMAND_PATH = join(import.meta.dirname, '../src/cli/inspect-tracks.ts');

test('track:inspect prints a line for each file and exports the valid ones', async () => {
  const directory = await mkdtemp(join(tmpdir(), 'hiking-inspect-'));
  onTestFinished(() => rm(directory, { recursive: true }));
  const [missingPath, filePath, exportDirectory] = ['missing.gpx', 'walk.gpx', 'exports'].map(
    (name) => join(directory, name),
  );
  const text = await writeGpx({
    title: '북한산',
    points: buildTrackPoints([{ durationSec: 600, speedMps: 1 }]),
  });
  await writeFile(filePath, text);

  const nodeArguments = [
    '--import',
    'tsx',
    COMMAND_PATH,
    '--export',
    exportDirectory,
    missingPath,
    filePath,
  ];
  const { stdout } = await promisify(execFile)(process.execPath, nodeArguments);

  expect(
    stdout
      .trim()
      .split('\n')
      .map((line) => JSON.parse(line)),
  ).toEqual([
    { filePath: missingPath, error: expect.stringContaining('ENOENT') },
    {
      filePath,
      title: '북한산',
      pointCount: 601,
      segmentCount: 1,
      distanceM: expect.closeTo(600, -2),
      excludedDistanceM: 0,
      movingSec: expect.closeTo(600, -2),
      elevGainM: 0,
      maxAltM: 100,
    },
  ]);
  expect(await readFile(join(exportDirectory, 'walk.gpx'), 'utf8')).toBe(text);
});
