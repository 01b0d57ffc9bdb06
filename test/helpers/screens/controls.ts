/** Each action waits for its control, so it can follow a navigation or a query directly. */
import {act, fireEvent, fireEventAsync, screen} from '@testing-library/react-native';

type ControlName = string | RegExp;

/** `fireEvent` is used because `userEvent.press` sleeps for 130 ms of real time. */
export async function pressControl(
  role: 'button' | 'checkbox' | 'radio' | 'switch' | 'tab',
  name?: ControlName,
): Promise<void> {
  await fireEventAsync.press(await screen.findByRole(role, {name, disabled: false}));
}

export function pressButton(name: ControlName): Promise<void> {
  return pressControl('button', name);
}

/** Both presses arrive before the button has rendered as busy. */
export async function pressButtonTwice(name: ControlName): Promise<void> {
  const button = await screen.findByRole('button', {name, disabled: false});
  await act(async () => {
    fireEvent.press(button);
    fireEvent.press(button);
  });
}

export function selectOption(name: ControlName): Promise<void> {
  return pressControl('radio', name);
}

export function openTab(name: string): Promise<void> {
  return pressControl('tab', name);
}

/** Replaces the text of the field labelled `label`, without a blur event. */
export async function fillField(label: string, text: string): Promise<void> {
  const field = await screen.findByLabelText(label);
  await act(async () => {
    fireEvent(field, 'change', {nativeEvent: {text}});
    fireEvent.changeText(field, text);
  });
}
