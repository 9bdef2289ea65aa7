export type MapLineKind =
  | 'path'
  | 'steps'
  | 'track'
  | 'footway'
  | 'majorRoad'
  | 'mediumRoad'
  | 'minorRoad'
  | 'serviceRoad'
  | 'railway'
  | 'river'
  | 'stream';

export type MapAreaKind = 'water' | 'forest' | 'rock' | 'builtUp';
export type MapFeatureKind = MapLineKind | MapAreaKind;

export interface MapFeature {
  kind: MapFeatureKind;
  /** Each line is `[lon, lat, lon, lat, ...]`. The lines of an area are rings, filled even-odd. */
  lines: number[][];
}
