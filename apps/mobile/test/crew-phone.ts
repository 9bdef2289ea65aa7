import { randomUUID } from 'node:crypto';
import * as eventEndpoints from '@hiking/api/crew-events';
import { getActiveCrewEndpoint, getCrewRouteEndpoint, leaveCrewEndpoint } from '@hiking/api/crews';
import { getChannelName } from '@hiking/api/realtime';
import { mergeAlerts, PIN_TTL_MS } from '@hiking/domain/crew';
import { offsetPosition } from '@hiking/domain/geo';
import { buildPolyline, TRACK_ORIGIN } from '@hiking/domain/test/track-builder';
import { listMemberViews } from '../src/features/crew/state/member-views';
import { createAppRuntime } from '../src/runtime/app-runtime';
import { addCleanup } from './cleanup';
import { FakeClock } from './fakes';
import { FakeApiServer } from './fakes/api-server';
import { createTestServices } from './test-services';
import { buildUser, storeSession } from './test-session';

const OWN_ID = buildUser().id;
export const MEMBER_ID = '00000000-0000-4000-8000-00000000000b';
const CREW_ID = '00000000-0000-4000-8000-0000000000c1';

/** 2 km north and back. */
const ROUTE_POLYLINE = buildPolyline([
  [0, 0],
  [0, 2000],
  [0, 0],
]);

function buildCrew(createdAt) {
  return {
    id: CREW_ID,
    name: 'Saturday club',
    pin: '482913',
    ownerId: OWN_ID,
    members: [
      { userId: OWN_ID, displayName: 'Hiker A' },
      { userId: MEMBER_ID, displayName: 'Hiker B' },
    ],
    active: true,
    createdAt,
    expiresAt: createdAt + PIN_TTL_MS,
    route: { version: 1, name: 'Ridge', names: {}, distanceM: 4000, outline: [] },
  };
}

/** The phone of Hiker A, who leads a crew with Hiker B, and the server that it connects to. */
export class CrewPhone {
  server = new FakeApiServer();
  serverClock = new FakeClock();
  services = createTestServices({ fetch: this.server.fetch });
  /** The server's state. `crew` is null once the user is no longer a member. */
  crew = buildCrew(this.serverClock.timeMs);
  positions = [];
  alerts = [];
  runtime;
  databaseAdapter;

  constructor() {
    const { server, services } = this;
    const { createDatabaseAdapter } = services;
    services.createDatabaseAdapter = (options) => {
      const adapter = createDatabaseAdapter(options);
      if ('outbox_entries' in options.schema.tables) this.databaseAdapter = adapter;
      return adapter;
    };
    server.setHandler(getActiveCrewEndpoint, () => ({ snapshot: this.buildSnapshot() }));
    server.setHandler(getCrewRouteEndpoint, () => ({
      crewId: CREW_ID,
      version: 1,
      polyline: ROUTE_POLYLINE,
    }));
    server.setHandler(leaveCrewEndpoint, () => void (this.crew = null));
    server.setHandler(eventEndpoints.reportPositionEndpoint, () => undefined);
    server.setHandler(eventEndpoints.deletePositionEndpoint, () => undefined);
    server.setHandler(eventEndpoints.acknowledgeAlertEndpoint, () => undefined);
    server.setHandler(eventEndpoints.sendAlertEndpoint, ({ url, body }) =>
      this.acceptAlert(url, { type: body.type }),
    );
    server.setHandler(eventEndpoints.withdrawSosEndpoint, ({ url }) =>
      this.acceptAlert(url, { withdrawnAt: this.serverClock.timeMs }),
    );
  }

  get account() {
    return this.runtime.accountStore.getState().account;
  }

  get state() {
    return this.account.crew.crewStore.store.getState();
  }

  get ownSos() {
    return this.account.crew.alerts.getOwnSos();
  }

  async launchApp() {
    await storeSession(this.services);
    this.runtime = await createAppRuntime(this.services);
    addCleanup(this.runtime.stop);
    await this.refreshCrew();
  }

  async restartApp() {
    await this.waitUntilIdle();
    this.runtime.stop();
    await this.launchApp();
  }

  async refreshCrew() {
    await this.account.crew.sync.refreshCrew();
    await this.account.crew.sync.refreshRoute();
    await this.waitUntilIdle();
  }

  async waitUntilIdle() {
    const { crew, database, outbox } = this.account;
    await database.write(() => undefined);
    await outbox.flush();
    await crew.crewStore.updateState({});
  }

  async setOnline(isOnline) {
    this.server.isReachable = isOnline;
    this.services.networkMonitor.setOnline(isOnline);
    await this.waitUntilIdle();
  }

  async setConsent(isGranted) {
    await this.account.crew.sharer.setConsent(isGranted);
    await this.waitUntilIdle();
  }

  async sendSos() {
    await this.account.crew.alerts.sendSos();
    await this.waitUntilIdle();
  }

  failDatabaseWrites() {
    this.databaseAdapter.batch = (_operations, callback) =>
      callback({ error: new Error('database or disk is full') });
  }

  advanceTime(durationMs) {
    this.serverClock.advanceTime(durationMs);
    this.services.clock.advanceTime(durationMs);
  }

  /** Delivers one fix at each distance north of the trailhead. */
  async emitFixesAtDistances(distancesM, intervalMs = 30_000) {
    for (const northM of distancesM) await this.emitFix({ northM, delayMs: intervalMs });
  }

  /** Delivers one fix at an offset from the trailhead, `delayMs` from now. */
  async emitFix({ eastM = 0, northM = 0, accM = 8, delayMs = 0 }) {
    this.advanceTime(delayMs);
    const position = offsetPosition(TRACK_ORIGIN, eastM, northM);
    const t = this.services.clock.timeMs;
    this.services.locationProvider.emitFix({ ...position, t, accM, altM: null });
    await this.waitUntilIdle();
  }

  /** Stores a current position on the server. */
  addMemberPosition(eastM, northM, userId = MEMBER_ID) {
    const fix = {
      ...offsetPosition(TRACK_ORIGIN, eastM, northM),
      accM: 8,
      t: this.serverClock.timeMs,
    };
    this.positions.push({ ...fix, userId, batteryPercent: 9, progress: null });
  }

  /** Returns an SOS of Hiker B, 400 m north of the trailhead. */
  buildAlert(overrides = {}) {
    const t = this.serverClock.timeMs;
    return {
      id: randomUUID(),
      crewId: CREW_ID,
      fromUserId: MEMBER_ID,
      type: 'sos',
      ...offsetPosition(TRACK_ORIGIN, 0, 400),
      accM: 8,
      fixedAt: t,
      t,
      sequenceNumber: this.alerts.length + 1,
      withdrawnAt: null,
      seenByUserIds: [],
      ...overrides,
    };
  }

  async connectSocket() {
    this.services.sockets.latestSocket.acceptConnection();
    await this.account.crew.sync.refreshCrew();
  }

  emitEvent(event) {
    const channel = getChannelName(eventEndpoints.crewChannel, CREW_ID);
    this.services.sockets.latestSocket.emitFrame({ type: 'event', channel, event });
  }

  listBodies(endpoint) {
    return this.server.getRequests(endpoint).map(({ body }) => body);
  }

  listMembers() {
    return listMemberViews(
      this.state,
      OWN_ID,
      this.services.clock.timeMs + this.state.clockOffsetMs,
    );
  }

  getMemberStatus() {
    return this.listMembers().find(({ userId }) => userId === MEMBER_ID).status;
  }

  buildSnapshot() {
    const { crew, positions, alerts, serverClock } = this;
    return crew && { crew, positions, alerts: mergeAlerts(alerts), serverTime: serverClock.timeMs };
  }

  acceptAlert({ pathname }, fields = {}) {
    const [, id] = pathname.match(/alerts\/([^/]+)/);
    this.alerts.push(this.buildAlert({ id, fromUserId: OWN_ID, ...fields }));
    return this.alerts.at(-1);
  }
}

export async function launchPhone() {
  const phone = new CrewPhone();
  await phone.launchApp();
  return phone;
}

export async function launchSharingPhone() {
  const phone = await launchPhone();
  await phone.setConsent(true);
  return phone;
}
