import { act, fireEvent, screen } from '@testing-library/react-native';

/** Lets the promises that effects and handlers have started settle. */
export async function flushEffects() {
  await act(async () => {});
}

/** Presses the button and waits for its asynchronous handler. */
export async function pressButton(name) {
  fireEvent.press(screen.getByRole('button', { name }));
  await flushEffects();
}
