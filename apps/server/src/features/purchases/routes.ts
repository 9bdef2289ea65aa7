import {
  getMembershipEndpoint,
  receiveStoreNotificationEndpoint,
  submitPurchaseEndpoint,
} from '@hiking/api/purchases';
import type { FastifyInstance } from 'fastify';
import { registerEndpoint } from '../../http/register-endpoint';
import type { MembershipService } from './service';

// Each submission uses the operator's request quota at the store.
const MAX_SUBMISSIONS_PER_MINUTE = 20;

export function registerPurchaseRoutes(app: FastifyInstance, memberships: MembershipService): void {
  registerEndpoint(app, getMembershipEndpoint, ({ userId }) => memberships.getMembership(userId));

  registerEndpoint(
    app,
    submitPurchaseEndpoint,
    ({ userId, body }) => memberships.submitReceipt(userId, body.store, body.receipt),
    { config: { rateLimit: { max: MAX_SUBMISSIONS_PER_MINUTE } } },
  );

  registerEndpoint(app, receiveStoreNotificationEndpoint, ({ params, query, body }) =>
    memberships.receiveNotification(params.store, { body, secret: query.secret }),
  );
}
