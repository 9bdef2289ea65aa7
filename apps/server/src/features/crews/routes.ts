import * as eventEndpoints from '@hiking/api/crew-events';
import * as endpoints from '@hiking/api/crews';
import type { FastifyInstance } from 'fastify';
import { WITHOUT_RATE_LIMIT } from '../../http/rate-limit';
import { registerEndpoint } from '../../http/register-endpoint';
import type { CrewServices } from './crew-services';

function registerMemberRoutes(app: FastifyInstance, { membership, reader }: CrewServices): void {
  registerEndpoint(app, endpoints.getActiveCrewEndpoint, async ({ userId }) => ({
    snapshot: await reader.findActiveSnapshot(userId),
  }));
  registerEndpoint(app, endpoints.listCrewsEndpoint, ({ userId }) => reader.listCrews(userId));
  registerEndpoint(app, endpoints.getCrewEndpoint, ({ userId, params }) =>
    reader.getCrew({ userId, ...params }),
  );
  registerEndpoint(app, endpoints.getCrewRouteEndpoint, ({ userId, params }) =>
    reader.getRoute({ userId, ...params }),
  );
  registerEndpoint(app, endpoints.joinCrewEndpoint, ({ userId, body, clientAddress }) =>
    membership.joinWithPin(userId, body.pin, clientAddress),
  );
  registerEndpoint(app, endpoints.acceptCrewInvitationEndpoint, ({ userId, params }) =>
    membership.acceptInvitation({ userId, ...params }),
  );
  registerEndpoint(app, endpoints.declineCrewInvitationEndpoint, ({ userId, params }) =>
    membership.declineInvitation({ userId, ...params }),
  );
  registerEndpoint(app, endpoints.leaveCrewEndpoint, ({ userId, params }) =>
    membership.leaveCrew({ userId, ...params }),
  );
}

function registerLeaderRoutes(app: FastifyInstance, { lifecycle, membership }: CrewServices): void {
  registerEndpoint(app, endpoints.createCrewEndpoint, ({ userId, params, body }) =>
    lifecycle.createCrew(userId, params.crewId, body),
  );
  registerEndpoint(app, endpoints.setCrewRouteEndpoint, ({ userId, params, body }) =>
    lifecycle.setRoute({ userId, ...params }, body.source),
  );
  registerEndpoint(app, endpoints.renewCrewPinEndpoint, ({ userId, params }) =>
    lifecycle.renewPin({ userId, ...params }),
  );
  registerEndpoint(app, endpoints.endCrewEndpoint, ({ userId, params }) =>
    lifecycle.endCrew({ userId, ...params }),
  );
  registerEndpoint(app, endpoints.setCrewLeaderEndpoint, ({ userId, params, body }) =>
    membership.transferLeadership({ userId, ...params }, body.memberId),
  );
  registerEndpoint(app, endpoints.removeCrewMemberEndpoint, ({ userId, params }) =>
    membership.removeMember({ userId, crewId: params.crewId }, params.memberId),
  );
}

function registerEventRoutes(app: FastifyInstance, crews: CrewServices): void {
  const { alerts, membership, positionWriter, reader } = crews;
  registerEndpoint(app, eventEndpoints.reportPositionEndpoint, async ({ userId, params, body }) => {
    await reader.checkAccess({ userId, ...params });
    await positionWriter.storePosition({ userId, ...params }, body);
  });
  registerEndpoint(app, eventEndpoints.deletePositionEndpoint, ({ userId, params }) =>
    membership.deletePosition({ userId, ...params }),
  );
  // Other requests must not cause an SOS to be refused. Alerts have ALERT_LIMIT instead.
  registerEndpoint(
    app,
    eventEndpoints.sendAlertEndpoint,
    ({ userId, params, body }) => alerts.sendAlert({ userId, ...params }, body),
    WITHOUT_RATE_LIMIT,
  );
  registerEndpoint(app, eventEndpoints.withdrawSosEndpoint, ({ userId, params }) =>
    alerts.withdrawSos({ userId, ...params }),
  );
  registerEndpoint(app, eventEndpoints.acknowledgeAlertEndpoint, ({ userId, params }) =>
    alerts.acknowledgeAlert({ userId, ...params }),
  );
}

export function registerCrewRoutes(app: FastifyInstance, crews: CrewServices): void {
  app.addHook('onListen', () => crews.positionBroadcaster.start());
  app.addHook('onClose', () => crews.positionBroadcaster.stop());
  app.addHook('onClose', () => crews.positionWriter.waitForOpenBatch());
  registerMemberRoutes(app, crews);
  registerLeaderRoutes(app, crews);
  registerEventRoutes(app, crews);
}
