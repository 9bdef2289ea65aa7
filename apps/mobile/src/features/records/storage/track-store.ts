import {
  decodeTrackFile,
  encodeTrackFile,
  TRACK_FILE_CONTENT_TYPE,
  type SliceListener,
} from '@hiking/domain/record';
import type { TrackPoint } from '@hiking/domain/track';
import { getAccountDirectory } from '../../../database/account-directory';
import {
  downloadMedia,
  uploadMedia,
  type MediaTransferDependencies,
} from '../../../sync/media-transfer';
import { getRouteReliefDirectory } from '../../map/map-storage';
import { yieldToEventLoop } from './yield-to-event-loop';

const FILE_EXTENSION = '.jsonl.gz';

/** The track files of one account. On the server, a track is the media with its record's id. */
export class TrackStore {
  private readonly dependencies: MediaTransferDependencies;
  private readonly directory: string;
  private readonly reliefDirectory: string;
  private readonly downloadsByRecordId = new Map<string, Promise<void>>();

  constructor(userId: string, dependencies: MediaTransferDependencies) {
    this.dependencies = dependencies;
    this.directory = `${getAccountDirectory(dependencies.fileSystem, userId)}/tracks`;
    this.reliefDirectory = getRouteReliefDirectory(dependencies, userId);
  }

  async saveTrack(
    recordId: string,
    points: readonly TrackPoint[],
    onSlice: SliceListener = yieldToEventLoop,
  ): Promise<void> {
    const bytes = await encodeTrackFile(points, onSlice);
    await this.dependencies.fileSystem.writeBytes(this.getPath(recordId), bytes);
  }

  /** Downloads the track first when this phone's file is missing or damaged. */
  async loadTrack(recordId: string): Promise<TrackPoint[]> {
    await this.downloadMissingTrack(recordId);
    try {
      return await this.readTrack(recordId);
    } catch {
      await downloadMedia(this.dependencies, recordId, this.getPath(recordId));
      return this.readTrack(recordId);
    }
  }

  hasReadableTrack(recordId: string): Promise<boolean> {
    return this.readTrack(recordId).then(
      () => true,
      () => false,
    );
  }

  /** Also removes the relief images, which show the track. */
  async removeTrack(recordId: string): Promise<void> {
    await this.dependencies.fileSystem.removePath(this.getPath(recordId));
    await this.dependencies.fileSystem.removePath(`${this.reliefDirectory}/${recordId}`);
  }

  async listStoredRecordIds(): Promise<Set<string>> {
    const files = await this.dependencies.fileSystem.listDirectory(this.directory);
    return new Set(files.map((file) => file.name.replace(FILE_EXTENSION, '')));
  }

  async uploadTrack(recordId: string): Promise<void> {
    const path = this.getPath(recordId);
    const { length: byteCount } = await this.dependencies.fileSystem.readBytes(path);
    await uploadMedia(this.dependencies, {
      mediaId: recordId,
      path,
      contentType: TRACK_FILE_CONTENT_TYPE,
      byteCount,
    });
  }

  /** Concurrent calls share one download, so none replaces the file while another reads it. */
  downloadMissingTrack(recordId: string): Promise<void> {
    const download =
      this.downloadsByRecordId.get(recordId) ??
      this.downloadUnlessStored(recordId).finally(() => this.downloadsByRecordId.delete(recordId));
    this.downloadsByRecordId.set(recordId, download);
    return download;
  }

  private async readTrack(recordId: string): Promise<TrackPoint[]> {
    const bytes = await this.dependencies.fileSystem.readBytes(this.getPath(recordId));
    return decodeTrackFile(bytes, { onSlice: yieldToEventLoop });
  }

  private async downloadUnlessStored(recordId: string): Promise<void> {
    const path = this.getPath(recordId);
    if (await this.dependencies.fileSystem.exists(path)) return;
    await downloadMedia(this.dependencies, recordId, path);
  }

  private getPath(recordId: string): string {
    return `${this.directory}/${recordId}${FILE_EXTENSION}`;
  }
}
