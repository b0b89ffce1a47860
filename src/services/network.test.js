import NetInfo from '@react-native-community/netinfo';

import { returnToForeground } from '../testing/appState';
import { createNetwork } from './network';

jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);

const apiUrl = 'http://localhost:8080';

test("turns off NetInfo's reachability polling", () => {
  createNetwork({ apiUrl });

  const [configuration] = NetInfo.configure.mock.calls[0];
  expect(configuration.reachabilityShouldRun()).toBe(false);
});

test.each([
  [{ isConnected: true, isInternetReachable: false }, true],
  [{ isConnected: null }, true],
  [{ isConnected: false }, false],
])('reports the state %j as %p', (state, expected) => {
  const listener = jest.fn();
  NetInfo.addEventListener.mockImplementation((handleState) => handleState(state));

  createNetwork({ apiUrl }).subscribe(listener);

  expect(listener).toHaveBeenCalledWith(expected);
});

test('reports a connection that returned while the app was in the background', async () => {
  const listener = jest.fn();
  NetInfo.addEventListener.mockImplementation((handleState) => {
    handleState({ isConnected: false });
    NetInfo.refresh.mockImplementation(() => handleState({ isConnected: true }));
  });
  createNetwork({ apiUrl }).subscribe(listener);

  await returnToForeground();

  expect(listener).toHaveBeenLastCalledWith(true);
});
