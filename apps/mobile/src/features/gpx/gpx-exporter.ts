import type { PolylinePoint } from '@hiking/domain/geo';
import { GPX_CONTENT_TYPE, toTrackPoints, writeGpx } from '@hiking/domain/gpx';
import { concatenateBytes, type HikeRecord } from '@hiking/domain/record';
import { strToU8, Zip, ZipDeflate } from 'fflate';
import type { Services } from '../../platform/services';
import type { TrackStore } from '../records/storage/track-store';
import { yieldToEventLoop } from '../records/storage/yield-to-event-loop';
import { getRecordFileStem, reserveFileName, toFileStem } from './file-names';

const ARCHIVE_FILE_NAME = 'hiking-map-gps-records.zip';
const DEFLATE_SLICE_BYTES = 64 * 1024;

export interface NamedPolyline {
  name: string;
  polyline: readonly PolylinePoint[];
}

interface GpxExporterDependencies extends Pick<Services, 'fileSystem' | 'shareSheet'> {
  trackStore: TrackStore;
}

async function addArchiveEntry(zip: Zip, fileName: string, text: string): Promise<void> {
  const bytes = strToU8(text);
  const entry = new ZipDeflate(fileName, { level: 1 });
  zip.add(entry);
  for (let offset = 0; offset < bytes.length; offset += DEFLATE_SLICE_BYTES) {
    const endOffset = offset + DEFLATE_SLICE_BYTES;
    entry.push(bytes.subarray(offset, endOffset), endOffset >= bytes.length);
    await yieldToEventLoop(endOffset / bytes.length);
  }
}

/** Writes GPX files to the cache directory and opens the share sheet for them. */
export class GpxExporter {
  private readonly dependencies: GpxExporterDependencies;

  constructor(dependencies: GpxExporterDependencies) {
    this.dependencies = dependencies;
  }

  async exportRecord(record: HikeRecord): Promise<void> {
    await this.shareGpx(getRecordFileStem(record), await this.writeRecordGpx(record));
  }

  async exportTrail({ name, polyline }: NamedPolyline): Promise<void> {
    const text = await writeGpx({ title: name, points: toTrackPoints(polyline) }, yieldToEventLoop);
    await this.shareGpx(toFileStem(name), text);
  }

  /** Shares one ZIP archive with a GPX file for each record. One track is in memory at a time. */
  async exportArchive(
    records: readonly HikeRecord[],
    { signal, onProgress }: { signal: AbortSignal; onProgress: (completedCount: number) => void },
  ): Promise<void> {
    const { fileSystem, shareSheet } = this.dependencies;
    const path = this.getPath(ARCHIVE_FILE_NAME);
    const chunks: Uint8Array[] = [];
    const zip = new Zip((error, chunk) => {
      if (error) throw error;
      chunks.push(chunk);
    });
    const appendChunks = () => fileSystem.appendBytes(path, concatenateBytes(chunks.splice(0)));
    const usedNames = new Set<string>();

    await fileSystem.writeBytes(path, new Uint8Array());
    for (const record of records) {
      const fileName = reserveFileName(getRecordFileStem(record), usedNames);
      await addArchiveEntry(zip, fileName, await this.writeRecordGpx(record));
      if (signal.aborted) return;
      await appendChunks();
      onProgress(usedNames.size);
    }
    zip.end();
    await appendChunks();
    await shareSheet.shareFile({ path, contentType: 'application/zip' });
  }

  private async writeRecordGpx({ id, title }: HikeRecord): Promise<string> {
    return writeGpx(
      { title, points: await this.dependencies.trackStore.loadTrack(id) },
      yieldToEventLoop,
    );
  }

  private async shareGpx(fileStem: string, text: string): Promise<void> {
    const path = this.getPath(`${fileStem}.gpx`);
    await this.dependencies.fileSystem.writeText(path, text);
    await this.dependencies.shareSheet.shareFile({ path, contentType: GPX_CONTENT_TYPE });
  }

  private getPath(fileName: string): string {
    return `${this.dependencies.fileSystem.cacheDirectory}/exports/${fileName}`;
  }
}
