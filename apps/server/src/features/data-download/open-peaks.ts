import * as v from 'valibot';
import { writePeakFile } from './peak-file';
import { fetchJson, type DownloadContext } from './transfer';

const indexSchema = v.object({
  features: v.array(
    v.object({
      geometry: v.object({ coordinates: v.tuple([v.number(), v.number()]) }),
      properties: v.object({ name: v.string(), meters: v.optional(v.number()) }),
    }),
  ),
});

export async function downloadOpenPeaks(context: DownloadContext): Promise<void> {
  context.onProgress({ stage: 'Downloading Open Peaks', completedCount: 0, totalCount: 0 });
  const { features } = await fetchJson(context, context.sources.openPeaksUrl, indexSchema);
  const rows = features.map(({ geometry, properties }) => {
    const [lon, lat] = geometry.coordinates;
    return { source_id: '', name: properties.name, lat, lon, elevation_m: properties.meters };
  });
  await writePeakFile(context.outputDirectory, 'world-open-peaks.csv', rows);
}
