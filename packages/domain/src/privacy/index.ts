import { offsetPosition, type LatLon } from '../geo';
import { computeDistanceToStepM } from '../route/step-distance';

/** Nothing this near either end of a track appears in a shared image or video. */
export const HIDDEN_END_RADIUS_M = 200;

/** Three cuts on one circle reveal its center, so the center is not the end of the track itself. */
const ZONE_OFFSET_M = 40;
const ZONE_RADIUS_M = HIDDEN_END_RADIUS_M + ZONE_OFFSET_M;

/** The direction comes from the last digits of `end`, which a viewer does not know. */
function getZoneCenter(end: LatLon): LatLon {
  const angleRad = (end.lat + end.lon) * 1e7;
  return offsetPosition(
    end,
    ZONE_OFFSET_M * Math.sin(angleRad),
    ZONE_OFFSET_M * Math.cos(angleRad),
  );
}

function crossesZone(from: LatLon, to: LatLon, center: LatLon): boolean {
  return computeDistanceToStepM(center, from, to) < ZONE_RADIUS_M;
}

/**
 * Removes every step near either end of `runs`, including later passes, and splits a run where
 * steps are missing. `runs` must be the whole track. The result may be empty.
 */
export function hideTrackEnds<Run extends { positions: readonly LatLon[] }>(
  runs: readonly Run[],
): Run[] {
  const allPositions = runs.flatMap((run) => run.positions);
  const centers = [...allPositions.slice(0, 1), ...allPositions.slice(-1)].map(getZoneCenter);

  return runs.flatMap((run) => {
    const parts: LatLon[][] = [];
    run.positions.forEach((position, index) => {
      const previous = run.positions[index - 1];
      if (previous && !centers.some((center) => crossesZone(previous, position, center))) {
        parts.at(-1)!.push(position);
      } else {
        parts.push([position]);
      }
    });
    return parts.filter((part) => part.length > 1).map((positions) => ({ ...run, positions }));
  });
}
