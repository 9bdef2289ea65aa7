import type { Bounds, LatLon } from '@hiking/domain/geo';
import type { ComponentType, ReactElement, Ref } from 'react';

/** A north-up camera. At `zoom` z, the world is TILE_SIZE_PX * 2^z points wide. */
export interface MapCamera {
  center: LatLon;
  zoom: number;
}

/** The whole view. `bounds.east` exceeds 180 when the view spans the antimeridian. */
export interface MapViewport extends MapCamera {
  bounds: Bounds;
}

export interface EdgePadding {
  top: number;
  right: number;
  bottom: number;
  left: number;
}

export interface MapTileOverlay {
  /** Contains `{z}`, `{x}` and `{y}`. Each tile is a 512 px image of a standard XYZ tile. */
  urlTemplate: string;
  /** Tiles are read from and written to `<cacheDirectory>/{z}/{x}/{y}`. */
  cacheDirectory: string;
  /** Android also requests lower zooms, so the source must answer them with a blank tile. */
  minZoom: number;
  /** Above this zoom, tiles are upscaled instead of requested. */
  maxNativeZoom: number;
  /** Draws cached tiles only, upscaling a cached ancestor of a missing tile. */
  isOffline: boolean;
}

export interface MapPolyline {
  id: string;
  /** Compared by identity: an unchanged array is not sent to the map again. */
  positions: readonly LatLon[];
  color: string;
  width: number;
  isDashed?: boolean;
  zIndex: number;
}

export interface MapMarker {
  id: string;
  position: LatLon;
  /** Static content of a fixed size, which the map rasterizes. It receives no touches. */
  content: ReactElement;
  /** Must change whenever `content` would render differently. */
  contentKey: string;
  width: number;
  height: number;
  /** The point of the content that lies on `position`, as fractions of its size. */
  anchor: { x: number; y: number };
  zIndex: number;
  accessibilityLabel: string;
  onPress?: () => void;
}

export interface MapViewHandle {
  moveCamera(camera: MapCamera, options: { isAnimated: boolean }): void;
}

export interface MapViewProps {
  ref?: Ref<MapViewHandle>;
  initialCamera: MapCamera;
  baseLayer: 'standard' | 'satellite';
  colorScheme: 'light' | 'dark';
  tileOverlay: MapTileOverlay | null;
  polylines: readonly MapPolyline[];
  markers: readonly MapMarker[];
  /** The height that overlays cover at the bottom; the base map's logo is drawn above it. */
  logoInsetBottom?: number;
  /** The handle works only after this call, which never comes when the native map fails. */
  onReady?: () => void;
  /** Called when the map becomes ready, for the target of a handle call, and when the camera stops. */
  onViewportChange?: (viewport: MapViewport) => void;
  /** Called when the user drags the map. */
  onPan?: () => void;
  onPress?: (position: LatLon) => void;
}

/** Fills its parent. */
export type MapView = ComponentType<MapViewProps>;
