import * as SecureStore from 'expo-secure-store';

import { tokenStore } from './tokenStore';

jest.mock('expo-secure-store', () => {
  const values = new Map();
  return {
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'afterFirstUnlockThisDeviceOnly',
    getItemAsync: async (key) => values.get(key) ?? null,
    setItemAsync: jest.fn(async (key, value) => values.set(key, value)),
    deleteItemAsync: async (key) => values.delete(key),
  };
});

beforeEach(() => tokenStore.writeToken('session-token'));

test('reads the written token', async () => {
  expect(await tokenStore.readToken()).toBe('session-token');
});

test('reads null after the token is deleted', async () => {
  await tokenStore.deleteToken();

  expect(await tokenStore.readToken()).toBeNull();
});

test('keeps the token readable for the background check on a locked phone', () => {
  expect(SecureStore.setItemAsync).toHaveBeenCalledWith('wardwell.sessionToken', 'session-token', {
    keychainAccessible: 'afterFirstUnlockThisDeviceOnly',
  });
});
