// Records until it is killed. Each output line is the number of fixes handed to the recorder.
import { randomUUID } from 'node:crypto';
import { writeSync } from 'node:fs';
import { offsetPosition } from '@hiking/domain/geo';
import { TRACK_ORIGIN } from '@hiking/domain/test/track-builder';
import { openAccountDatabase } from '../../src/database/open-account-database';
import { Recorder } from '../../src/features/recording/recorder/recorder';
import { PointRepository } from '../../src/features/records/storage/point-repository';
import { RecordingRepository } from '../../src/features/records/storage/recording-repository';
import { FakeClock } from '../fakes/clock';
import { FakeDeviceInfo } from '../fakes/device-info';
import { createSqliteAdapterFactory } from '../sqlite-adapter';

const STDOUT_DESCRIPTOR = 1;

async function recordUntilKilled(databaseDirectory, userId) {
  const clock = new FakeClock();
  const catalog = { findSummitsNear: () => [], waitUntilLoaded: async () => {} };
  const database = openAccountDatabase(userId, createSqliteAdapterFactory(databaseDirectory));
  const recordingRepository = new RecordingRepository({
    database,
    pointRepository: new PointRepository({ database, createUuid: randomUUID }),
    createUuid: randomUUID,
    deviceInfo: new FakeDeviceInfo(),
  });
  const recorder = new Recorder({ clock, catalog, recordingRepository });
  await recorder.loadUnfinishedHike();
  await recorder.startRecording();

  for (let fixCount = 1; ; fixCount++) {
    clock.advanceTime(1000);
    writeSync(STDOUT_DESCRIPTOR, `${fixCount}\n`);
    await recorder.addFix({
      ...offsetPosition(TRACK_ORIGIN, fixCount, 0),
      t: clock.timeMs,
      altM: 100,
      accM: 10,
    });
  }
}

void recordUntilKilled(...process.argv.slice(2));
