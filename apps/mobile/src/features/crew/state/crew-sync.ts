import { crewChannel, type CrewEvent } from '@hiking/api/crew-events';
import { getActiveCrewEndpoint, getCrewRouteEndpoint, type CrewSnapshot } from '@hiking/api/crews';
import { hasErrorCode } from '@hiking/api/errors';
import { MINUTE_MS, SECOND_MS } from '@hiking/domain/time';
import { ListenerSet, type Unsubscribe } from '../../../platform/subscription';
import { subscribeToReconnection } from '../../../runtime/sync-triggers';
import { coalesceRuns } from '../../../sync/coalesce-runs';
import {
  applyDeparture,
  applyEvent,
  applySnapshot,
  findMemberName,
  INITIAL_STATE,
} from './crew-state';
import type { CrewDependencies } from './dependencies';

export const POLL_INTERVAL_MS = 15 * SECOND_MS;
const ROUTE_TIMEOUT_MS = MINUTE_MS;

function listSenderIds(event: CrewEvent): string[] {
  if (event.type === 'positions') return event.positions.map(({ userId }) => userId);
  return event.type === 'alert' ? [event.alert.fromUserId] : [];
}

/** Keeps the CrewStore equal to the server: through the crew's channel, or else by polling. */
export class CrewSync {
  /** Called each time the crew's channel is subscribed. */
  readonly connectionListeners = new ListenerSet();

  /** Never rejects. `pollCrew` repeats a refresh that failed. */
  readonly refreshCrew = coalesceRuns(() => this.fetchSnapshot());

  readonly refreshRoute = coalesceRuns(() => this.fetchRoute().catch(() => undefined));

  /** The events that arrived during a refresh, and are therefore applied again to its result. */
  private concurrentEvents: CrewEvent[] | null = null;
  /** Increases when the user joins or leaves, which outdates a refresh in progress. */
  private membershipVersion = 0;
  private lastRefresh = { startedAt: -Infinity, hasFailed: false };
  private isExiting = false;
  private unsubscribeFromChannel: Unsubscribe | undefined;

  constructor(private readonly dependencies: CrewDependencies) {}

  start(): Unsubscribe {
    const { crewStore, networkMonitor } = this.dependencies;
    const subscriptions = [
      crewStore.store.subscribe(({ snapshot }, previous) => {
        if (snapshot?.crew.id !== previous.snapshot?.crew.id) this.followCrew(crewStore.crewId);
      }),
      subscribeToReconnection(networkMonitor, () => void this.refreshCrew()),
      () => this.followCrew(null),
    ];
    void this.refreshCrew();
    return () => subscriptions.forEach((unsubscribe) => unsubscribe());
  }

  /** Call it for each location fix too, because timers stop in the background. */
  pollCrew(): void {
    const { clock, crewStore, realtime } = this.dependencies;
    const { startedAt, hasFailed } = this.lastRefresh;
    const isDue = Math.abs(clock.getTimeMs() - startedAt) >= POLL_INTERVAL_MS;
    if (crewStore.crewId === null || !isDue) return;
    if (hasFailed || !realtime.isSubscribed(crewChannel, crewStore.crewId)) void this.refreshCrew();
    else void this.refreshRoute();
  }

  /** Adopts the response to a request that created or joined a crew. */
  async enterCrew(request: Promise<CrewSnapshot>): Promise<void> {
    try {
      const snapshot = await request;
      this.membershipVersion += 1;
      await this.storeSnapshot(snapshot, []);
      void this.refreshRoute();
    } catch (error) {
      // The user may be in a crew all the same: joined on another phone, or the response was lost.
      void this.refreshCrew();
      throw error;
    }
  }

  /** Clears the stored crew once a request that leaves or ends it succeeds. */
  async exitCrew(request: Promise<void>): Promise<void> {
    this.isExiting = true;
    try {
      await this.ignoreLostMembership(request);
      this.membershipVersion += 1;
      await this.dependencies.crewStore.updateState(INITIAL_STATE);
    } finally {
      this.isExiting = false;
    }
  }

  /** For a write that is obsolete once the crew has ended or the user was removed. */
  async ignoreLostMembership(request: Promise<unknown>): Promise<void> {
    try {
      await request;
    } catch (error) {
      const codes = ['notFound', 'gone', 'forbidden'] as const;
      if (!codes.some((code) => hasErrorCode(error, code))) throw error;
      void this.refreshCrew();
    }
  }

  handleEvent(crewId: string, event: CrewEvent): void {
    const { clock, crewStore } = this.dependencies;
    const state = crewStore.store.getState();
    if (state.snapshot?.crew.id !== crewId) return;

    this.concurrentEvents?.push(event);
    const clockOffsetMs =
      event.type === 'positions' ? event.serverTime - clock.getTimeMs() : state.clockOffsetMs;
    void crewStore.updateState({ snapshot: applyEvent(state.snapshot, event), clockOffsetMs });

    const hasUnknownSender = listSenderIds(event).some(
      (userId) => findMemberName(state, userId) === undefined,
    );
    if (event.type === 'changed' || hasUnknownSender) void this.refreshCrew();
  }

  private followCrew(crewId: string | null): void {
    this.unsubscribeFromChannel?.();
    this.unsubscribeFromChannel = undefined;
    if (crewId === null) return;

    const pollTimer = setInterval(() => this.pollCrew(), POLL_INTERVAL_MS);
    const unsubscribe = this.dependencies.realtime.subscribe(crewChannel, crewId, {
      onEvent: (event) => this.handleEvent(crewId, event),
      onSubscribed: () => {
        void this.refreshCrew();
        this.connectionListeners.emit();
      },
      onDenied: () => void this.refreshCrew(),
    });
    this.unsubscribeFromChannel = () => {
      clearInterval(pollTimer);
      unsubscribe();
    };
  }

  private async fetchSnapshot(): Promise<void> {
    const { api, clock, crewStore } = this.dependencies;
    await crewStore.loading;
    const { membershipVersion } = this;
    this.lastRefresh.startedAt = clock.getTimeMs();
    this.concurrentEvents = [];
    const response = await api.request(getActiveCrewEndpoint, {}).catch(() => null);
    const { concurrentEvents } = this;
    this.concurrentEvents = null;
    this.lastRefresh.hasFailed = response === null;
    if (response === null || membershipVersion !== this.membershipVersion) return;

    await this.storeSnapshot(response.snapshot, concurrentEvents);
    void this.refreshRoute();
  }

  private storeSnapshot(snapshot: CrewSnapshot | null, events: CrewEvent[]): Promise<void> {
    const { clock, crewStore, userId } = this.dependencies;
    const state = crewStore.store.getState();
    if (snapshot === null) {
      return crewStore.updateState(this.isExiting ? INITIAL_STATE : applyDeparture(state, userId));
    }
    const isSameCrew = snapshot.crew.id === crewStore.crewId;
    const currentSnapshot = isSameCrew ? events.reduce(applyEvent, snapshot) : snapshot;
    return crewStore.updateState(applySnapshot(state, currentSnapshot, clock.getTimeMs()));
  }

  private async fetchRoute(): Promise<void> {
    const { api, crewStore } = this.dependencies;
    const { snapshot, route } = crewStore.store.getState();
    if (!snapshot?.crew.route || route !== null) return;
    const params = { crewId: snapshot.crew.id };
    await crewStore.setRoute(
      await api.request(getCrewRouteEndpoint, { params }, { timeoutMs: ROUTE_TIMEOUT_MS }),
    );
  }
}
