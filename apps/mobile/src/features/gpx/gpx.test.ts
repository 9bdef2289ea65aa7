import { parseGpx } from '@hiking/domain/gpx';
import { buildTrackPoints, TRACK_STARTED_AT } from '@hiking/domain/test/track-builder';
import { DAY_MS } from '@hiking/domain/time';
import { unzipSync } from 'fflate';
import { buildPickedDocument } from '../../../test/fakes';
import { buildGpxFile, launchRecordPhone, SUMMIT, SUMMIT_POINTS } from '../../../test/record-phone';
import { toFileStem } from './file-names';

function readSharedFile({ services }) {
  return services.fileSystem.readBytes(services.shareSheet.sharedFiles.at(-1).path);
}

describe('import', () => {
  test('creates an imported hike with its summit', async () => {
    const { importTrack } = await launchRecordPhone();

    expect(await importTrack()).toMatchObject({
      title: 'Ridge walk',
      source: 'imported',
      startedAt: TRACK_STARTED_AT,
      summitIds: [SUMMIT.id],
    });
  });

  test.each([
    ['no times', null],
    ['one time on every point', TRACK_STARTED_AT],
  ])('creates a route from a track with %s', async (_description, t) => {
    const { importFiles } = await launchRecordPhone();

    const results = await importFiles([
      await buildGpxFile(SUMMIT_POINTS.map((point) => ({ ...point, t }))),
    ]);

    expect(results).toMatchObject([
      { outcome: 'route', record: { startedAt: null, summitIds: [] } },
    ]);
  });

  test.each([
    ['track', 'Test Mountain morning hike'],
    ['2013-07-06T14:59:00Z', 'Test Mountain morning hike'],
    ['Track to the lake', 'Track to the lake'],
  ])('gives a hike named %j the title %j', async (trackName, expectedTitle) => {
    const { importTrack } = await launchRecordPhone();

    expect((await importTrack(SUMMIT_POINTS, trackName)).title).toBe(expectedTitle);
  });

  test('gives each of 300 files a result', async () => {
    const { importFiles, recordRepository } = await launchRecordPhone();
    const buildDayFile = (_value, dayIndex) =>
      buildGpxFile(
        buildTrackPoints([{ durationSec: 120, speedMps: 1 }], {
          intervalSec: 30,
          startedAt: TRACK_STARTED_AT - dayIndex * DAY_MS,
        }),
      );
    const validFiles = await Promise.all(Array.from({ length: 286 }, buildDayFile));
    const files = [
      ...Array(3).fill(buildPickedDocument('corrupt.gpx', '<gpx><trk>')),
      buildPickedDocument('large.gpx', new Uint8Array(12_000_000)),
      ...validFiles,
      ...validFiles.slice(0, 10),
    ];

    const results = await importFiles(files);

    const reasons = results
      .map((result) => result.failure ?? result.outcome)
      .filter((reason) => reason !== 'hike');
    expect(reasons).toEqual([
      ...Array(3).fill('malformed'),
      'tooLarge',
      ...Array(10).fill('duplicate'),
    ]);
    expect(await recordRepository.listRecords()).toHaveLength(286);
  });

  test('reports a file of an earlier batch as a duplicate', async () => {
    const { importFiles, importTrack } = await launchRecordPhone();
    const record = await importTrack();

    expect(await importFiles([await buildGpxFile()])).toMatchObject([
      { outcome: 'duplicate', record },
    ]);
  });

  test('accepts a file again after its record was deleted', async () => {
    const { importFiles, importTrack, recordRepository } = await launchRecordPhone();
    await recordRepository.deleteRecord((await importTrack()).id);

    expect(await importFiles([await buildGpxFile()])).toMatchObject([{ outcome: 'hike' }]);
  });

  test('reports a full disk and creates no record', async () => {
    const { importFiles, recordRepository, services } = await launchRecordPhone();
    services.fileSystem.writeBytes = () => Promise.reject(new Error('ENOSPC'));

    expect(await importFiles([await buildGpxFile()])).toMatchObject([{ failure: 'notSaved' }]);
    expect(await recordRepository.listRecords()).toEqual([]);
  });

  test('cancelImport skips the files after the current one', async () => {
    const { importFiles, gpxImporter } = await launchRecordPhone();
    const file = await buildGpxFile();

    const activeImport = importFiles([file, file, file]);
    gpxImporter.cancelImport();

    expect(await activeImport).toHaveLength(1);
  });
});

describe('export', () => {
  test('keeps the points that the statistics reject', async () => {
    const phone = await launchRecordPhone();
    const points = SUMMIT_POINTS.map((point, index) => ({
      ...point,
      accM: null,
      ...(index === 5 && { lat: 0, lon: 0 }),
    }));

    await phone.gpxExporter.exportRecord(await phone.importTrack(points));

    expect(await parseGpx(buildPickedDocument('a.gpx', await readSharedFile(phone)))).toEqual({
      title: 'Ridge walk',
      points,
    });
  });

  test('gives records with the same date and title distinct names in the archive', async () => {
    const phone = await launchRecordPhone();
    const records = [
      await phone.importTrack(SUMMIT_POINTS, '북한산'),
      await phone.importTrack(SUMMIT_POINTS.slice(1), '북한산'),
    ];

    await phone.gpxExporter.exportArchive(records, {
      signal: new AbortController().signal,
      onProgress: () => {},
    });

    expect(Object.keys(unzipSync(await readSharedFile(phone)))).toEqual([
      '2026-10-17 북한산.gpx',
      '2026-10-17 북한산 (2).gpx',
    ]);
  });

  test.each([
    ['../../secret', 'secret'],
    ['A/B: 100% #1?', 'A B 100 1'],
    ['???', 'track'],
  ])('makes the title %j the file name %j', (title, expectedStem) => {
    expect(toFileStem(title)).toBe(expectedStem);
  });
});
