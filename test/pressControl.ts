import { screen, userEvent } from '@testing-library/react-native';

/** A send button is disabled at first, for longer than the default timeout allows. */
const FIND_TIMEOUT_MS = 10_000;

/** Waits until a control is enabled, and presses it. */
export async function pressControl(
  role: string,
  name: string | RegExp,
): Promise<void> {
  await userEvent.press(
    await screen.findByRole(
      role,
      { name, disabled: false },
      { timeout: FIND_TIMEOUT_MS },
    ),
  );
}

export function pressButton(name: string | RegExp): Promise<void> {
  return pressControl('button', name);
}
