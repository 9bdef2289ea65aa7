import {
  decodeMountainIndex,
  encodeMountainIndex,
  estimateDurationMin,
  type Mountain,
  type Poi,
  type RegionTable,
  type Trail,
} from '../src/catalog';
import { offsetPosition, toLatLon, type PolylinePoint } from '../src/geo';

const SUMMIT_POSITION = { lat: 36, lon: 131 };

export function buildMountain(overrides: Partial<Mountain> = {}): Mountain {
  return {
    id: 'test-mountain',
    name: 'Test Mountain',
    names: {},
    summitName: null,
    countryCode: 'KR',
    ...SUMMIT_POSITION,
    summitElevM: 700,
    summitSupported: true,
    tags: [],
    fame: 10,
    trailCount: 0,
    ...overrides,
  };
}

/** By default, a 3 km line that climbs 600 m due north to the summit of `buildMountain()`. */
export function buildTrail(overrides: Partial<Trail> = {}): Trail {
  const defaultPolyline = Array.from({ length: 31 }, (_, pointIndex): PolylinePoint => {
    const { lat, lon } = offsetPosition(SUMMIT_POSITION, 0, (pointIndex - 30) * 100);
    return [lat, lon, 100 + pointIndex * 20];
  });
  const { polyline = defaultPolyline, distanceM = 3000, elevGainM = 600 } = overrides;
  return {
    id: 'test-trail',
    mountainId: 'test-mountain',
    forestTrailId: null,
    name: 'From Test Village',
    names: {},
    source: 'routed',
    shape: 'oneWay',
    reachesSummit: true,
    distanceM,
    elevGainM,
    estDurationMin: estimateDurationMin(distanceM, elevGainM),
    trailhead: toLatLon(polyline[0]!),
    popularity: 0,
    has3d: elevGainM !== null,
    previewPolyline: [polyline[0]!, polyline.at(-1)!],
    polyline,
    ...overrides,
  };
}

export function buildPoi(overrides: Partial<Poi> = {}): Poi {
  return {
    id: 'test-poi',
    mountainId: 'test-mountain',
    type: 'trailhead',
    name: 'Test Village',
    names: {},
    ...offsetPosition(SUMMIT_POSITION, 0, -3000),
    ...overrides,
  };
}

interface IndexOptions {
  trails?: Trail[];
  aliasesByMountainId?: Record<string, string[]>;
  regions?: RegionTable;
  version?: string;
}

export function buildEncodedMountainIndex(mountains: Mountain[], options: IndexOptions = {}) {
  const { trails = [], aliasesByMountainId = {}, version = 'test-version' } = options;
  const info = {
    version,
    mountainCount: mountains.length,
    trailCount: trails.length,
    poiCount: 0,
    countryCount: new Set(mountains.map((mountain) => mountain.countryCode)).size,
  };
  const entries = mountains.map((mountain) => ({
    mountain,
    aliases: aliasesByMountainId[mountain.id] ?? [],
    trails: trails.filter((trail) => trail.mountainId === mountain.id),
  }));
  return encodeMountainIndex(info, entries, options.regions);
}

export function buildMountainIndex(mountains: Mountain[], options: IndexOptions = {}) {
  return decodeMountainIndex(buildEncodedMountainIndex(mountains, options));
}
