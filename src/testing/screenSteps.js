import { act, fireEvent, screen } from '@testing-library/react-native';

import { refreshQueries } from '../stores/queryClient';
import { getRequests } from './mockApi';

export const TRANSITION_ROUTE = 'POST /issues/{id}/transition';

/** Waits for the control, then presses it. */
export async function pressControl(role, name) {
  const control = await screen.findByRole(role, { name });
  await act(async () => {
    fireEvent.press(control);
  });
}

export function pressButton(name) {
  return pressControl('button', name);
}

/** Refetches what is on screen, as a server event does. */
export function simulateLiveRefresh() {
  return act(() => refreshQueries());
}

export function getTransitionBodies() {
  return getRequests(TRANSITION_ROUTE).map(({ body }) => body);
}
