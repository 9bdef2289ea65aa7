import { act, fireEvent, screen } from '@testing-library/react-native';

/** Waits for a button and presses it. It does not await the handler, which may open a dialog. */
export async function pressButton(name: string | RegExp) {
  const button = await screen.findByRole('button', { name });
  await act(async () => void fireEvent.press(button));
}

/** Waits for a field and replaces its text. */
export async function enterText(label: string, text: string) {
  const field = await screen.findByLabelText(label);
  await act(async () => void fireEvent.changeText(field, text));
}
