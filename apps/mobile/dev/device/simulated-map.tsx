import type { MapViewProps } from '../../src/platform/map-view';
import { PreviewMapView } from '../map/PreviewMapView';

/** While `isStalled` is true, a map that opens never becomes ready, as a native one may offline. */
export class SimulatedMap {
  isStalled = false;

  readonly MapView = (props: MapViewProps) =>
    this.isStalled ? null : <PreviewMapView {...props} />;
}
