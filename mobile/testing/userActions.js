import { fireEvent, screen } from '@testing-library/react-native';

export function findButton(name) {
  return screen.findByRole('button', { name });
}

export function findHeading(name) {
  return screen.findByRole('heading', { name });
}

/**
 * Waits until the control is on screen and enabled, then presses it. Its handler is not awaited,
 * because that may be waiting for the answer to an alert.
 *
 * @param {string} role
 * @param {string | RegExp} name Its accessible name.
 */
export async function pressControl(role, name) {
  fireEvent.press(await screen.findByRole(role, { name, disabled: false }));
}

export function pressButton(name) {
  return pressControl('button', name);
}

/** Replaces the text of the field with the accessible name `label`. */
export async function fillField(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}
