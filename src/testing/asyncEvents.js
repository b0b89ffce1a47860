import { act } from '@testing-library/react-native';

/** Lets the promises that effects and handlers have started settle. */
export async function flushEffects() {
  await act(async () => {});
}
