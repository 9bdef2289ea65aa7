import { computeViewport, fitCameraToBounds } from './map-camera';

const SIZE = { width: 256, height: 512 };
const NO_PADDING = { top: 0, right: 0, bottom: 0, left: 0 };

test('fits bounds into the area above the bottom padding', () => {
  const bounds = { west: 0, south: 0, east: 0.1, north: 1 };

  const camera = fitCameraToBounds(bounds, SIZE, { ...NO_PADDING, bottom: SIZE.height / 2 });

  expect(computeViewport(camera, SIZE).bounds).toMatchObject({
    south: expect.closeTo(-1),
    north: expect.closeTo(1),
  });
});

test('limits the zoom for bounds of one point', () => {
  const bounds = { west: 127, south: 37, east: 127, north: 37 };

  expect(fitCameraToBounds(bounds, SIZE, NO_PADDING).zoom).toBe(17);
});
