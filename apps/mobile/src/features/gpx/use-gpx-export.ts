import { isRetryableError } from '@hiking/api/errors';
import type { HikeRecord } from '@hiking/domain/record';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccountRuntime } from '../../runtime/runtime-context';
import { useOverlays } from '../../ui';
import type { GpxExporter, NamedPolyline } from './gpx-exporter';

function waitForAbort(signal: AbortSignal): Promise<void> {
  return new Promise((resolve) => signal.addEventListener('abort', () => resolve()));
}

/** Each function opens the share sheet or shows the failure; none rejects. */
export function useGpxExport() {
  const { t } = useTranslation('gpx');
  const { gpxExporter } = useAccountRuntime().records;
  const { showToast } = useOverlays();
  const [isExporting, setIsExporting] = useState(false);

  async function waitForExport(activeExport: Promise<void>): Promise<void> {
    setIsExporting(true);
    try {
      await activeExport;
    } catch (error) {
      const message = t(isRetryableError(error) ? 'export.trackMissing' : 'export.notSaved');
      showToast({ tone: 'danger', title: t('export.failed'), message });
    }
    setIsExporting(false);
  }

  return {
    isExporting,
    exportRecord: (record: HikeRecord) => waitForExport(gpxExporter.exportRecord(record)),
    exportTrail: (trail: NamedPolyline) => waitForExport(gpxExporter.exportTrail(trail)),
    // The exporter checks `signal` only between records, and a track download can take minutes.
    exportArchive: (...[records, options]: Parameters<GpxExporter['exportArchive']>) =>
      waitForExport(
        Promise.race([gpxExporter.exportArchive(records, options), waitForAbort(options.signal)]),
      ),
  };
}
