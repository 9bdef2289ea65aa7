import type { User } from '@hiking/api/users';
import type { Clock } from '@hiking/domain/time';
import type { Database } from '../src/database/database';
import { findOrInsertUser, updateUser } from '../src/features/users/repository';

/** Returns "Sample hiker `number`", who signs in as sample-hiker-`number`@example.com. */
export async function findOrCreateSampleAccount(
  { database, clock }: { database: Database; clock: Clock },
  number: number,
): Promise<User> {
  const email = `sample-hiker-${number}@example.com`;
  const settings = { lang: 'en', units: 'metric', timeZone: 'Asia/Seoul' } as const;
  const { id } = await findOrInsertUser(database, email, settings, clock.getTimeMs());
  return updateUser(database, id, { displayName: `Sample hiker ${number}` });
}
