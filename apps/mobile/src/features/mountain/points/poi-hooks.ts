import type { Poi } from '@hiking/domain/catalog';
import type { LatLon } from '@hiking/domain/geo';
import Navigation from 'lucide-react-native/icons/navigation';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../../platform/services-context';
import { useOverlays } from '../../../ui';
import { useCatalogText } from '../../catalog/use-catalog-text';

/** A road navigation app can lead to these points, but not safely to those on the mountain. */
export function isRoadAccessible({ type }: Poi): boolean {
  return type === 'trailhead' || type === 'parking' || type === 'transit';
}

/** Falls back to the type's name for an unnamed point. */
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

/** Returns a function that names a point, and offers directions where a road leads to it. */
export function useDescribePoi(): (poi: Poi) => void {
  const { t } = useTranslation('mountain');
  const { showActionSheet, showToast } = useOverlays();
  const formatPoiName = useFormatPoiName();
  const openDirections = useOpenDirections();

  return useCallback(
    (poi) => {
      const name = formatPoiName(poi);
      const typeName = t(`points.types.${poi.type}`);
      if (!isRoadAccessible(poi)) {
        showToast({ title: name === typeName ? undefined : name, message: typeName });
        return;
      }
      const label = t('points.directions', { name });
      showActionSheet({
        title: typeName,
        actions: [{ label, icon: Navigation, onPress: () => openDirections(poi, name) }],
      });
    },
    [t, showActionSheet, showToast, formatPoiName, openDirections],
  );
}
