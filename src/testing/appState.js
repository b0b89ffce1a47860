import { act } from '@testing-library/react-native';
import { AppState } from 'react-native';

/** Tells every AppState listener that the app has returned to the foreground. */
export async function returnToForeground() {
  const listeners = AppState.addEventListener.mock.calls.map(([, listener]) => listener);
  await act(async () => listeners.forEach((listener) => listener('active')));
}
