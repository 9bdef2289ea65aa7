import {
  addOfflineUseEndpoint,
  consumeUseEndpoint,
  getQuotaStatusEndpoint,
} from '@hiking/api/quotas';
import type { FastifyInstance } from 'fastify';
import { registerEndpoint } from '../../http/register-endpoint';
import type { QuotaService } from './service';

export function registerQuotaRoutes(app: FastifyInstance, quotas: QuotaService): void {
  registerEndpoint(app, getQuotaStatusEndpoint, ({ userId }) => quotas.getStatus(userId));

  registerEndpoint(app, consumeUseEndpoint, async ({ userId, body }) => {
    // The phone reports a use after it has succeeded there, so there is no operation to run.
    await quotas.runWithQuota({ userId, ...body }, () => Promise.resolve());
    return quotas.getStatus(userId);
  });

  registerEndpoint(app, addOfflineUseEndpoint, async ({ userId, body }) => {
    await quotas.addOfflineUse(userId, body);
    return quotas.getStatus(userId);
  });
}
