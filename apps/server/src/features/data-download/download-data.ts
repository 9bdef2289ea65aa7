import { UsageError } from '../../usage-error';
import { downloadElevationTiles } from './elevation-tiles';
import { downloadExtract, fetchRegion } from './geofabrik';
import type { DownloadContext } from './transfer';

type Download = (context: DownloadContext) => Promise<void>;

/** The extract comes last, so that an extract on disk always has its elevation tiles. */
export async function downloadRegion(context: DownloadContext, regionId: string): Promise<void> {
  const region = await fetchRegion(context, regionId);
  await downloadElevationTiles(context, region.boundaryRings);
  await downloadExtract(context, region);
}

/** Runs every download, even after one publisher fails, and returns the failure messages. */
export async function runDownloads(context: DownloadContext, downloads: Download[]) {
  const failureMessages: string[] = [];
  for (const download of downloads) {
    try {
      await download(context);
    } catch (error) {
      if (!(error instanceof UsageError)) throw error;
      failureMessages.push(error.message);
    }
  }
  return failureMessages;
}
