import { routeGeometrySchema, type RouteGeometry } from '@hiking/api/crews';
import {
  computeRouteFlags,
  mergePositions,
  type CrewPosition,
  type RouteFlagsByUserId,
  type VersionedRoute,
} from '@hiking/domain/crew';
import { createRoute } from '@hiking/domain/route';
import * as v from 'valibot';
import { createStore } from 'zustand/vanilla';
import { getAccountDirectory } from '../../../database/account-directory';
import type { FileSystem } from '../../../platform/file-system';
import { readJsonFile, writeJsonFile } from '../../../platform/json-file';
import { coalesceRuns } from '../../../sync/coalesce-runs';
import { INITIAL_STATE, storedStateSchema, type QueuedAlert, type StoredState } from './crew-state';

type CrewRoute = RouteGeometry & VersionedRoute;

export interface CrewState extends StoredState {
  isLoaded: boolean;
  /** Null without a route, and until the current version is downloaded. */
  route: CrewRoute | null;
  /** The server's positions, with the user's own replaced by a newer fix of this phone. */
  positions: readonly CrewPosition[];
  routeFlags: RouteFlagsByUserId;
  /** An SOS that the outbox could not store, as on a full disk. */
  unstoredSos: QueuedAlert | null;
}

function listPositions(state: StoredState, userId: string): CrewPosition[] {
  const { snapshot, ownFix, tracking, clockOffsetMs, consent } = state;
  if (snapshot === null) return [];
  if (ownFix === null || consent !== 'granted') return snapshot.positions;
  const reportedPosition = snapshot.positions.find((position) => position.userId === userId);
  const ownPosition = {
    ...ownFix,
    userId,
    t: ownFix.t + clockOffsetMs,
    batteryPercent: reportedPosition?.batteryPercent ?? null,
    progress: tracking?.progress ?? null,
  };
  return mergePositions([...snapshot.positions, ownPosition]);
}

/** The active crew, kept in two files so that a launch without a network still shows it. */
export class CrewStore {
  readonly store = createStore<CrewState>(() => ({
    ...INITIAL_STATE,
    isLoaded: false,
    route: null,
    positions: [],
    routeFlags: new Map(),
    unstoredSos: null,
  }));

  readonly loading: Promise<void>;
  private readonly directory: string;
  private isStopped = false;

  private readonly saveState = coalesceRuns(() =>
    this.saveFile('crew.json', storedStateSchema, this.store.getState()),
  );

  private readonly saveRoute = coalesceRuns(() =>
    this.saveFile('crew-route.json', v.nullable(routeGeometrySchema), this.store.getState().route),
  );

  constructor(
    private readonly userId: string,
    private readonly fileSystem: FileSystem,
  ) {
    this.directory = getAccountDirectory(fileSystem, userId);
    this.loading = this.loadFiles();
  }

  get crewId(): string | null {
    return this.store.getState().snapshot?.crew.id ?? null;
  }

  /** Writes no further file, because the account's directory may be about to be deleted. */
  stop(): void {
    this.isStopped = true;
  }

  /** Publishes `changes` at once, and resolves when they are stored or have failed to be. */
  updateState(changes: Partial<StoredState>): Promise<void> {
    this.publishState(changes);
    return this.saveState();
  }

  /** For frequent changes, which the next `updateState` stores. */
  publishState(changes: Partial<CrewState>): void {
    const state = { ...this.store.getState(), ...changes };
    const crew = state.snapshot?.crew;
    const route = state.route?.version === crew?.route?.version ? state.route : null;
    const positions = listPositions(state, this.userId);
    const routeFlags =
      route && crew
        ? computeRouteFlags(route, positions, crew.ownerId, state.routeFlags)
        : new Map();
    this.store.setState({ ...state, route, positions, routeFlags });
  }

  setRoute(geometry: RouteGeometry): Promise<void> {
    this.publishState({ route: { ...geometry, ...createRoute(geometry.polyline) } });
    return this.saveRoute();
  }

  private async loadFiles(): Promise<void> {
    const { directory, fileSystem } = this;
    const [state, geometry] = await Promise.all([
      readJsonFile(fileSystem, `${directory}/crew.json`, storedStateSchema),
      readJsonFile(fileSystem, `${directory}/crew-route.json`, routeGeometrySchema),
    ]);
    const route = geometry && { ...geometry, ...createRoute(geometry.polyline) };
    this.publishState({ ...state, route, isLoaded: true });
  }

  private async saveFile(fileName: string, schema: v.GenericSchema, value: unknown): Promise<void> {
    if (this.isStopped) return;
    try {
      await writeJsonFile(this.fileSystem, `${this.directory}/${fileName}`, v.parse(schema, value));
    } catch {
      // On a full disk, the crew continues from memory and the next launch fetches it again.
    }
  }
}
