import { getBoundsAround, offsetPosition } from '@hiking/domain/geo';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { buildGrid, createCone } from '../../test/grids';
import { chooseMountainView, chooseRouteView, createGridSampler, projectPoint } from '../camera';
import { createScene } from '../scene';
import { createFrame, drapeLine, projectVisibleParts, renderScene } from '.';

const ORIGIN = { lat: 37, lon: 127 };
const SIZE = { width: 240, height: 160 };
const NORTHWARD_CAMERA = {
  eastM: 0,
  northM: -6000,
  elevationM: 900,
  headingDeg: 0,
  focalLength: 1,
  horizonFraction: 0.4,
};

const grid = buildGrid(getBoundsAround(ORIGIN, 8000), 161, createCone(ORIGIN));
const sampleCone = createGridSampler(grid, ORIGIN);
const scene = createScene({
  origin: ORIGIN,
  season: 'summer',
  sunAzimuthDeg: 270,
  layers: [{ grid, radiusM: 8000, sideLength: 161 }],
});
const frame = createFrame(SIZE);
renderScene(frame, scene, NORTHWARD_CAMERA, {
  nearDepthM: 500,
  hazeDepthM: 50_000,
  stepCount: 400,
});

const drapeOffsets = (offsets) =>
  drapeLine(
    scene,
    offsets.map(([eastM, northM]) => offsetPosition(ORIGIN, eastM, northM)),
  );

function getPixelIndexAt(eastM, northM) {
  const { x, y } = projectPoint(drapeOffsets([[eastM, northM]])[0], NORTHWARD_CAMERA, SIZE);
  return Math.floor(y) * SIZE.width + Math.floor(x);
}

describe('projectPoint', () => {
  test('puts south on the right of a camera that faces east', () => {
    const camera = { ...NORTHWARD_CAMERA, northM: 0, headingDeg: 90 };

    const point = projectPoint({ eastM: 1000, northM: -250, elevationM: 900 }, camera, SIZE);

    expect(point).toEqual({ x: expect.closeTo(180), y: 64, depthM: expect.closeTo(1000) });
  });
});

describe('renderScene', () => {
  test('paints every pixel', () => {
    expect(frame.pixels.every((pixel) => pixel >>> 24 === 255)).toBe(true);
  });

  test('stores the depth of the ground where projectPoint puts it', () => {
    expect(frame.depthsM[getPixelIndexAt(500, -1500)] / 4500).toBeCloseTo(1, 1);
  });

  test('stores an infinite depth for the sky', () => {
    expect(frame.depthsM[0]).toBe(Infinity);
  });

  test('lights the slope that faces the sun', () => {
    const getGreen = (eastM) => (frame.pixels[getPixelIndexAt(eastM, -1000)] >> 8) & 0xff;

    expect(getGreen(-1500)).toBeGreaterThan(getGreen(1500));
  });
});

describe('projectVisibleParts', () => {
  test('keeps a line in front of the mountain whole', () => {
    const line = drapeOffsets([
      [0, -2800],
      [300, -300],
    ]);

    const parts = projectVisibleParts(frame, NORTHWARD_CAMERA, line);

    expect(parts.map((part) => part.length)).toEqual([line.length]);
  });

  test('splits a line that passes behind the mountain', () => {
    const line = drapeOffsets([
      [-4200, 3000],
      [4200, 3000],
    ]);

    expect(projectVisibleParts(frame, NORTHWARD_CAMERA, line)).toHaveLength(2);
  });
});

describe('camera selection', () => {
  test('views a mountain through the gap in a surrounding ridge', () => {
    const sampleGround = (eastM, northM) => {
      const isOnRidge = Math.abs(Math.hypot(eastM, northM) - 4000) < 500;
      const isInEasternGap = eastM > Math.abs(northM);
      return isOnRidge && !isInEasternGap ? 1500 : sampleCone(eastM, northM);
    };

    const { camera } = chooseMountainView(1000, sampleGround, SIZE);

    expect(camera.eastM).toBeGreaterThan(Math.abs(camera.northM));
  });

  test('fits any route in the image', () => {
    const offset = fc.integer({ min: -30_000, max: 30_000 });
    const groundPoint = fc
      .tuple(offset, offset)
      .map(([eastM, northM]) => ({ eastM, northM, elevationM: sampleCone(eastM, northM) }));
    const isInImage = ({ x, y }) => x > 0 && x < SIZE.width && y > 0 && y < SIZE.height;

    fc.assert(
      fc.property(fc.array(groundPoint, { minLength: 1 }), (points) => {
        const { camera } = chooseRouteView(points, sampleCone, SIZE);
        return points.every((point) => isInImage(projectPoint(point, camera, SIZE)));
      }),
      { seed: 1, numRuns: 30 },
    );
  });
});
