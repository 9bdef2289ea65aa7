import type { LatLon } from '@hiking/domain/geo';
import { toGroundPoint } from '@hiking/terrain/camera';
import {
  createOccluder,
  planFlight,
  type FlightTiming,
  type FlightViewport,
} from '@hiking/terrain/flight';
import { sampleSceneElevation, type Landform } from '@hiking/terrain/scene';
import type { TrailProfile } from '../trail-profile';
import type { FlightModel } from './frame-geometry';

/** Gives about 16 points between dots that lie across the view. */
const DOT_SPACING_PER_DISTANCE = 0.034;

interface FlightModelSource {
  landform: Landform;
  profile: TrailProfile;
  peaks: (LatLon & { labelWidth: number })[];
  timing: FlightTiming;
  viewport: FlightViewport;
  minLabelY: number;
}

export function createFlightModel(source: FlightModelSource): FlightModel {
  const { landform, profile, timing, viewport, minLabelY } = source;
  const sampleGround = (eastM: number, northM: number) =>
    sampleSceneElevation(landform, eastM, northM);
  const toScenePoint = (position: LatLon) => toGroundPoint(position, landform.origin, sampleGround);
  const points = profile.positions.map(toScenePoint);
  const flight = planFlight({ points, sampleGround, timing, viewport });
  const lastIndex = points.length - 1;
  const dotSpacingM = DOT_SPACING_PER_DISTANCE * Math.min(...flight.curves.distanceM);
  const dotStride = Math.max(1, Math.round((dotSpacingM * lastIndex) / profile.lengthM));

  return {
    flight,
    points,
    dotIndexes: [...points.keys()].filter((index) => (lastIndex - index) % dotStride === 0),
    peaks: source.peaks.map((peak) => ({
      point: toScenePoint(peak),
      labelWidth: peak.labelWidth,
    })),
    minLabelY,
    occluder: createOccluder(landform),
    sceneRadiusM: landform.layers.at(-1)!.radiusM,
  };
}
