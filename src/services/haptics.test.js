import { notificationAsync, selectionAsync } from 'expo-haptics';

import { haptics } from './haptics';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  notificationAsync: jest.fn(async () => {}),
  selectionAsync: jest.fn(async () => {}),
}));

test.each([
  ['notifySuccess', 'success'],
  ['notifyError', 'error'],
])('%s plays the %s feedback', (functionName, expectedType) => {
  haptics[functionName]();

  expect(notificationAsync).toHaveBeenCalledWith(expectedType);
});

test('ignores a device without haptics', async () => {
  selectionAsync.mockRejectedValueOnce(new Error('unavailable'));

  expect(await haptics.notifySelection()).toBeUndefined();
});
