import type { RouteRun, RouteStyle } from '@hiking/terrain/route';
import type { MapPolyline } from '../../platform/map-view';
import type { ColorName, Theme } from '../../ui';

const ROUTE_WIDTH = 4.5;
const CASING_WIDTH_RATIO = 1.7;
const DASHED_WIDTH_RATIO = 0.7;

const COLOR_BY_STYLE: Record<RouteStyle, ColorName> = {
  planned: 'route',
  slow: 'speedSlow',
  medium: 'speedMedium',
  fast: 'speedFast',
  excluded: 'speedExcluded',
};

/** Returns a line and its white casing for each run. A recorded line lies above a planned one. */
export function buildRoutePolylines(
  id: string,
  runs: readonly RouteRun[],
  colors: Theme['colors'],
  width = ROUTE_WIDTH,
): MapPolyline[] {
  return runs.flatMap(({ style, positions }, runIndex): MapPolyline[] => {
    if (positions.length < 2) return [];
    const color = colors[COLOR_BY_STYLE[style]];
    const zIndex = style === 'planned' ? 2 : 4;
    const line = { id: `${id}/${runIndex}`, positions, color, width, zIndex };
    if (style === 'excluded')
      return [{ ...line, width: width * DASHED_WIDTH_RATIO, isDashed: true }];

    const casing = {
      id: `${line.id}/casing`,
      positions,
      color: colors.onBrand,
      width: width * CASING_WIDTH_RATIO,
      zIndex: zIndex - 1,
    };
    return [casing, line];
  });
}
