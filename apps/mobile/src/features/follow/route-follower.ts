import { buildReturnPolyline } from '@hiking/domain/route';
import type { Clock } from '@hiking/domain/time';
import { toPolyline } from '@hiking/domain/track';
import { createStore } from 'zustand/vanilla';
import type { Unsubscribe } from '../../platform/subscription';
import type { Recorder } from '../recording/recorder/recorder';
import type { RecordingRepository } from '../records/storage/recording-repository';
import type { FollowedRoute, FollowStorage } from './follow-storage';
import { RouteGuide, type Guidance } from './route-guide';

interface FollowerState {
  route: FollowedRoute | null;
  /** Null without a route, and until the first fix. */
  guidance: Guidance | null;
}

interface FollowerDependencies {
  clock: Clock;
  followStorage: FollowStorage;
  recorder: Recorder;
  recordingRepository: RecordingRepository;
}

/** Guides the hike in progress along a route. The route lasts until that hike ends. */
export class RouteFollower {
  readonly store = createStore<FollowerState>(() => ({ route: null, guidance: null }));

  private guide: RouteGuide | null = null;

  constructor(private readonly dependencies: FollowerDependencies) {}

  start(): Unsubscribe {
    return this.dependencies.recorder.store.subscribe((state, previous) => {
      if (state.recordId === previous.recordId) {
        if (state.track !== previous.track || state.status === 'paused') this.updateGuidance();
      } else if (state.recordId === null) {
        void this.stopFollowing();
      } else if (state.status === 'interrupted') {
        void this.restoreRoute(state.recordId);
      }
    });
  }

  /** Guidance starts at once. A rejection means only that the route would not survive a kill. */
  async followRoute(route: FollowedRoute): Promise<void> {
    const { clock, followStorage, recorder, recordingRepository } = this.dependencies;
    const { recordId } = recorder.store.getState();
    if (recordId === null || route.polyline.length === 0) return;
    this.activateRoute(route, new RouteGuide(route.polyline));
    await followStorage.saveEntry({ recordId, followedAt: clock.getTimeMs(), route });
    if (route.trailId !== null) await recordingRepository.setTrailId(recordId, route.trailId);
  }

  /** Follows the hiker's own track back to where the walk began. */
  async followTrackToStart(name: string): Promise<void> {
    const polyline = toPolyline(this.dependencies.recorder.computePath());
    if (polyline.length === 0) return;
    await this.followRoute({
      name,
      trailId: null,
      polyline: buildReturnPolyline(polyline),
      isReturn: true,
    });
  }

  async stopFollowing(): Promise<void> {
    this.guide = null;
    this.store.setState({ route: null, guidance: null });
    await this.dependencies.followStorage.removeEntry();
  }

  private async restoreRoute(recordId: string): Promise<void> {
    const { followStorage, recorder } = this.dependencies;
    const entry = await followStorage.loadEntry();
    const isStillNeeded = this.guide === null && recorder.store.getState().recordId === recordId;
    if (entry?.recordId !== recordId || !isStillNeeded) return;

    // Progress depends on the way walked so far, which the recorded path still holds.
    const guide = new RouteGuide(entry.route.polyline);
    for (const vertex of recorder.computePath()) {
      if (vertex.t !== null && vertex.t >= entry.followedAt) guide.addPosition(vertex, vertex.t);
    }
    this.activateRoute(entry.route, guide);
  }

  private activateRoute(route: FollowedRoute, guide: RouteGuide): void {
    this.guide = guide;
    this.store.setState({ route, guidance: null });
    this.updateGuidance();
  }

  private updateGuidance(): void {
    const { clock, recorder } = this.dependencies;
    const { track } = recorder.store.getState();
    const point = track.lastAcceptedPoint;
    if (this.guide === null || point === null || point.t === null) return;
    this.guide.addPosition(point, point.t);
    this.store.setState({ guidance: this.guide.computeGuidance(track, clock.getTimeMs()) });
  }
}
