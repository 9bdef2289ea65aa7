import {
  crewChannel,
  deletePositionEndpoint,
  reportPositionEndpoint,
  toFixReport,
} from '@hiking/api/crew-events';
import type { CrewSnapshot } from '@hiking/api/crews';
import type { LatLon } from '@hiking/domain/geo';
import type { OutboxOperation } from '../../../sync/outbox-entry';
import type { CrewSync } from './crew-sync';
import type { CrewDependencies } from './dependencies';

const uploadPositionOperation: OutboxOperation<{ crewId: string }> = {
  name: 'crew.uploadPosition',
  queue: 'position',
  isReplacing: true,
};

const MAX_UNACKNOWLEDGED_POSITION_COUNT = 20;

/**
 * Makes the server's position equal to the phone's: the latest fix, or none when sharing is off.
 * The outbox entry holds no position, so an upload that waited for a signal is never outdated.
 */
export class PositionUploader {
  /** The latest uploads that failed, which the server may still receive. */
  private unacknowledgedPositions: LatLon[] = [];

  constructor(
    private readonly dependencies: CrewDependencies & { sync: CrewSync },
    private readonly isSharing: () => boolean,
  ) {
    const { outbox, sync } = dependencies;
    outbox.registerHandler(uploadPositionOperation, ({ crewId }) =>
      sync.ignoreLostMembership(this.uploadPosition(crewId)),
    );
  }

  /** Never rejects. On a full disk, it tries once without the outbox. */
  async enqueueUpload(): Promise<void> {
    const { crewStore, database, outbox } = this.dependencies;
    const { crewId } = crewStore;
    if (crewId === null) return;
    await database
      .write((transaction) =>
        outbox.enqueue(transaction, uploadPositionOperation, crewId, { crewId }),
      )
      .catch(() => this.uploadPosition(crewId))
      .catch(() => undefined);
  }

  /**
   * Repeats the deletion when a failed upload has reached the server after it. The coordinates
   * distinguish that upload from those of another phone of the account.
   */
  deleteLatePosition(snapshot: CrewSnapshot | null, previousSnapshot: CrewSnapshot | null): void {
    const isOwn = ({ userId }: { userId: string }) => userId === this.dependencies.userId;
    const position = snapshot?.positions.find(isOwn);
    if (this.isSharing() || position === undefined) return;

    const isNew = position.t !== previousSnapshot?.positions.find(isOwn)?.t;
    const isFromThisPhone = this.unacknowledgedPositions.some(
      ({ lat, lon }) => lat === position.lat && lon === position.lon,
    );
    if (isNew && isFromThisPhone) void this.enqueueUpload();
  }

  private async uploadPosition(crewId: string): Promise<void> {
    const { api, clock, crewStore, deviceInfo, realtime } = this.dependencies;
    const battery = await deviceInfo.getBatteryState().catch(() => ({ levelPercent: null }));
    await crewStore.loading;
    if (crewId !== crewStore.crewId) return;

    const params = { crewId };
    if (!this.isSharing()) return api.request(deletePositionEndpoint, { params });

    const { ownFix, tracking } = crewStore.store.getState();
    if (ownFix === null) return;
    const body = {
      ...toFixReport(ownFix, clock.getTimeMs()),
      batteryPercent: battery.levelPercent === null ? null : Math.round(battery.levelPercent),
      progress: tracking?.progress ?? null,
    };
    try {
      if (realtime.isSubscribed(crewChannel, crewId))
        await realtime.sendCommand(crewChannel, crewId, body);
      else await api.request(reportPositionEndpoint, { params, body });
    } catch (error) {
      const positions = [...this.unacknowledgedPositions, ownFix];
      this.unacknowledgedPositions = positions.slice(-MAX_UNACKNOWLEDGED_POSITION_COUNT);
      throw error;
    }
  }
}
