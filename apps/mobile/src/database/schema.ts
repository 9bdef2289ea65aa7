import { appSchema } from '@nozbe/watermelondb';
import { schemaMigrations } from '@nozbe/watermelondb/Schema/migrations';
import { albumsTable } from '../features/albums/tables';
import { galleryPhotosTable } from '../features/gallery/tables';
import { meetupsTable } from '../features/meetups/meetup-storage';
import { MESSAGE_TABLES } from '../features/messages/storage/tables';
import { blockedUsersTable } from '../features/moderation/tables';
import { plantsTable } from '../features/plants/storage/tables';
import { RECORD_TABLES } from '../features/records/storage/tables';
import { outboxTable } from '../sync/outbox-entry';

const TABLES = [
  outboxTable,
  blockedUsersTable,
  albumsTable,
  meetupsTable,
  galleryPhotosTable,
  plantsTable,
  ...MESSAGE_TABLES,
  ...RECORD_TABLES,
];

/** A change to a released table needs a higher version and a step in `migrations`. */
export const schema = appSchema({ version: 1, tables: TABLES.map((table) => table.schema) });

/** WatermelonDB erases a database that these steps cannot bring to `schema.version`. */
export const migrations = schemaMigrations({ migrations: [] });

export const modelClasses = TABLES.map((table) => table.modelClass);
