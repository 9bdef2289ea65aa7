import { RADIANS_PER_DEGREE } from '@hiking/domain/geo';

/** A unit vector toward a light source. */
export interface LightDirection {
  east: number;
  north: number;
  up: number;
}

export function createLightDirection(azimuthDeg: number, altitudeDeg: number): LightDirection {
  const horizontal = Math.cos(altitudeDeg * RADIANS_PER_DEGREE);
  return {
    east: horizontal * Math.sin(azimuthDeg * RADIANS_PER_DEGREE),
    north: horizontal * Math.cos(azimuthDeg * RADIANS_PER_DEGREE),
    up: Math.sin(altitudeDeg * RADIANS_PER_DEGREE),
  };
}

/** Returns the cosine between `light` and the normal of ground with these slopes (rise over run). */
export function computeIncidence(
  light: LightDirection,
  eastSlope: number,
  northSlope: number,
): number {
  const normalLength = Math.sqrt(1 + eastSlope * eastSlope + northSlope * northSlope);
  return (light.up - eastSlope * light.east - northSlope * light.north) / normalLength;
}
