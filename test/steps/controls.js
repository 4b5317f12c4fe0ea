// Each step takes the last match, which is the one in the topmost sheet or dialog.
import { fireEvent, screen, waitFor } from '@testing-library/react-native';

export function findButton(name) {
  return screen.findByRole('button', { name });
}

async function pressByRole(role, name) {
  await fireEvent.press((await screen.findAllByRole(role, { name, disabled: false })).at(-1));
}

export function pressButton(name) {
  return pressByRole('button', name);
}

export function pressTab(name) {
  return pressByRole('tab', name);
}

export function chooseOption(name) {
  return pressByRole('radio', name);
}

/** Replaces the text of a field, and then leaves the field. */
export async function fillField(label, text) {
  const input = (await screen.findAllByLabelText(label)).at(-1);
  await fireEvent.changeText(input, text);
  await fireEvent(input, 'blur');
}

/** Sets the date or time field named `label` to `value`: `YYYY-MM-DD` or `HH:mm`. */
export async function pickDateValue(label, value) {
  await pressButton(label);
  await fireEvent.changeText(screen.getByTestId('date-picker'), value);
}

export function waitUntilHidden(text) {
  return waitFor(() => expect(screen.queryByText(text)).not.toBeOnTheScreen());
}

export function waitUntilLoaded() {
  return waitFor(() =>
    expect(screen.queryAllByRole('progressbar', { name: /^Loading/ })).toEqual([]),
  );
}
