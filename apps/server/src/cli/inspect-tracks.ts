import { mkdir, readFile, stat, writeFile } from 'node:fs/promises';
import { basename, resolve } from 'node:path';
import { parseArgs } from 'node:util';
import { parseGpx, writeGpx, type GpxTrack } from '@hiking/domain/gpx';
import { analyzeTrack } from '@hiking/domain/track';
import { UsageError } from '../usage-error';
import { runCommand } from './run-command';

const USAGE = 'Usage: npm run track:inspect -- [--export DIRECTORY] FILE...';

function parseArguments(): { filePaths: string[]; exportDirectory?: string } {
  try {
    const { values, positionals } = parseArgs({
      options: { export: { type: 'string' } },
      allowPositionals: true,
    });
    return { filePaths: positionals, exportDirectory: values.export };
  } catch (error) {
    throw new UsageError(`${(error as Error).message}\n${USAGE}`);
  }
}

async function exportTrack(
  track: GpxTrack,
  filePath: string,
  exportDirectory: string,
): Promise<void> {
  const exportPath = resolve(exportDirectory, basename(filePath));
  if (exportPath === resolve(filePath))
    throw new Error(`--export would overwrite the input file ${filePath}`);
  await mkdir(exportDirectory, { recursive: true });
  await writeFile(exportPath, await writeGpx(track));
}

async function inspectFile(filePath: string, exportDirectory: string | undefined) {
  const track = await parseGpx({
    name: basename(filePath),
    getByteCount: async () => (await stat(filePath)).size,
    readBytes: () => readFile(filePath),
  });
  if (exportDirectory !== undefined) await exportTrack(track, filePath, exportDirectory);

  const { title, points } = track;
  const { distanceM, excludedDistanceM, movingSec, elevGainM, maxAltM } =
    analyzeTrack(points).stats;
  const segmentCount = new Set(points.map((point) => point.segmentIndex)).size;
  return {
    title,
    pointCount: points.length,
    segmentCount,
    distanceM,
    excludedDistanceM,
    movingSec,
    elevGainM,
    maxAltM,
  };
}

runCommand(async () => {
  const { filePaths, exportDirectory } = parseArguments();
  if (filePaths.length === 0) throw new UsageError(USAGE);

  for (const filePath of filePaths) {
    const result = await inspectFile(filePath, exportDirectory).catch((error: Error) => ({
      error: error.message,
    }));
    console.log(JSON.stringify({ filePath, ...result }));
  }
});
