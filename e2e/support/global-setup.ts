import { randomBytes } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { sql } from 'kysely';
import { getDatabaseName, runAdminQuery } from '../../apps/server/dev/postgres-admin';
import { getSiblingDatabaseUrl, startStack } from './stack';

/** Every run gets a new database that holds only the sample region. */
export default async function setUpE2e() {
  const databaseUrl = getSiblingDatabaseUrl(`e2e_${randomBytes(4).toString('hex')}`);
  const storageDirectory = await mkdtemp(path.join(tmpdir(), 'hiking-e2e-'));
  // The real plant model needs real photos. Without them, it is hidden and the sample one answers.
  if (!process.env.FIXTURE_DIRECTORY) process.env.DATA_DIRECTORY = storageDirectory;
  const stopStack = await startStack({ databaseUrl, storageDirectory, isSample: true });

  return async function tearDownE2e() {
    await stopStack();
    const databaseName = sql.id(getDatabaseName(databaseUrl));
    await runAdminQuery(databaseUrl, sql`drop database ${databaseName} with (force)`);
    await rm(storageDirectory, { recursive: true });
  };
}
