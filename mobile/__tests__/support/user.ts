/** What a user does on the screens. Each action waits for its control to appear. */
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Alert, BackHandler } from 'react-native';

async function pressControl(role, name) {
  const control = await screen.findByRole(role, { name, disabled: false });
  await act(async () => fireEvent.press(control));
}

export const pressButton = (name) => pressControl('button', name);
export const chooseOption = (name) => pressControl('radio', name);
export const toggleSwitch = (name) => pressControl('switch', name);
export const openTab = (name) => pressControl('tab', name);

export async function typeText(label, text) {
  const field = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(field, text));
}

export function getLastAlert() {
  const [title, message, buttons] = Alert.alert.mock.lastCall ?? [];
  return { title, message, buttons };
}

export async function pressAlertButton(text) {
  await waitFor(() =>
    expect(getLastAlert().buttons).toContainEqual(expect.objectContaining({ text })),
  );
  await act(async () =>
    getLastAlert()
      .buttons.find((button) => button.text === text)
      .onPress?.(),
  );
}

/** Presses Android's back button: listeners run newest first, until one handles it. */
export function pressBackButton() {
  const { calls, results } = BackHandler.addEventListener.mock;
  const activeCalls = calls.filter(
    (_call, index) => results[index].value.remove.mock.calls.length === 0,
  );
  return act(async () => activeCalls.reverse().some(([, listener]) => listener()));
}

export async function signInWithPassword({ email, password }) {
  await typeText('E-mail', email);
  await typeText('Password', password);
  await pressButton('Sign in');
}
