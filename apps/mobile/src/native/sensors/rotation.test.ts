import { wrapDegrees } from '@hiking/domain/geo';
import fc from 'fast-check';
import { toCameraOrientation } from './rotation';

function buildRotation(axis, angleDeg) {
  const halfAngleRad = (angleDeg * Math.PI) / 360;
  return { w: Math.cos(halfAngleRad), x: 0, y: 0, z: 0, [axis]: Math.sin(halfAngleRad) };
}

function multiplyQuaternions(left, right) {
  return {
    w: left.w * right.w - left.x * right.x - left.y * right.y - left.z * right.z,
    x: left.w * right.x + left.x * right.w + left.y * right.z - left.z * right.y,
    y: left.w * right.y - left.x * right.z + left.y * right.w + left.z * right.x,
    z: left.w * right.z + left.x * right.y - left.y * right.x + left.z * right.w,
  };
}

/**
 * Moves a phone from its reference attitude, flat with the top edge towards `referenceHeadingDeg`:
 * turns it on the table, raises it, then turns it about the axis of its camera.
 */
function buildAttitude({ headingDeg, pitchDeg, rollDeg }, referenceHeadingDeg) {
  return [
    buildRotation('z', referenceHeadingDeg - headingDeg),
    buildRotation('x', 90 + pitchDeg),
    buildRotation('z', -rollDeg),
  ].reduce(multiplyQuaternions);
}

function buildAndroidReading(orientation) {
  const { w, x, y, z } = buildAttitude(orientation, 0);
  return { qw: w, qx: x, qy: z, qz: -y };
}

function buildIosReading(orientation) {
  // With the x axis, the right edge, towards north, the top edge points west.
  const { w, x, y, z } = buildAttitude(orientation, 270);
  return { qw: w, qx: x, qy: y, qz: z };
}

test.each([
  ['Android', buildAndroidReading],
  ['iOS', buildIosReading],
])('recovers the heading, pitch and roll from an %s reading', (platformName, buildReading) => {
  const orientations = fc.record({
    headingDeg: fc.integer({ min: 0, max: 359 }),
    pitchDeg: fc.integer({ min: -85, max: 85 }),
    rollDeg: fc.integer({ min: -180, max: 179 }),
  });

  fc.assert(
    fc.property(orientations, (expected) => {
      const orientation = toCameraOrientation(buildReading(expected), platformName === 'Android');
      for (const [name, expectedDeg] of Object.entries(expected)) {
        expect(wrapDegrees(orientation[name] - expectedDeg)).toBeCloseTo(0, 6);
      }
    }),
    { seed: 1, examples: [[{ headingDeg: 90, pitchDeg: 0, rollDeg: 0 }]] },
  );
});

test('returns null before the first reading', () => {
  expect(toCameraOrientation({ qw: 0, qx: 0, qy: 0, qz: 0 }, false)).toBeNull();
});
