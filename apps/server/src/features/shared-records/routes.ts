import {
  listSharedRecordsEndpoint,
  shareRecordEndpoint,
  unshareRecordEndpoint,
} from '@hiking/api/shared-records';
import type { FastifyInstance } from 'fastify';
import { registerEndpoint } from '../../http/register-endpoint';
import type { SharedRecordService } from './service';

export function registerSharedRecordRoutes(
  app: FastifyInstance,
  sharedRecords: SharedRecordService,
): void {
  registerEndpoint(app, listSharedRecordsEndpoint, async ({ userId, params }) => ({
    records: await sharedRecords.listRecords(userId, params.threadId),
  }));
  registerEndpoint(app, shareRecordEndpoint, ({ userId, params }) =>
    sharedRecords.shareRecord({ userId, ...params }),
  );
  registerEndpoint(app, unshareRecordEndpoint, ({ userId, params }) =>
    sharedRecords.unshareRecord({ userId, ...params }),
  );
}
