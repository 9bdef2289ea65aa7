import {
  deleteRecordEndpoint,
  listRecordChangesEndpoint,
  listRecordIdsEndpoint,
  saveRecordEndpoint,
  updateRecordEndpoint,
} from '@hiking/api/records';
import { computeIdChecksum } from '@hiking/domain/record';
import type { FastifyInstance } from 'fastify';
import type { Database } from '../../database/database';
import { registerEndpoint } from '../../http/register-endpoint';
import { listChanges } from './change-repository';
import { listRecordIds } from './repository';
import type { RecordService } from './service';

export function registerRecordRoutes(
  app: FastifyInstance,
  database: Database,
  records: RecordService,
): void {
  app.addHook('onClose', () => records.close());

  registerEndpoint(app, saveRecordEndpoint, ({ userId, params, body }) =>
    records.saveRecord(userId, params.recordId, body),
  );

  registerEndpoint(app, updateRecordEndpoint, ({ userId, params, body }) =>
    records.updateRecord(userId, params.recordId, body),
  );

  registerEndpoint(app, deleteRecordEndpoint, ({ userId, params }) =>
    records.deleteRecord(userId, params.recordId),
  );

  registerEndpoint(app, listRecordChangesEndpoint, ({ userId, query }) =>
    listChanges(database, userId, query.cursor),
  );

  registerEndpoint(app, listRecordIdsEndpoint, async ({ userId, query }) => {
    const recordIds = await listRecordIds(database, userId);
    return { recordIds: computeIdChecksum(recordIds) === query.checksum ? null : recordIds };
  });
}
