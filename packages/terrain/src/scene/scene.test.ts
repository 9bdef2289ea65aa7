import { computeDistanceM, getBoundsAround } from '@hiking/domain/geo';
import { expect, test } from 'vitest';
import { buildGrid } from '../../test/grids';
import { runSteps } from '../steps';
import { buildLandform, createScene } from '.';
import { estimateSnowLineM, getRegionalPalette } from './climate';

test.each([
  ['Bukhansan', 37.7, 836, false],
  ['Seoraksan', 38.1, 1708, true],
  ['Hallasan', 33.4, 1947, true],
  ['Qixingshan', 25.2, 1120, false],
  ['Table Mountain', -34, 1085, false],
  ['Kosciuszko', -36.5, 2228, true],
  ['Ben Nevis', 56.8, 1345, true],
])(
  '%s, at latitude %d and %d m, is above the winter snow line: %s',
  (_name, lat, elevationM, expected) => {
    expect(elevationM > estimateSnowLineM('winter', lat)).toBe(expected);
  },
);

test.each([
  [25, true],
  [-41, true],
  [37, false],
])('the foliage at latitude %d keeps its summer color in autumn: %s', (lat, expected) => {
  const getFoliageColor = (season) => getRegionalPalette(season, lat).foliage;

  expect(getFoliageColor('autumn') === getFoliageColor('summer')).toBe(expected);
});

/** Returns a cone that rises from 50 m to 350 m. */
function buildHillSource(options) {
  const origin = { lat: 37, lon: 127 };
  const grid = buildGrid(getBoundsAround(origin, 1000), 65, (position) =>
    Math.max(50, 350 - 0.4 * computeDistanceM(origin, position)),
  );
  return {
    origin,
    sunAzimuthDeg: 270,
    layers: [{ grid, radiusM: 1000, sideLength: 129 }],
    skySize: { columnCount: 2, rowCount: 2 },
    ...options,
  };
}

function computeMeanBlue(options) {
  const [{ colors }] = createScene(buildHillSource(options)).layers;
  return colors.reduce((sum, color) => sum + ((color >> 16) & 0xff), 0) / colors.length;
}

test('isKnownForSnow covers a hill below the snow line in winter', () => {
  const bareBlue = computeMeanBlue({ season: 'winter' });

  expect(computeMeanBlue({ season: 'winter', isKnownForSnow: true })).toBeGreaterThan(
    1.5 * bareBlue,
  );
});

test('isKnownForSnow has no effect in autumn', () => {
  const bareBlue = computeMeanBlue({ season: 'autumn' });

  expect(computeMeanBlue({ season: 'autumn', isKnownForSnow: true })).toBe(bareBlue);
});

test('gullies change a 300 m hill by less than 5 m', () => {
  const source = buildHillSource({ season: 'summer' });
  const [{ elevations: smoothElevations }] = runSteps(buildLandform(source)).layers;

  const [{ elevations }] = createScene(source).layers;

  const changesM = elevations.map((elevationM, index) =>
    Math.abs(elevationM - smoothElevations[index]),
  );
  expect(Math.max(...changesM)).toBeLessThan(5);
});
