import { render } from '@testing-library/react-native';
import { IOSReferenceFrame, SensorType, useAnimatedSensor } from 'react-native-reanimated';
import { setPlatform } from '../../../test/native-environment';
import { NativeOrientationSensor } from './NativeOrientationSensor';

jest.mock('react-native-reanimated', () => ({
  ...jest.requireActual('react-native-reanimated'),
  useAnimatedSensor: jest.fn(),
  useAnimatedReaction: (readValue, handleValue) => handleValue(readValue()),
}));

/** A quarter turn about the x axis, which raises the phone from its reference attitude. */
const UPRIGHT_ROTATION = { qw: Math.SQRT1_2, qx: Math.SQRT1_2, qy: 0, qz: 0 };

function renderSensor() {
  const reading = { set: jest.fn() };
  useAnimatedSensor.mockReturnValue({ sensor: { value: UPRIGHT_ROTATION } });
  render(<NativeOrientationSensor reading={reading} />);
  return reading;
}

test('requests the unadjusted rotation from magnetic north', () => {
  renderSensor();

  expect(useAnimatedSensor).toHaveBeenCalledWith(SensorType.ROTATION, {
    adjustToInterfaceOrientation: false,
    iosReferenceFrame: IOSReferenceFrame.XMagneticNorthZVertical,
  });
});

test.each([
  ['android', 0],
  ['ios', -90],
])('reads the rotation in the %s reference frame as heading %d', (os, expectedHeadingDeg) => {
  setPlatform(os);

  const reading = renderSensor();

  expect(reading.set.mock.lastCall[0].headingDeg).toBeCloseTo(expectedHeadingDeg);
});
