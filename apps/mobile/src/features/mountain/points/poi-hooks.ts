import type { Poi } from '@hiking/domain/catalog';
import type { LatLon } from '@hiking/domain/geo';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../../platform/services-context';
import { useOverlays } from '../../../ui';
import { useCatalogText } from '../../catalog/use-catalog-text';

/** A road navigation app can lead to these points, but not safely to those on the mountain. */
export function isRoadAccessible({ type }: Poi): boolean {
  return type === 'trailhead' || type === 'parking' || type === 'transit';
}

/** A point without a name is called by its type. */
export function useFormatPoiName(): (poi: Poi) => string {
  const { t } = useTranslation('mountain');
  const { formatName } = useCatalogText();
  return useCallback((poi) => formatName(poi) || t(`points.types.${poi.type}`), [formatName, t]);
}

/** Returns a function that opens the phone's maps app with a route to `destination`. */
export function useOpenDirections(): (destination: LatLon, label: string) => void {
  const { externalApps } = useServices();
  const { showError } = useOverlays();
  return useCallback(
    ({ lat, lon }, label) => externalApps.openDirections({ lat, lon }, label).catch(showError),
    [externalApps, showError],
  );
}
