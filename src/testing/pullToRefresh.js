import { act, screen } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';

/** Triggers the screen's refresh control and waits for the refresh to settle. */
export function pullToRefresh() {
  return act(() => screen.UNSAFE_getByType(RefreshControl).props.onRefresh());
}
