import { act, renderHook, screen } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';
import { BackHandler, Platform } from 'react-native';
import * as v from 'valibot';
import { FakeNetworkMonitor } from '../../../test/fakes';
import { enterText, pressButton } from '../../../test/user-actions';
import { createI18n } from '../../i18n/create-i18n';
import { ServicesContext } from '../../platform/services-context';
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
