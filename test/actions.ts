import { act, fireEvent, screen } from '@testing-library/react-native';
import { getKeyTestIds } from './keys';

/** Advances the fake timers and settles pending promises. */
export async function advanceTime(durationMs) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Runs `action`, then settles the renders and writes it causes without advancing the clock. */
export async function performAction(action) {
  await act(async () => void action());
  await advanceTime(0);
}

export async function pressElement(element) {
  fireEvent.press(element);
  await advanceTime(0);
}

export async function press(...testIds) {
  for (const testId of testIds) await pressElement(screen.getByTestId(testId));
}

export async function pressByName(name, role = 'button') {
  await pressElement(screen.getByRole(role, { name }));
}

/** See `getKeyTestIds` for the notation of `keys`. */
export async function pressKeys(keys) {
  await press(...getKeyTestIds(keys));
}

export async function typeText(testId, text) {
  fireEvent.changeText(screen.getByTestId(testId), text);
  await advanceTime(0);
}
