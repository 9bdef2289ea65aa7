import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, render, screen } from '@testing-library/react-native';
import { resetNativeEnvironment, setPlatform } from '../../test/native-environment';
import { renderSignedIn } from '../../test/render-app';
import { createTestServices } from '../../test/test-services';
import { pressButton } from '../../test/user-actions';
import { NativeDateTimePicker } from './NativeDateTimePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'SystemPicker',
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

/** 07:30 on October 18 in Seoul. */
const PICKED_DATE = new Date('2026-10-17T22:30Z');

const props = {
  mode: 'date',
  title: 'Date',
  value: '2026-10-17T09:00',
  timeZone: 'Asia/Seoul',
  minTimeMs: Date.UTC(2026, 9, 1),
  maxTimeMs: Date.UTC(2027, 9, 1),
  onConfirm: jest.fn(),
  onCancel: jest.fn(),
};

beforeEach(resetNativeEnvironment);

describe('on Android', () => {
  function openDialog(mode = 'date') {
    render(<NativeDateTimePicker {...props} mode={mode} />);
    return DateTimePickerAndroid.open.mock.lastCall[0];
  }

  test('shows value in timeZone', () => {
    expect(openDialog()).toMatchObject({
      value: new Date('2026-10-17T00:00Z'),
      timeZoneName: 'Asia/Seoul',
    });
  });

  test.each([
    ['date', new Date(props.minTimeMs)],
    ['time', undefined],
  ])('in %s mode, minimumDate is %p', (mode, expectedDate) => {
    expect(openDialog(mode).minimumDate).toEqual(expectedDate);
  });

  test('confirms the wall-clock time in timeZone', () => {
    openDialog().onValueChange({}, PICKED_DATE);

    expect(props.onConfirm).toHaveBeenCalledWith('2026-10-18T07:30');
  });

  test.each(['onDismiss', 'onError'])('maps %s to a cancellation', (callbackName) => {
    openDialog()[callbackName]();

    expect(props.onCancel).toHaveBeenCalled();
  });

  test('closes the dialog when it unmounts', () => {
    openDialog();

    screen.unmount();

    expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith('date');
  });
});

test('on iOS, Done confirms the last picked value', async () => {
  setPlatform('ios');
  await renderSignedIn(<NativeDateTimePicker {...props} />, createTestServices());
  await act(async () =>
    screen.UNSAFE_getByType('SystemPicker').props.onValueChange({}, PICKED_DATE),
  );

  await pressButton('Done');

  expect(props.onConfirm.mock.calls).toEqual([['2026-10-18T07:30']]);
});
