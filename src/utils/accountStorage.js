import AsyncStorage from '@react-native-async-storage/async-storage';

/** Every AsyncStorage key that holds an account's data is built here, so sign-out finds them all. */
export function getAccountKey(accountId, name) {
  return `wardwell:account:${accountId}:${name}`;
}

export async function listAccountKeys(accountId, namePrefix = '') {
  const keys = await AsyncStorage.getAllKeys();
  return keys.filter((key) => key.startsWith(getAccountKey(accountId, namePrefix)));
}

export async function eraseAccountStorage(accountId) {
  await AsyncStorage.multiRemove(await listAccountKeys(accountId));
}
