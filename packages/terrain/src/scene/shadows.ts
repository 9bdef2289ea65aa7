import { lerp } from '../math/interpolation';
import type { LightDirection } from '../shading/light';
import type { TerrainLayer } from './terrain-layer';

/**
 * Returns, for each sample, the elevation below which it is in shadow. One sweep away from the sun
 * lowers the previous line's shadow by the sun's slope.
 */
export function computeShadowElevations(layer: TerrainLayer, sun: LightDirection): Float32Array {
  const { columnCount: sideLength, spacingM, elevations } = layer;
  const columnAxis = { stride: 1, sunward: sun.east };
  const rowAxis = { stride: sideLength, sunward: -sun.north };
  const isColumnSweep = Math.abs(sun.east) > Math.abs(sun.north);
  const [sweepAxis, lineAxis] = isColumnSweep ? [columnAxis, rowAxis] : [rowAxis, columnAxis];

  const sweepStep = Math.sign(sweepAxis.sunward) * sweepAxis.stride;
  const lineStep = Math.sign(lineAxis.sunward) * lineAxis.stride;
  const lineFraction = Math.abs(lineAxis.sunward / sweepAxis.sunward);
  const dropM = (spacingM * sun.up) / Math.abs(sweepAxis.sunward);

  const shadowElevations = elevations.slice();
  for (let lineCount = 1; lineCount < sideLength; lineCount++) {
    const line = sweepAxis.sunward < 0 ? lineCount : sideLength - 1 - lineCount;
    for (let offset = 1; offset < sideLength - 1; offset++) {
      const index = line * sweepAxis.stride + offset * lineAxis.stride;
      const sunwardM = lerp(
        shadowElevations[index + sweepStep]!,
        shadowElevations[index + sweepStep + lineStep]!,
        lineFraction,
      );
      shadowElevations[index] = Math.max(elevations[index]!, sunwardM - dropM);
    }
  }
  return shadowElevations;
}
