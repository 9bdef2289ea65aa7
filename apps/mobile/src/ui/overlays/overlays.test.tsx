import { act, fireEvent, render, renderHook, screen, within } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';
import { BackHandler, DeviceEventEmitter, Keyboard, Platform, ScrollView } from 'react-native';
import * as v from 'valibot';
import { FakeNetworkMonitor } from '../../../test/fakes';
import { enterText, pressButton } from '../../../test/user-actions';
import { createI18n } from '../../i18n/create-i18n';
import { ServicesContext } from '../../platform/services-context';
import { KeyboardInsetView } from '../layout/KeyboardInsetView';
import { OverlayProvider, useOverlays } from './OverlayProvider';

const i18n = createI18n('en');
const services = { networkMonitor: new FakeNetworkMonitor() };
const confirmation = { title: 'Delete this hike?', confirmLabel: 'Delete' };
const textPrompt = {
  title: 'Rename',
  label: 'Title',
  initialValue: 'Morning hike',
  schema: v.pipe(v.string(), v.nonEmpty()),
  invalidMessage: 'Enter a title.',
};

jest.replaceProperty(Platform, 'OS', 'android');
const addBackListener = jest.spyOn(BackHandler, 'addEventListener');

function Providers({ children }) {
  return (
    <ServicesContext value={services}>
      <I18nextProvider i18n={i18n}>
        <OverlayProvider>{children}</OverlayProvider>
      </I18nextProvider>
    </ServicesContext>
  );
}

/** Calls `openOverlay` with the overlays and returns its result. */
function renderOverlay(openOverlay) {
  const overlays = renderHook(useOverlays, { wrapper: Providers }).result.current;
  let result;
  act(() => {
    result = openOverlay(overlays);
  });
  return result;
}

function pressAndroidBack() {
  const [, listener] = addBackListener.mock.lastCall;
  act(() => void listener());
}

test.each([
  ['Delete', true],
  ['Cancel', false],
])('the %s button resolves a confirmation with %s', async (buttonName, expectedResult) => {
  const result = renderOverlay(({ requestConfirmation }) => requestConfirmation(confirmation));

  await pressButton(buttonName);

  expect(await result).toBe(expectedResult);
});

test('the Android back button cancels a confirmation', async () => {
  const result = renderOverlay(({ requestConfirmation }) => requestConfirmation(confirmation));

  pressAndroidBack();

  expect(await result).toBe(false);
});

test('a second dialog opens after the first one closes', async () => {
  renderOverlay(({ requestConfirmation, requestText }) => [
    requestConfirmation(confirmation),
    requestText(textPrompt),
  ]);
  expect(screen.queryByText('Rename')).toBeNull();

  await pressButton('Delete');

  expect(screen.getByText('Rename')).toBeOnTheScreen();
});

test('a text prompt shows its message for invalid text', async () => {
  renderOverlay(({ requestText }) => requestText(textPrompt));

  await enterText('Title', '');
  await pressButton('Save');

  expect(await screen.findByText('Enter a title.')).toBeOnTheScreen();
});

test('the Android back button does not discard edited text', async () => {
  renderOverlay(({ requestText }) => requestText(textPrompt));
  await enterText('Title', 'Sunrise hike');

  pressAndroidBack();

  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Sunrise hike');
});

test('a dialog dismisses the keyboard when it opens', () => {
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');

  renderOverlay(({ requestConfirmation }) => requestConfirmation(confirmation));

  expect(dismissKeyboard).toHaveBeenCalledTimes(1);
});

describe('a dialog that is higher than the screen', () => {
  function renderLongDialog() {
    renderOverlay(({ requestConfirmation }) => requestConfirmation(confirmation));
    const scrollView = screen.UNSAFE_getByType(ScrollView);
    fireEvent(scrollView, 'layout', { nativeEvent: { layout: { height: 400 } } });
    fireEvent(scrollView, 'contentSizeChange', 300, 700);
    return scrollView;
  }

  test('renders its actions outside the scrolling content', () => {
    const scrollView = renderLongDialog();

    expect(within(scrollView).queryByRole('button', { name: 'Delete' })).toBeNull();
  });

  test('indicates the overflow until the content is scrolled to its end', () => {
    const scrollView = renderLongDialog();
    expect(screen.getByTestId('overflow-indicator', { hidden: true })).toBeOnTheScreen();

    fireEvent.scroll(scrollView, { nativeEvent: { contentOffset: { y: 300 } } });

    expect(screen.queryByTestId('overflow-indicator', { hidden: true })).toBeNull();
  });
});

describe('KeyboardInsetView', () => {
  function emitKeyboardEvent(eventName, screenY) {
    act(() => DeviceEventEmitter.emit(eventName, { endCoordinates: { screenY } }));
  }

  function renderInsetView() {
    render(<KeyboardInsetView testID="inset" allowedOverlap={20} />);
    const view = screen.getByTestId('inset');
    fireEvent(view, 'layout', { nativeEvent: { layout: { y: 0, height: 800 } } });
    return view;
  }

  test('removes its padding when the keyboard closes', () => {
    const view = renderInsetView();
    emitKeyboardEvent('keyboardDidShow', 500);
    expect(view).toHaveStyle({ paddingBottom: 280 });

    emitKeyboardEvent('keyboardDidHide', 800);

    expect(view).toHaveStyle({ paddingBottom: 0 });
  });

  test('pads for a keyboard that opened before it mounted', () => {
    jest.spyOn(Keyboard, 'metrics').mockReturnValueOnce({ screenY: 500 });

    expect(renderInsetView()).toHaveStyle({ paddingBottom: 280 });
  });
});
